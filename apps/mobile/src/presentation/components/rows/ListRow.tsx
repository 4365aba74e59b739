import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SPACING, type ColorName } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Touchable, type TouchableProps } from "../buttons/Touchable";
import { FieldMessage } from "../fields/FieldMessage";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Replaces `subtitle`, in the error colour. */
  error?: string;
  icon?: IconName;
  /** Colour of `title` and `icon`. */
  color?: ColorName;
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ListRowProps
  extends RowContentProps, Omit<TouchableProps, "children" | "disabled" | "style"> {
  /** Content at the right, inside the row's touch target. */
  trailing?: ReactNode;
  /** A second control at the right, which screen readers reach separately. */
  accessory?: ReactNode;
}

/** A divided row without horizontal padding. It is pressable when it has a press handler. */
export function ListRow({
  title,
  subtitle,
  error,
  icon,
  color,
  leading,
  trailing,
  accessory,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? "textMuted"} />}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        <FieldMessage error={error} hint={subtitle} />
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, { borderBottomColor: colors.border }, style]}>
      {touchableProps.onPress || touchableProps.onLongPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={error ?? subtitle}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: StyleSheet.hairlineWidth },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    alignSelf: "stretch",
    minHeight: 54,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
