import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { CONTROL_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Text } from "../text/Text";
import { FieldMessage } from "./FieldMessage";

export interface LabeledInputProps extends Omit<TextInputProps, "style"> {
  label: string;
  hint?: string;
  error?: string;
  /** A unit displayed inside the field, such as "%" or "kcal". */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function LabeledInput({
  label,
  hint,
  error,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            suffix !== undefined && styles.inputBeforeSuffix,
            { color: colors.text },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 92, textAlignVertical: "top" },
  inputBeforeSuffix: { paddingEnd: SPACING.xs },
  suffix: { paddingEnd: SPACING.md },
});
