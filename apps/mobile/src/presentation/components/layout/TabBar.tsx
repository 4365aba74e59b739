import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Touchable } from "../buttons/Touchable";
import { CountPill } from "../indicators/CountPill";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";

interface Tab<Value extends string> {
  value: Value;
  label: string;
  count?: number;
  hasError?: boolean;
}

interface TabBarProps<Value extends string> {
  tabs: readonly Tab<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Top tabs inside a screen. The caller holds `value` and renders its content. */
export function TabBar<Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { borderBottomColor: colors.border }]}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-label={tab.label}
          aria-valuetext={tab.count?.toString()}
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && { borderBottomColor: colors.primary }]}
        >
          <Text variant="label" color={tab.value === value ? "primary" : "textMuted"}>
            {tab.label}
          </Text>
          <CountPill count={tab.count ?? 0} />
          {tab.hasError && <Icon name="alert-circle" size={16} color="danger" />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
});
