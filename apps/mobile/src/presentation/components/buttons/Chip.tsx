import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "role"> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  /** "checkbox" where several chips can be selected together, "radio" where one can. */
  role?: "button" | "checkbox" | "radio";
}

export function Chip({
  label,
  isSelected = false,
  icon,
  role = "button",
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? "onFill" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === "button" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.primaryFill : colors.card }]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
