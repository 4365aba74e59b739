import type { WeeklyWindow } from "@cloche/domain";
import moment from "moment";

/** Schedule days in display order. Day 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const MIN_RANGE_LENGTH = 3;

function groupConsecutiveDays(days: number[]): number[][] {
  const groups: number[][] = [[]];
  for (const day of WEEKDAYS) {
    if (days.includes(day)) groups.at(-1)?.push(day);
    else groups.push([]);
  }
  return groups;
}

function formatDays(days: number[]): string {
  return groupConsecutiveDays(days)
    .map((group) => group.map((day) => moment.weekdaysShort(day)))
    .flatMap((names) =>
      names.length < MIN_RANGE_LENGTH ? names : [names[0], names.at(-1)].join("–"),
    )
    .join(", ");
}

/** Returns text such as "Mon–Fri 11:00–15:00" or "Sat, Sun, all day". */
export function formatSchedule(schedule: WeeklyWindow | null): string {
  if (!schedule) return "Always";
  const { days, from, to } = schedule;
  return from === to ? `${formatDays(days)}, all day` : `${formatDays(days)} ${from}–${to}`;
}
