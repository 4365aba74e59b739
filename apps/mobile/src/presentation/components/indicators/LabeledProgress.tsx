import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Text } from "../text/Text";
import { ProgressBar } from "./ProgressBar";

interface LabeledProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function LabeledProgress({ label, progress }: LabeledProgressProps): ReactElement {
  return (
    <View style={styles.status}>
      <View style={styles.labels}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted">{`${Math.round(progress * 100)}%`}</Text>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  labels: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
});
