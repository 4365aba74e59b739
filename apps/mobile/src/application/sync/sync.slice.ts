import { createAction, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { sessionStarted } from "@/application/session/session.slice";
import { queuesRestored, snapshotDropped, snapshotLoaded } from "@/application/store/actions";
import type { RequestFailure } from "@/domain/api/request.error";

interface SyncState {
  isRestored: boolean;
  isForeground: boolean;
  isNetworkConnected: boolean;
  /** Whether the latest request received a response. */
  isServerReachable: boolean;
  /** Makes the poller refresh now, instead of after its interval. */
  isRefreshRequested: boolean;
  refreshFailure: RequestFailure | null;
  /** Outbox entries whose first write to disk has not finished. */
  unstoredEntryIds: string[];
  /** The fraction sent of each upload or capture in transit, by ID. */
  progressById: Record<string, number>;
}

const initialState: SyncState = {
  isRestored: false,
  isForeground: true,
  isNetworkConnected: true,
  isServerReachable: true,
  isRefreshRequested: true,
  refreshFailure: null,
  unstoredEntryIds: [],
  progressById: {},
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      if (isForeground && !state.isForeground) state.isRefreshRequested = true;
      state.isForeground = isForeground;
    },
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isNetworkConnected) state.isRefreshRequested = true;
      state.isNetworkConnected = isConnected;
    },
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
    refreshRequested(state) {
      state.isRefreshRequested = true;
    },
    refreshStarted(state) {
      state.isRefreshRequested = false;
    },
    refreshFailed(state, { payload: failure }: PayloadAction<RequestFailure>) {
      state.refreshFailure = failure;
    },
    entryWriteStarted(state, { payload: ids }: PayloadAction<string[]>) {
      state.unstoredEntryIds.push(...ids);
    },
    entryWriteSettled(state, { payload: ids }: PayloadAction<string[]>) {
      state.unstoredEntryIds = state.unstoredEntryIds.filter((id) => !ids.includes(id));
    },
    transferProgressed(state, { payload }: PayloadAction<{ id: string; progress: number }>) {
      state.progressById[payload.id] = Math.round(payload.progress * 100) / 100;
    },
  },
  extraReducers(builder) {
    builder.addCase(queuesRestored, (state) => {
      state.isRestored = true;
    });
    builder.addCase(snapshotLoaded, (state) => {
      state.refreshFailure = null;
    });
    builder.addMatcher(isAnyOf(sessionStarted, snapshotDropped), (state) => {
      state.isRefreshRequested = true;
      state.refreshFailure = null;
    });
  },
});

/** Ends the backoff of every queue. */
export const retryRequested = createAction("sync/retryRequested");

export const {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  refreshRequested,
  refreshStarted,
  refreshFailed,
  entryWriteStarted,
  entryWriteSettled,
  transferProgressed,
} = syncSlice.actions;
