import type { UserVenue } from "@cloche/domain";
import { useAppSelector } from "@/application/store/hooks";
import { selectCurrentVenue } from "./session.selectors";

/** Keeps the previous venue while a screen animates out after a sign-out. */
function isUnchangedOrUndefined(previous?: UserVenue, next?: UserVenue): boolean {
  return next === undefined || next === previous;
}

/** For screens that are only mounted while the user has a venue. */
export function useCurrentVenue(): UserVenue {
  const venue = useAppSelector(selectCurrentVenue, isUnchangedOrUndefined);
  if (!venue) throw new Error("useCurrentVenue requires a current venue");
  return venue;
}
