import { LIMITS, weeklyWindowSchema, type WeeklyWindow } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  BottomSheet,
  Button,
  IconButton,
  ListRow,
  SectionHeader,
  SheetDiscardGuard,
} from "@/presentation/components";
import { useSheetTarget } from "@/presentation/hooks";
import { formatSchedule, WEEKDAYS } from "@/presentation/screens/schedules/schedule.text";
import {
  DEFAULT_HOURS,
  WeeklyWindowFields,
} from "@/presentation/screens/schedules/WeeklyWindowFields";

const EVENING_HOURS = { from: "18:00", to: "23:00" };

interface OpeningHoursFieldProps {
  value: WeeklyWindow[];
  onChange: (periods: WeeklyWindow[]) => void;
}

interface PeriodEditorProps {
  initialPeriod: WeeklyWindow;
  onSubmit: (period: WeeklyWindow) => void;
}

/** After a first period, suggests an evening service on the same days. */
function suggestPeriod(periods: WeeklyWindow[]): WeeklyWindow {
  const lastPeriod = periods.at(-1);
  return lastPeriod ? { ...lastPeriod, ...EVENING_HOURS } : { days: WEEKDAYS, ...DEFAULT_HOURS };
}

function PeriodEditor({ initialPeriod, onSubmit }: PeriodEditorProps): ReactElement {
  const [draft, setDraft] = useState<WeeklyWindow>();
  const period = draft ?? initialPeriod;
  const { success, error } = weeklyWindowSchema.safeParse(period);
  return (
    <>
      <WeeklyWindowFields value={period} onChange={setDraft} error={error?.issues[0]?.message} />
      {draft && <SheetDiscardGuard />}
      <Button label="Set hours" disabled={!success} onPress={() => onSubmit(period)} />
    </>
  );
}

export function OpeningHoursField({
  value: periods,
  onChange,
}: OpeningHoursFieldProps): ReactElement {
  const sheet = useSheetTarget<number>();
  const editedIndex = sheet.target ?? 0;

  function setEditedPeriod(period: WeeklyWindow): void {
    sheet.close();
    onChange([...periods.slice(0, editedIndex), period, ...periods.slice(editedIndex + 1)]);
  }

  return (
    <View>
      <SectionHeader title="Opening hours" />
      {periods.map((period, index) => (
        <ListRow
          key={index}
          icon="time-outline"
          title={formatSchedule(period)}
          onPress={() => sheet.open(index)}
          accessory={
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={`Remove ${formatSchedule(period)}`}
              onPress={() => onChange(periods.filter((other) => other !== period))}
            />
          }
        />
      ))}
      {periods.length < LIMITS.openingPeriods && (
        <ListRow
          icon="add"
          color="primary"
          title="Add hours"
          subtitle="For split service, add lunch and dinner separately"
          onPress={() => sheet.open(periods.length)}
        />
      )}
      <BottomSheet title="Opening hours" isOpen={sheet.isOpen} onClose={sheet.close}>
        <PeriodEditor
          initialPeriod={periods[editedIndex] ?? suggestPeriod(periods)}
          onSubmit={setEditedPeriod}
        />
      </BottomSheet>
    </View>
  );
}
