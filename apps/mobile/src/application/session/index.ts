export { refreshAccount, switchVenue } from "./account.thunks";
export {
  selectCurrentVenue,
  selectIsSessionExpired,
  selectSessionId,
  selectSessionStatus,
  selectUser,
  selectVenues,
} from "./session.selectors";
export { signInWithPassword, signOut, startSession } from "./session.thunks";
export { useCurrentVenue } from "./useCurrentVenue";
