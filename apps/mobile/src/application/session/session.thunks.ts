import type { Credentials } from "@cloche/domain";
import { trackRequest } from "@/application/api/api.thunks";
import { serverApi } from "@/application/api/server.api";
import { snapshotDropped, stateReset } from "@/application/store/actions";
import type { AppThunk } from "@/application/store/store.types";
import { updateSession } from "./account.thunks";
import { selectUserId } from "./session.selectors";
import { accountLoaded, sessionExpired, sessionStarted } from "./session.slice";

function resetState(): AppThunk {
  return (dispatch) => {
    dispatch(stateReset());
    dispatch(serverApi.util.resetApiState());
  };
}

/** Signs in with a `token` from any sign-in method. Another user's cache is dropped first. */
export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accounts, tokenStore, createId, flushCache }) => {
    const account = await dispatch(trackRequest(() => accounts.getAccount(token)));
    if (selectUserId(getState()) !== account.user.id) {
      dispatch(resetState());
      // A stored session of the previous user would send their outbox with `token` after a restart.
      await flushCache();
    }
    await tokenStore.setToken(token);
    dispatch(updateSession(accountLoaded(account)));
    dispatch(sessionStarted(createId()));
  };
}

export function signInWithPassword(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accounts }) => {
    await dispatch(startSession(await accounts.signInWithPassword(credentials)));
  };
}

/**
 * Unsent edits stay on the device and resume when the same user signs in again. Signing out works
 * offline, except with `everywhere`.
 */
export function signOut({ everywhere = false }: { everywhere?: boolean } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, _getState, { accounts, tokenStore }) => {
    const token = await tokenStore.getToken();
    if (token !== null) {
      const revocation = accounts.revokeToken(token, { everywhere });
      if (everywhere) await revocation;
      // The device forgets the token below, so a failed revocation leaves nobody holding it.
      else revocation.catch(() => undefined);
    }
    dispatch(resetState());
    await tokenStore.deleteToken();
  };
}

/** Reconciles the session, the token and the snapshot, which are stored separately. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // Android's keystore rejects reads after some restores from a backup.
    const token = await tokenStore.getToken().catch(() => null);
    if (token === null) dispatch(sessionExpired());
    const { session, snapshot } = getState();
    if (snapshot.version?.venueId !== session.currentVenueId) dispatch(snapshotDropped());
  };
}
