import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onFill", background: "primaryFill" },
  secondary: { foreground: "text", background: "card" },
  danger: { foreground: "danger", background: "dangerSoft" },
  plain: { foreground: "primary" },
};

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={19} color={foreground} />}
      <Text
        variant={size === "compact" ? "label" : "bodyStrong"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
