import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import type { ItemDeferral, ItemFailure, QueueItem } from "@/application/outbox/mutation.types";
import { saveQueues } from "@/application/outbox/outbox.thunks";
import { decideRetry } from "@/application/outbox/retry.rules";
import { sessionStarted } from "@/application/session/session.slice";
import type { AppListener, AppThunk, RootState } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";
import { selectCanSend } from "./sync.selectors";
import {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  refreshRequested,
  retryRequested,
} from "./sync.slice";
import { getBackoffMs } from "./sync.timing";
import { waitUntil } from "./wait-until";

export interface QueueWorker<Item extends QueueItem> {
  selectNext: (state: RootState) => Item | undefined;
  /** Sends `item` and advances the queue, or rejects with a `RequestError`. */
  sendItem: (item: Item) => AppThunk<Promise<void>>;
  itemDeferred: (payload: ItemDeferral) => UnknownAction;
  itemFailed: (payload: ItemFailure) => UnknownAction;
}

type SendResult = "finished" | "deferred";

const isDeviceChange = isAnyOf(networkChanged, reachabilityChanged, foregroundChanged);

function shouldEndBackoff(action: UnknownAction): boolean {
  if (isDeviceChange(action)) return action.payload;
  return isAnyOf(retryRequested, sessionStarted)(action);
}

function attemptItem<Item extends QueueItem>(
  worker: QueueWorker<Item>,
  item: Item,
): AppThunk<Promise<SendResult>> {
  return async (dispatch, _getState, { crashReporter }) => {
    try {
      await dispatch(worker.sendItem(item));
      return "finished";
    } catch (error) {
      if (!(error instanceof RequestError)) crashReporter.reportError(error);
      // An error in the app counts as a 500, so that it cannot block the queue for ever.
      const failure =
        error instanceof RequestError
          ? error.toFailure()
          : { code: "internal_error", status: 500, message: String(error) };
      const { shouldRetry, serverErrorCount } = decideRetry(item, failure);
      if (shouldRetry) {
        dispatch(worker.itemDeferred({ id: item.id, serverErrorCount, reason: failure }));
        return "deferred";
      }
      dispatch(worker.itemFailed({ id: item.id, failure }));
      // A refusal usually means that the snapshot, the role or the plan is out of date.
      dispatch(refreshRequested());
      return "finished";
    }
  };
}

/** Sends a queue's items one at a time, in order, until `listener` is cancelled. */
export async function runQueue<Item extends QueueItem>(
  listener: AppListener,
  worker: QueueWorker<Item>,
): Promise<void> {
  const { dispatch, extra } = listener;
  const selectSendable = (state: RootState): Item | undefined =>
    selectCanSend(state) ? worker.selectNext(state) : undefined;
  let failureCount = 0;

  for (;;) {
    await waitUntil(listener, (state) => selectSendable(state) !== undefined);
    const item = selectSendable(listener.getState());
    if (!item) continue;
    const result = await listener.pause(dispatch(attemptItem(worker, item)));
    // Sending is idempotent, so a result that is not saved only costs a repeated request.
    dispatch(saveQueues()).catch((error: unknown) => {
      extra.crashReporter.reportError(error);
    });
    failureCount = result === "deferred" ? failureCount + 1 : 0;
    if (failureCount > 0) {
      await listener.condition(shouldEndBackoff, getBackoffMs(extra.timing, failureCount));
    }
  }
}
