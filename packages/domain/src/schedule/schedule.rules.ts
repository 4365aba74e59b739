import type { Schedule, WeeklyWindow } from "./schedule.entity";

/** A reading of the venue's clock. `day` 0 is Sunday; `minute` counts from midnight. */
export interface LocalTime {
  day: number;
  minute: number;
}

/** Converts `HH:MM` to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** A `null` schedule is always active. */
export function isScheduleActive(
  schedule: WeeklyWindow | null,
  { day, minute }: LocalTime,
): boolean {
  if (!schedule) return true;
  const from = parseTimeOfDay(schedule.from);
  const to = parseTimeOfDay(schedule.to);
  const startsToday = schedule.days.includes(day);
  if (from === to) return startsToday;
  if (from < to) return startsToday && minute >= from && minute < to;
  const startedYesterday = schedule.days.includes((day + 6) % 7);
  return (startsToday && minute >= from) || (startedYesterday && minute < to);
}

/** Applies a patch's `schedule` field: `undefined` keeps `current`, and `null` removes it. */
export function mergeSchedule(
  current: Schedule | null,
  patch: WeeklyWindow | null | undefined,
  timeZone: string,
): Schedule | null {
  if (patch === undefined) return current;
  return patch && { ...patch, tz: timeZone };
}
