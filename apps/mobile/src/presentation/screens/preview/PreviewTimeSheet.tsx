import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import {
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  DateTimeRow,
  Text,
  type SheetProps,
} from "@/presentation/components";
import {
  toInstant,
  toWallClock,
  type WallClock,
} from "@/presentation/screens/schedules/wall-clock";
import type { PreviewSettings } from "./usePreviewSettings";

const MEAL_TIMES = [
  { label: "Breakfast", time: "08:30" },
  { label: "Lunch", time: "13:00" },
  { label: "Evening", time: "19:30" },
];

export function PreviewTimeSheet({
  settings,
  ...sheetProps
}: SheetProps & { settings: PreviewSettings }): ReactElement {
  const { timeZone } = useCurrentVenue();
  const { now, isCurrentTime, setTime } = settings;
  const wallClock = toWallClock(now, timeZone);

  function changeWallClock(change: Partial<WallClock>): void {
    setTime(toInstant({ ...wallClock, ...change }, timeZone));
  }

  return (
    <BottomSheet
      title="Preview time"
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <Text color="textMuted">See which items and banners are on, by your venue's clock.</Text>
      <ChipGroup>
        <Chip
          role="radio"
          label="Right now"
          isSelected={isCurrentTime}
          onPress={() => setTime(null)}
        />
        {MEAL_TIMES.map(({ label, time }) => (
          <Chip
            key={time}
            role="radio"
            label={label}
            isSelected={!isCurrentTime && wallClock.time === time}
            onPress={() => changeWallClock({ time })}
          />
        ))}
      </ChipGroup>
      <View>
        <DateTimeRow
          title="Day"
          mode="date"
          value={wallClock.date}
          onChange={(date) => changeWallClock({ date })}
        />
        <DateTimeRow
          title="Time"
          mode="time"
          value={wallClock.time}
          onChange={(time) => changeWallClock({ time })}
        />
      </View>
    </BottomSheet>
  );
}
