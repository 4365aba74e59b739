import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import { serverApi } from "@/application/api/server.api";
import { capturesSlice } from "@/application/jobs/captures.slice";
import { jobsSlice } from "@/application/jobs/jobs.slice";
import { outboxSlice } from "@/application/outbox/outbox.slice";
import { reduceOverlay } from "@/application/outbox/overlay.reducer";
import { preferencesSlice } from "@/application/preferences/preferences.slice";
import { sessionSlice } from "@/application/session/session.slice";
import type { Overlay } from "@/application/snapshot/collection.types";
import { EMPTY_OVERLAY } from "@/application/snapshot/overlay.operations";
import { snapshotReducer } from "@/application/snapshot/snapshot.slices";
import { syncSlice } from "@/application/sync/sync.slice";
import { uploadsSlice } from "@/application/uploads/uploads.slice";
import type { RootState } from "./store.types";

export const sliceReducers = {
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  snapshot: snapshotReducer,
  outbox: outboxSlice.reducer,
  // The overlay depends on other slices, so `createRootReducer` updates it after them.
  overlay: (overlay: Overlay = EMPTY_OVERLAY): Overlay => overlay,
  uploads: uploadsSlice.reducer,
  captures: capturesSlice.reducer,
  jobs: jobsSlice.reducer,
  sync: syncSlice.reducer,
  [serverApi.reducerPath]: serverApi.reducer,
};

export function createRootReducer(reducers: typeof sliceReducers): Reducer<RootState> {
  const reduceSlices = combineReducers(reducers);
  return (previousState, action) => {
    const state = reduceSlices(previousState, action);
    const overlay = reduceOverlay(state, action);
    return overlay === state.overlay ? state : { ...state, overlay };
  };
}
