import moment from "moment-timezone";
import { DAY_MS } from "../common/durations";

/** Dates as `YYYY-MM-DD`, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the days from 1970-01-01 to `date`. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDays({ from, to }: DateRange): number {
  return toEpochDay(to) - toEpochDay(from) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

export function getRangeEndingOn(to: string, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** Returns the range of equal length that ends the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addDays(range.from, -1), countDays(range));
}

/** Returns what a clock in `timeZone` shows at `instant`, as `YYYY-MM-DDTHH:MM`. */
export function getLocalDateTime(instant: Date | string, timeZone: string): string {
  return moment.tz(new Date(instant), timeZone).format("YYYY-MM-DDTHH:mm");
}

export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Reads an ISO 8601 date, or date and time, in `timeZone` unless `text` has an offset. */
export function parseLocalDateTime(text: string, timeZone: string): Date {
  return moment.tz(text, timeZone).toDate();
}

/** Returns the instant `dayCount` times 24 hours before `instant`. */
export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * DAY_MS);
}
