import { addDays, getLocalDate, type Reservation } from "@cloche/domain";
import moment from "moment";
import { formatTime } from "@/presentation/screens/schedules/wall-clock";
import { formatCount } from "@/presentation/text/count.text";

/** Returns "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan", with the year if it is another. */
export function formatDay(date: string, today: string): string {
  if (date === today) return "Today";
  if (date === addDays(today, 1)) return "Tomorrow";
  if (date === addDays(today, -1)) return "Yesterday";
  return moment(date).format(moment(date).isSame(today, "year") ? "ddd D MMM" : "ddd D MMM YYYY");
}

/** Returns "Tomorrow, 19:30 · 4 guests". */
export function describeVisit({ at, partySize }: Reservation, timeZone: string): string {
  const day = formatDay(getLocalDate(at, timeZone), getLocalDate(new Date(), timeZone));
  return `${day}, ${formatTime(at, timeZone)} · ${formatCount(partySize, "guest")}`;
}
