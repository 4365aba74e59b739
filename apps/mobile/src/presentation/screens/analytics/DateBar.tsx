import type { DateRange } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectMenus } from "@/application/menus";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { BottomSheet, Button, Chip, ChipGroup, SelectSheet } from "@/presentation/components";
import { useColors, useDisclosure } from "@/presentation/hooks";
import { formatRange } from "./analytics.text";
import { RangeCalendar } from "./RangeCalendar";

/** A count of days that end today, or fixed dates. */
export type Period = number | DateRange;

const PRESETS = [
  { label: "Today", dayCount: 1 },
  { label: "7 days", dayCount: 7 },
  { label: "30 days", dayCount: 30 },
  { label: "90 days", dayCount: 90 },
];

interface DateBarProps {
  period: Period;
  range: DateRange;
  menuId: string | null;
  onPeriodChange: (period: Period) => void;
  onMenuChange: (menuId: string | null) => void;
}

export function DateBar({
  period,
  range,
  menuId,
  onPeriodChange,
  onMenuChange,
}: DateBarProps): ReactElement {
  const colors = useColors();
  const menus = useAppSelector(selectMenus);
  const calendarSheet = useDisclosure();
  const menuSheet = useDisclosure();
  return (
    <View style={[styles.bar, { borderBottomColor: colors.border }]}>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="compact"
          icon="calendar-outline"
          label={formatRange(range)}
          accessibilityHint="Chooses the dates"
          style={styles.button}
          onPress={calendarSheet.open}
        />
        {menus.length > 1 && (
          <Button
            variant="secondary"
            size="compact"
            icon="filter-outline"
            label={menus.find(({ id }) => id === menuId)?.name ?? "All menus"}
            accessibilityHint="Filters by menu"
            style={styles.button}
            onPress={menuSheet.open}
          />
        )}
      </View>
      <ChipGroup layout="scroll">
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={period === dayCount}
            onPress={() => onPeriodChange(dayCount)}
          />
        ))}
      </ChipGroup>
      <BottomSheet title="Choose dates" isOpen={calendarSheet.isOpen} onClose={calendarSheet.close}>
        <RangeCalendar
          initialRange={range}
          onConfirm={(chosenRange) => {
            calendarSheet.close();
            onPeriodChange(chosenRange);
          }}
        />
      </BottomSheet>
      <SelectSheet<string | null>
        title="Menu"
        options={[
          { value: null, label: "All menus" },
          ...menus.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={menuId}
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        onSelect={onMenuChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
