import type { WeeklyWindow } from "@cloche/domain";
import moment from "moment";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup, DateTimeRow, FieldMessage, SwitchRow } from "@/presentation/components";
import { WEEKDAYS } from "./schedule.text";

export const DEFAULT_HOURS = { from: "11:00", to: "15:00" };
const ALL_DAY_HOURS = { from: "00:00", to: "00:00" };

interface WeeklyWindowFieldsProps {
  value: WeeklyWindow;
  onChange: (value: WeeklyWindow) => void;
  error?: string;
}

export function WeeklyWindowFields({
  value,
  onChange,
  error,
}: WeeklyWindowFieldsProps): ReactElement {
  const isAllDay = value.from === value.to;
  // A picker stays mounted while the user scrolls it past the other picker's time.
  const hasHours = !isAllDay || value.from !== ALL_DAY_HOURS.from;

  function toggleDay(day: number): void {
    const days = value.days.includes(day)
      ? value.days.filter((other) => other !== day)
      : [...value.days, day];
    onChange({ ...value, days: days.sort((first, second) => first - second) });
  }

  return (
    <View>
      <ChipGroup>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={moment.weekdaysShort(day)}
            aria-label={moment.weekdays(day)}
            isSelected={value.days.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.day}
          />
        ))}
      </ChipGroup>
      <FieldMessage error={error} />
      <SwitchRow
        title="All day"
        value={isAllDay}
        onChange={(isOn) => onChange({ ...value, ...(isOn ? ALL_DAY_HOURS : DEFAULT_HOURS) })}
      />
      {hasHours && (
        <>
          <DateTimeRow
            mode="time"
            title="From"
            value={value.from}
            onChange={(from) => onChange({ ...value, from })}
          />
          <DateTimeRow
            mode="time"
            title="Until"
            subtitle={value.to < value.from ? "On the next day" : undefined}
            value={value.to}
            onChange={(to) => onChange({ ...value, to })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Five chips fit a line, which puts the weekend on the second.
  day: { flexGrow: 1, minWidth: "17%" },
});
