import { mergeFields, type User, type UserVenue, type VenuePatch } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "@/application/store/store.types";

export type SessionStatus = "signedOut" | "signedIn";

export function selectSessionId(state: RootState): string | null {
  return state.session.sessionId;
}

export function selectSessionStatus(state: RootState): SessionStatus {
  return state.session.sessionId === null ? "signedOut" : "signedIn";
}

/** Whether the server refused the token. `selectUser` still returns who was signed in. */
export function selectIsSessionExpired({ session }: RootState): boolean {
  return session.sessionId === null && session.user !== null;
}

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectUserId(state: RootState): string | undefined {
  return state.session.user?.id;
}

export function selectVenues(state: RootState): UserVenue[] {
  return state.session.venues;
}

/** Empty when the user has no venue, which then has no records. */
export function selectCurrentVenueId(state: RootState): string {
  return state.session.currentVenueId ?? "";
}

/** The current venue as the server last sent it. */
export function selectServerVenue({ session }: RootState): UserVenue | undefined {
  return session.venues.find(({ id }) => id === session.currentVenueId);
}

/** Every write raises `revision`, which must not re-render every row that reads the venue. */
function isEqualExceptRevision(first?: UserVenue, second?: UserVenue): boolean {
  return shallowEqual({ ...first, revision: 0 }, { ...second, revision: 0 });
}

/** The current venue with unsent settings applied. Its `revision` may be out of date. */
export const selectCurrentVenue = createSelector(
  [selectServerVenue, (state: RootState): VenuePatch => state.overlay.venue],
  (venue, patch) => venue && mergeFields(venue, patch),
  { memoizeOptions: { resultEqualityCheck: isEqualExceptRevision } },
);
