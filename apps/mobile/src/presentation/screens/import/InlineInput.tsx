import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/config/theme";
import { useColors } from "@/presentation/hooks";

interface InlineInputProps extends TextInputProps {
  /** Read by screen readers; the row shows sighted users what the input is for. */
  label: string;
  isInvalid?: boolean;
  isDimmed?: boolean;
  onChangeText: (text: string) => void;
}

export function InlineInput({
  label,
  isInvalid,
  isDimmed,
  style,
  onChangeText,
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
      // A multiline name wraps and grows, but takes no line break.
      submitBehavior="blurAndSubmit"
      scrollEnabled={false}
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, " "))}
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
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
