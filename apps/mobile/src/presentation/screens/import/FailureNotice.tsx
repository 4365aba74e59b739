import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import type { FailureText } from "./import-failure.text";

export function FailureNotice({ failure }: { failure: FailureText }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.dangerSoft }]}
    >
      <Icon name="alert-circle-outline" color="danger" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{failure.title}</Text>
        <Text variant="caption">{failure.advice}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
