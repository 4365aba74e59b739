import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES, type Tone } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Button } from "../buttons/Button";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import type { LabeledAction } from "./ToastProvider";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={34} color={foreground} />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xl,
  },
  iconFrame: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.md },
});
