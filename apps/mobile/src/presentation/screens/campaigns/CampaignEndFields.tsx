import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { Chip, ChipGroup, DateTimeRow, SectionHeader, Text } from "@/presentation/components";
import {
  toInstant,
  toWallClock,
  type WallClock,
} from "@/presentation/screens/schedules/wall-clock";
import { END_PRESETS, getEndOfDay } from "./campaign-form";

interface CampaignEndFieldsProps {
  endsAt: string;
  error?: string;
  onChange: (endsAt: string) => void;
}

export function CampaignEndFields({
  endsAt,
  error,
  onChange,
}: CampaignEndFieldsProps): ReactElement {
  const { timeZone } = useCurrentVenue();
  const wallClock = toWallClock(new Date(endsAt), timeZone);

  function changeWallClock(change: Partial<WallClock>): void {
    onChange(toInstant({ ...wallClock, ...change }, timeZone).toISOString());
  }

  return (
    <>
      <View>
        <SectionHeader title="Ends" />
        <ChipGroup>
          {END_PRESETS.map(({ label, dayCount }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={endsAt === getEndOfDay(dayCount, timeZone)}
              onPress={() => onChange(getEndOfDay(dayCount, timeZone))}
            />
          ))}
        </ChipGroup>
        <DateTimeRow
          title="End date"
          mode="date"
          value={wallClock.date}
          onChange={(date) => changeWallClock({ date })}
        />
        <DateTimeRow
          title="End time"
          mode="time"
          error={error}
          value={wallClock.time}
          onChange={(time) => changeWallClock({ time })}
        />
      </View>
      <Text variant="caption" color="textMuted">
        The banner counts down to this time on your venue's clock, then disappears.
      </Text>
    </>
  );
}
