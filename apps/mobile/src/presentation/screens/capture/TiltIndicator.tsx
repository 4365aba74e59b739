import { TARGET_ELEVATION_DEG, type CaptureAngle } from "@cloche/domain";
import * as Haptics from "expo-haptics";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import { ELEVATION_TOLERANCE_DEG, type TiltAdvice } from "@/domain/capture/tilt.rules";
import { Icon, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { TILT_ADVICE } from "./capture.text";

interface TiltIndicatorProps {
  angle: CaptureAngle;
  elevationDeg: number;
  advice: TiltAdvice;
}

const SCALE_END_DEG = TARGET_ELEVATION_DEG.top + ELEVATION_TOLERANCE_DEG;
const MARKER_SIZE = 16;

function toScalePercent(degrees: number): DimensionValue {
  return `${(Math.max(0, degrees) / SCALE_END_DEG) * 100}%`;
}

export function TiltIndicator({ angle, elevationDeg, advice }: TiltIndicatorProps): ReactElement {
  const colors = useColors();
  const isAligned = advice === "aligned";
  const color = isAligned ? "success" : "text";
  useEffect(() => {
    if (isAligned) void Haptics.selectionAsync();
  }, [isAligned]);

  return (
    <View
      style={[styles.indicator, { backgroundColor: isAligned ? colors.successSoft : colors.card }]}
    >
      <View style={styles.summary}>
        <Icon
          name={isAligned ? "checkmark-circle-outline" : "phone-portrait-outline"}
          size={17}
          color={color}
        />
        <Text variant="label" color={color} aria-live="polite" style={styles.advice}>
          {TILT_ADVICE[advice]}
        </Text>
        <Text variant="label" color={color}>
          {Math.round(elevationDeg)}°
        </Text>
      </View>
      <View aria-hidden style={[styles.scale, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.target,
            {
              backgroundColor: colors.success,
              left: toScalePercent(TARGET_ELEVATION_DEG[angle] - ELEVATION_TOLERANCE_DEG),
            },
          ]}
        />
        <View
          style={[
            styles.marker,
            {
              left: toScalePercent(elevationDeg),
              borderColor: colors[color],
              backgroundColor: colors.background,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  advice: { flex: 1 },
  scale: { height: 6, justifyContent: "center", borderRadius: RADIUS.pill },
  target: {
    position: "absolute",
    width: toScalePercent(2 * ELEVATION_TOLERANCE_DEG),
    height: "100%",
    borderRadius: RADIUS.pill,
  },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
