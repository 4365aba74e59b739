import type { ReactElement } from "react";
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../text/Icon";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }, style]}>
      <Icon name="search-outline" size={19} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={19}
          color="textMuted"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
