import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, type Tone } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Touchable } from "../buttons/Touchable";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import type { LabeledAction } from "./ToastProvider";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  accent: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Screen readers announce the "danger" tone when it appears. */
export function Notice({
  message,
  tone = "neutral",
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={19} color={foreground} />
      <Text
        variant="caption"
        style={styles.message}
        {...(tone === "danger" && { role: "alert", "aria-live": "polite" })}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "40%",
    justifyContent: "center",
  },
});
