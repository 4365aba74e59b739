import { getLocalDate } from "@cloche/domain";
import { useCurrentVenue } from "@/application/session";
import { useCurrentMinute } from "./useCurrentMinute";

/** Returns today's date on the venue's clock, as `YYYY-MM-DD`. */
export function useVenueDate(): string {
  return getLocalDate(useCurrentMinute(), useCurrentVenue().timeZone);
}
