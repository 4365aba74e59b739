import type { CaptureAngle } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Text } from "@/presentation/components";
import { AngleDrawing } from "./AngleDrawing";
import { ANGLE_INSTRUCTIONS } from "./capture.text";

export function AngleGuide({ angle }: { angle: CaptureAngle }): ReactElement {
  return (
    <View style={styles.guide}>
      <AngleDrawing angle={angle} size={68} />
      <Text variant="caption" color="textMuted" style={styles.instruction}>
        {ANGLE_INSTRUCTIONS[angle]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  instruction: { flex: 1 },
});
