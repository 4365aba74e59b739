import { getLocalDate, parseLocalDateTime } from "@cloche/domain";
import moment from "moment-timezone";

/** A reading of the venue's clock, in the formats of `DateTimeRow`. */
export interface WallClock {
  date: string;
  time: string;
}

/** Returns text such as "22:00". */
export function formatTime(instant: Date | string, timeZone: string): string {
  return moment.tz(instant, timeZone).format("HH:mm");
}

export function toWallClock(instant: Date, timeZone: string): WallClock {
  return { date: getLocalDate(instant, timeZone), time: formatTime(instant, timeZone) };
}

export function toInstant({ date, time }: WallClock, timeZone: string): Date {
  return parseLocalDateTime(`${date}T${time}`, timeZone);
}

/** Returns text such as "Fri 8 Jan, 22:00". */
export function formatInstant(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format("ddd D MMM, HH:mm");
}
