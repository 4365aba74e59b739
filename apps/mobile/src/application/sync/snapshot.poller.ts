import type { AppListener, RootState } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";
import { refreshSnapshot, refreshSnapshotIfStale } from "./snapshot.thunks";
import { selectCanPoll } from "./sync.selectors";
import { refreshStarted } from "./sync.slice";
import { waitUntil } from "./wait-until";

function selectIsRefreshRequested(state: RootState): boolean {
  return state.sync.isRefreshRequested;
}

/** Brings in other people's edits while the app is in the foreground. */
export async function pollSnapshot(listener: AppListener): Promise<void> {
  const { dispatch, extra } = listener;
  for (;;) {
    await waitUntil(listener, selectCanPoll);
    const isRequested = selectIsRefreshRequested(listener.getState());
    if (isRequested) dispatch(refreshStarted());
    const refresh = dispatch(isRequested ? refreshSnapshot() : refreshSnapshotIfStale());
    await listener.pause(
      refresh.catch((error: unknown) => {
        if (!(error instanceof RequestError)) extra.crashReporter.reportError(error);
      }),
    );
    if (selectIsRefreshRequested(listener.getState())) continue;
    await listener.condition(
      (_action, state) => selectIsRefreshRequested(state),
      extra.timing.snapshotPollMs,
    );
  }
}
