import {
  getLocalTime,
  isScheduleActive,
  weeklyWindowSchema,
  type WeeklyWindow,
} from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import {
  BottomSheet,
  Button,
  ChevronRow,
  Text,
  SheetDiscardGuard,
} from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { formatSchedule, WEEKDAYS } from "./schedule.text";
import { useCurrentMinute } from "./useCurrentMinute";
import { DEFAULT_HOURS, WeeklyWindowFields } from "./WeeklyWindowFields";

interface ScheduleRowProps {
  /** `null` means always shown. */
  value: WeeklyWindow | null;
  onChange: (schedule: WeeklyWindow | null) => void;
}

function ScheduleEditor({ value, onChange }: ScheduleRowProps): ReactElement {
  const { timeZone } = useCurrentVenue();
  const [initialDraft] = useState(value ?? { days: WEEKDAYS, ...DEFAULT_HOURS });
  const [draft, setDraft] = useState(initialDraft);
  const result = weeklyWindowSchema.safeParse(draft);
  return (
    <>
      <Text variant="caption" color="textMuted">
        Guests see it only at these times, by your venue's clock ({timeZone.replaceAll("_", " ")}).
      </Text>
      <WeeklyWindowFields
        value={draft}
        onChange={setDraft}
        error={result.error?.issues[0]?.message}
      />
      {draft !== initialDraft && <SheetDiscardGuard />}
      <Button label="Set schedule" disabled={!result.success} onPress={() => onChange(draft)} />
      {value && <Button variant="plain" label="Always show" onPress={() => onChange(null)} />}
    </>
  );
}

/** Says when a menu, category or product is shown, and opens a sheet that changes it. */
export function ScheduleRow({ value, onChange }: ScheduleRowProps): ReactElement {
  const { timeZone } = useCurrentVenue();
  const sheet = useDisclosure();
  const isActive = isScheduleActive(value, getLocalTime(useCurrentMinute(), timeZone));

  function applySchedule(schedule: WeeklyWindow | null): void {
    sheet.close();
    onChange(schedule);
  }

  return (
    <>
      <ChevronRow
        title="Schedule"
        subtitle={isActive ? undefined : "Not shown right now"}
        value={formatSchedule(value)}
        onPress={sheet.open}
      />
      <BottomSheet title="Schedule" isOpen={sheet.isOpen} onClose={sheet.close}>
        <ScheduleEditor value={value} onChange={applySchedule} />
      </BottomSheet>
    </>
  );
}
