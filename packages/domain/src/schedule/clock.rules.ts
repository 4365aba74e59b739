import moment from "moment-timezone";
import type { WeeklyWindow } from "./schedule.entity";
import { parseTimeOfDay, type LocalTime } from "./schedule.rules";

const MINUTES_PER_DAY = 24 * 60;
const SERVICE_DAY_START_HOUR = 4;

export function getLocalTime(now: Date, timeZone: string): LocalTime {
  const local = moment.tz(now, timeZone);
  return { day: local.day(), minute: local.hour() * 60 + local.minute() };
}

/**
 * Returns an instant after `now` before which none of `schedules` starts or ends: the next `from`,
 * `to`, midnight or UTC offset change in `timeZone`.
 */
export function getNextScheduleBoundary(
  schedules: WeeklyWindow[],
  now: Date,
  timeZone: string,
): Date {
  const { minute } = getLocalTime(now, timeZone);
  const nextMinute = schedules
    .flatMap(({ from, to }) => [parseTimeOfDay(from), parseTimeOfDay(to)])
    .filter((boundary) => boundary > minute)
    .reduce((earliest, boundary) => Math.min(earliest, boundary), MINUTES_PER_DAY);
  const boundary = moment
    .utc(now)
    .startOf("minute")
    .add(nextMinute - minute, "minutes");
  const offsetChangeMs = moment.tz.zone(timeZone)?.untils.find((until) => until > now.getTime());
  return new Date(Math.min(boundary.valueOf(), offsetChangeMs ?? Infinity));
}

/** Returns the next 04:00 in `timeZone`, at which "sold out until tomorrow" ends. */
export function getNextServiceDayStart(now: Date, timeZone: string): Date {
  const local = moment.tz(now, timeZone);
  if (local.hour() >= SERVICE_DAY_START_HOUR) local.add(1, "day");
  return local.set({ hour: SERVICE_DAY_START_HOUR, minute: 0, second: 0, millisecond: 0 }).toDate();
}
