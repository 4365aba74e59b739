import type { UnknownAction } from "@reduxjs/toolkit";
import { trackRequest } from "@/application/api/api.thunks";
import { serverApi } from "@/application/api/server.api";
import { snapshotDropped } from "@/application/store/actions";
import type { AppThunk } from "@/application/store/store.types";
import { accountLoaded, venueSelected } from "./session.slice";

/** Dispatches a session `action`, and drops the cache if that changed the current venue. */
export function updateSession(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const previousVenueId = getState().session.currentVenueId;
    dispatch(action);
    if (getState().session.currentVenueId === previousVenueId) return;
    dispatch(snapshotDropped());
    dispatch(serverApi.util.resetApiState());
  };
}

/** Reloads the user's venues with their roles, plans and balances. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accounts }) => {
    const { sessionId } = getState().session;
    if (sessionId === null) return;
    const account = await dispatch(trackRequest(() => accounts.getAccount()));
    if (getState().session.sessionId === sessionId) dispatch(updateSession(accountLoaded(account)));
  };
}

/** Needs a connection, because the device caches the current venue only. */
export function switchVenue(venueId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { refreshQueue }) => {
    // Queued, so that the late reply to an earlier poll cannot drop a venue that is new.
    await refreshQueue(() => dispatch(refreshAccount()));
    dispatch(updateSession(venueSelected(venueId)));
  };
}
