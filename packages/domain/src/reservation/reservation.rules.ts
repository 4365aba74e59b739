// The guest page's script includes this file, so it imports neither zod nor moment.
import type { WeeklyWindow } from "../schedule/schedule.entity";
import { isScheduleActive, parseTimeOfDay } from "../schedule/schedule.rules";

export const RESERVATION_LIMITS = {
  nameLength: 100,
  contactLength: 254,
  noteLength: 500,
  messageLength: 500,
  minPartySize: 1,
  maxPartySize: 30,
} as const;

/** A reservation is deleted this long after its time. */
export const RESERVATION_RETENTION_DAYS = 90;

/** Returns the last date that a guest can request, one year after `today` (`YYYY-MM-DD`). */
export function getLatestReservationDate(today: string): string {
  const date = new Date(today);
  date.setUTCFullYear(date.getUTCFullYear() + 1);
  return date.toISOString().slice(0, 10);
}

/** `date` (`YYYY-MM-DD`) and `time` (`HH:MM`) are on the venue's clock. False without hours. */
export function isOutsideOpeningHours(
  openingHours: WeeklyWindow[],
  date: string,
  time: string,
): boolean {
  const localTime = { day: new Date(date).getUTCDay(), minute: parseTimeOfDay(time) };
  return (
    openingHours.length > 0 && !openingHours.some((window) => isScheduleActive(window, localTime))
  );
}
