import { addDays, countDays, type DateRange, toEpochDay } from "@cloche/domain";

/**
 * A period starts on a multiple of its length in days since 1970, so about ten periods make up any
 * 90 days. Stored rollups depend on these values.
 */
const PERIOD_LENGTHS = [25, 5, 1];

/** Returns an ISO 8601 interval, such as `2027-01-07/P5D`. */
export function formatPeriod(startDate: string, dayCount: number): string {
  return `${startDate}/P${dayCount}D`;
}

export function listPeriodsContaining(date: string): string[] {
  return PERIOD_LENGTHS.map((length) =>
    formatPeriod(addDays(date, -(toEpochDay(date) % length)), length),
  );
}

/** Returns the fewest periods that contain each day of the range once, and no other day. */
export function splitIntoPeriods({ from, to }: DateRange): string[] {
  if (from > to) return [];
  const dayCount = countDays({ from, to });
  const length = Math.max(
    ...PERIOD_LENGTHS.filter(
      (candidate) => candidate <= dayCount && toEpochDay(from) % candidate === 0,
    ),
  );
  return [formatPeriod(from, length), ...splitIntoPeriods({ from: addDays(from, length), to })];
}
