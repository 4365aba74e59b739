import { CAPTURE_ANGLES, type CaptureAngle } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Text } from "@/presentation/components";
import { AngleDrawing } from "./AngleDrawing";
import { ANGLE_INSTRUCTIONS, ANGLE_NAMES } from "./capture.text";

export function AngleHeading({ angle }: { angle: CaptureAngle }): ReactElement {
  return (
    <View style={styles.heading}>
      <AngleDrawing angle={angle} size={68} />
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {`Photo ${CAPTURE_ANGLES.indexOf(angle) + 1} of ${CAPTURE_ANGLES.length}: ${ANGLE_NAMES[angle]}`}
        </Text>
        <Text variant="caption" color="textMuted">
          {ANGLE_INSTRUCTIONS[angle]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
