import type { DateRange } from "@cloche/domain";
import moment from "moment";
import { formatNumber } from "@/presentation/text/count.text";

export function formatShortDate(date: string): string {
  return moment(date).format("D MMM");
}

/** Returns "7 Jan 2027" or "1 Jan – 7 Jan 2027". */
export function formatRange({ from, to }: DateRange): string {
  const end = moment(to).format("D MMM YYYY");
  return from === to ? end : `${formatShortDate(from)} – ${end}`;
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}

/** Returns "+12%" or "−3%", and `undefined` without a previous count to compare with. */
export function formatChange(count: number, previousCount: number): string | undefined {
  if (previousCount === 0) return undefined;
  const percent = Math.round((100 * (count - previousCount)) / previousCount);
  return `${percent < 0 ? "−" : "+"}${formatNumber(Math.abs(percent))}%`;
}
