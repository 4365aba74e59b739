import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useTheme } from "@react-navigation/native";
import moment from "moment";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useDisclosure } from "@/presentation/hooks/useDisclosure";
import { ChevronRow } from "./ChevronRow";
import type { RowContentProps } from "./ListRow";

const FORMATS = {
  date: { value: "YYYY-MM-DD", display: "ddd D MMM YYYY", iosPicker: "inline" },
  time: { value: "HH:mm", display: "HH:mm", iosPicker: "spinner" },
} as const;

interface DateTimeRowProps extends RowContentProps {
  mode: "date" | "time";
  /** A wall-clock value without a time zone: "YYYY-MM-DD" for a date, "HH:mm" for a time. */
  value: string;
  onChange: (value: string) => void;
}

/** Opens the platform's picker: a dialog on Android, and under the row on iOS. */
export function DateTimeRow({
  mode,
  value,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactElement {
  const { dark, colors } = useTheme();
  const picker = useDisclosure();
  const format = FORMATS[mode];
  // The picker runs in UTC, where a clock change on the phone cannot skip the chosen time.
  const selected = moment.utc(value, format.value);

  const pickerProps = {
    mode,
    value: selected.toDate(),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(moment.utc(date).format(format.value)),
  };

  // As a component, Android's dialog resets the user's choice whenever this row renders again.
  function togglePicker(): void {
    if (Platform.OS === "android") DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else if (picker.isOpen) picker.close();
    else picker.open();
  }

  return (
    <>
      <ChevronRow value={selected.format(format.display)} onPress={togglePicker} {...rowProps} />
      {picker.isOpen && (
        <DateTimePicker
          accessibilityLabel={`${rowProps.title} picker`}
          display={format.iosPicker}
          themeVariant={dark ? "dark" : "light"}
          accentColor={colors.primary}
          {...pickerProps}
        />
      )}
    </>
  );
}
