import { type DateRange, listDates, reportQuerySchema } from "@cloche/domain";
import { type ReactElement, useState } from "react";
import { Calendar, type DateData } from "react-native-calendars";
import { Button, FieldMessage, Icon } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { useVenueDate } from "@/presentation/screens/schedules/useVenueDate";
import { formatRange } from "./analytics.text";

interface RangeCalendarProps {
  initialRange: DateRange;
  onConfirm: (range: DateRange) => void;
}

export function RangeCalendar({ initialRange, onConfirm }: RangeCalendarProps): ReactElement {
  const colors = useColors();
  const today = useVenueDate();
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const error = reportQuerySchema.safeParse(range).error?.issues[0]?.message;

  function selectDay({ dateString: date }: DateData): void {
    const otherDate = isChoosingEnd ? range.from : date;
    setRange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setIsChoosingEnd(!isChoosingEnd);
  }

  const markings = listDates(range).map((date) => {
    const [startingDay, endingDay] = [date === range.from, date === range.to];
    return [
      date,
      { startingDay, endingDay, color: colors.primaryFill, textColor: colors.onFill },
    ] as const;
  });

  return (
    <>
      <Calendar
        // The calendar reads `theme` only when it mounts.
        key={colors.background}
        initialDate={initialRange.to}
        maxDate={today}
        firstDay={1}
        showSixWeeks
        enableSwipeMonths
        markingType="period"
        markedDates={Object.fromEntries(markings)}
        onDayPress={selectDay}
        renderArrow={(direction) => (
          <Icon name={direction === "left" ? "chevron-back" : "chevron-forward"} color="primary" />
        )}
        theme={{
          calendarBackground: colors.background,
          monthTextColor: colors.text,
          dayTextColor: colors.text,
          todayTextColor: colors.primary,
          textSectionTitleColor: colors.textMuted,
          textDisabledColor: colors.textMuted,
          textMonthFontWeight: "600",
          textDayFontWeight: "400",
        }}
      />
      <FieldMessage
        error={error}
        hint={isChoosingEnd ? "Now tap the last day." : "Tap the first day, then the last."}
      />
      <Button
        label={`Show ${formatRange(range)}`}
        disabled={error !== undefined}
        onPress={() => onConfirm(range)}
      />
    </>
  );
}
