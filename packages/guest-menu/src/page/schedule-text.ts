import type { Language, MenuSnapshot, WeeklyWindow } from "@cloche/domain";
import { formatMessage } from "../locales/format-message";
import type { PageContext } from "./page-context";

type Locale = Pick<PageContext, "language" | "messages">;

export interface TimetableRow {
  days: string;
  /** Empty on days without a window. */
  periods: string[];
}

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DATE_FORMAT_OPTIONS = {
  weekday: { weekday: "short", timeZone: "UTC" },
  time: { hour: "numeric", minute: "2-digit", timeZone: "UTC" },
} as const;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(
  name: keyof typeof DATE_FORMAT_OPTIONS,
  language: Language,
): Intl.DateTimeFormat {
  const cacheKey = `${name} ${language}`;
  const format =
    dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(language, DATE_FORMAT_OPTIONS[name]);
  dateFormats.set(cacheKey, format);
  return format;
}

function formatDay(day: number, { language }: Locale): string {
  // 1 January 2023 was a Sunday, which is day 0.
  const date = new Date(Date.UTC(2023, 0, 1 + day));
  return getDateFormat("weekday", language).format(date);
}

function formatDayRange(days: number[], locale: Locale): string {
  if (days.length === DAYS_FROM_MONDAY.length) return locale.messages.page.everyDay;
  const ends = days.filter((_day, index) => index === 0 || index === days.length - 1);
  return ends.map((day) => formatDay(day, locale)).join("–");
}

function formatPeriod({ from, to }: WeeklyWindow, { language }: Locale): string {
  if (from === to) return "00:00–24:00";
  return [from, to]
    .map((time) => getDateFormat("time", language).format(new Date(`2023-01-01T${time}:00Z`)))
    .join("–");
}

/** Lists the week from Monday, joining consecutive days that have the same periods. */
export function createTimetable(windows: WeeklyWindow[], locale: Locale): TimetableRow[] {
  const rows: { days: number[]; periods: string[] }[] = [];
  for (const day of DAYS_FROM_MONDAY) {
    const periods = windows
      .filter(({ days }) => days.includes(day))
      .sort((left, right) => left.from.localeCompare(right.from))
      .map((window) => formatPeriod(window, locale));
    const previousRow = rows[rows.length - 1];
    if (previousRow?.periods.join() === periods.join()) previousRow.days.push(day);
    else rows.push({ days: [day], periods });
  }
  return rows.map(({ days, periods }) => ({ days: formatDayRange(days, locale), periods }));
}

/** Returns the distinct schedules of the products that guests can see: each one's outermost. */
function listServingWindows({ menu, categories, products }: MenuSnapshot): WeeklyWindow[] {
  const scheduleByCategoryId = new Map(categories.map(({ id, schedule }) => [id, schedule]));
  const schedules = products
    .filter(({ hidden, flagged }) => !hidden && !flagged)
    .flatMap(
      ({ categoryId, schedule }) =>
        menu.schedule ?? scheduleByCategoryId.get(categoryId) ?? schedule ?? [],
    );
  const entries = schedules.map(
    (window) => [[window.days, window.from, window.to].join(), window] as const,
  );
  return [...new Map(entries).values()];
}

/** Returns "Served Mon–Fri 11:00–15:00", or an empty string for a menu without schedules. */
export function describeServingTimes(snapshot: MenuSnapshot, locale: Locale): string {
  const times = createTimetable(listServingWindows(snapshot), locale)
    .filter(({ periods }) => periods.length > 0)
    .map(({ days, periods }) => {
      const isEveryDay = days === locale.messages.page.everyDay;
      return isEveryDay ? periods.join(", ") : `${days} ${periods.join(", ")}`;
    })
    .join(" · ");
  return times && formatMessage(locale.messages.page.servedAt, { times });
}
