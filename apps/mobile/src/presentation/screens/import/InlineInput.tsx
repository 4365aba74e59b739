import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/config/theme";
import { useColors } from "@/presentation/hooks";

interface InlineInputProps extends TextInputProps {
  /** Read by screen readers; the row shows sighted users what the input is for. */
  label: string;
  isInvalid?: boolean;
  isDimmed?: boolean;
}

export function InlineInput({
  label,
  isInvalid,
  isDimmed,
  style,
  ...inputProps
}: InlineInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      returnKeyType="done"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {
          color: isDimmed ? colors.textMuted : colors.text,
          backgroundColor: isDimmed ? colors.background : colors.card,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
