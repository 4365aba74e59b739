import type { AppListener } from "@/application/store/store.types";
import { selectCanPoll } from "@/application/sync/sync.selectors";
import { getBackoffMs } from "@/application/sync/sync.timing";
import { waitUntil } from "@/application/sync/wait-until";
import { RequestError } from "@/domain/api/request.error";
import { STORE_ERROR_CODE } from "@/domain/billing/store.error";
import { redeemUnfinishedPurchases, redemptionRequested } from "./receipts.thunks";

async function redeemWithRetries(listener: AppListener): Promise<void> {
  for (let failureCount = 1; selectCanPoll(listener.getState()); failureCount++) {
    try {
      await listener.dispatch(redeemUnfinishedPurchases());
      return;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // A phone without a store account would fail every time.
      if (error.code === STORE_ERROR_CODE) return;
    }
    await listener.delay(getBackoffMs(listener.extra.timing, failureCount));
  }
}

/**
 * Redeems purchases that were paid for and not granted: at each start, sign-in, reconnection and
 * return to the foreground, and when the store reports one.
 */
export async function watchPurchases(listener: AppListener): Promise<void> {
  const removeListener = listener.extra.billing.addPurchaseListener(() => {
    listener.dispatch(redemptionRequested());
  });
  listener.signal.addEventListener("abort", removeListener);
  for (;;) {
    await waitUntil(listener, selectCanPoll);
    // Listening starts first, so that a request during the redemption is not missed.
    const nextTrigger = listener.take(
      (action, state) => redemptionRequested.match(action) || !selectCanPoll(state),
    );
    await redeemWithRetries(listener);
    await nextTrigger;
  }
}
