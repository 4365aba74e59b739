import type { CaptureAngle } from "@cloche/domain";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CaptureShot } from "@/application/jobs";
import { RADIUS, SPACING } from "@/config/theme";
import { Text, Touchable } from "@/presentation/components";
import { ANGLE_NAMES } from "./capture.text";

interface ShotListProps {
  shots: CaptureShot[];
  disabled: boolean;
  onRetake: (angle: CaptureAngle) => unknown;
}

export function ShotList({ shots, disabled, onRetake }: ShotListProps): ReactElement {
  return (
    <View style={styles.list}>
      {shots.map(({ angle, photo }) => (
        <Touchable
          key={angle}
          aria-label={`Retake ${ANGLE_NAMES[angle]}`}
          disabled={disabled}
          style={styles.shot}
          onPress={() => onRetake(angle)}
        >
          <Image source={photo.uri} style={styles.photo} />
          <View style={styles.caption}>
            <Text variant="label">{ANGLE_NAMES[angle]}</Text>
            <Text variant="label" color="primary">
              Retake
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", gap: SPACING.md },
  shot: { flex: 1, gap: SPACING.sm },
  photo: { width: "100%", aspectRatio: 3 / 4, borderRadius: RADIUS.control },
  caption: { alignItems: "center" },
});
