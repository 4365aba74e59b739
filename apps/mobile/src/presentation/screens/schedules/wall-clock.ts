import moment from "moment-timezone";

/** A reading of the venue's clock, in the formats of `DateTimeRow`. */
export interface WallClock {
  date: string;
  time: string;
}

export function toWallClock(instant: Date, timeZone: string): WallClock {
  const local = moment.tz(instant, timeZone);
  return { date: local.format("YYYY-MM-DD"), time: local.format("HH:mm") };
}

export function toInstant({ date, time }: WallClock, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

/** Returns text such as "Fri 8 Jan, 22:00". */
export function formatInstant(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format("ddd D MMM, HH:mm");
}
