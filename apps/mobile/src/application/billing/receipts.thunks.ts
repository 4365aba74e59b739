import { billingApi, type Receipt, type Redemption } from "@cloche/domain";
import { createAction } from "@reduxjs/toolkit";
import { callApi } from "@/application/api";
import { refreshAccount } from "@/application/session/account.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { refreshRequested } from "@/application/sync/sync.slice";
import { RequestError } from "@/domain/api/request.error";
import { billingQueries } from "./billing.queries";

/** The store may hold a purchase that the server has not granted. */
export const redemptionRequested = createAction("billing/redemptionRequested");

/** Reloads the plan, the balance, the history and, since a plan publishes them, the menus. */
export function refreshBilling(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(refreshAccount());
    dispatch(billingQueries.util.invalidateTags(["Billing"]));
    dispatch(refreshRequested());
  };
}

/** Google refunds an unfinished purchase after three days, as is right when no venue received it. */
function canFinishPurchase({ store }: Receipt, { status, venue }: Redemption): boolean {
  return status !== "pending" && (venue !== null || store === "apple");
}

/** Has the server grant `receipt`. Only then is it finished, so until then the store keeps it. */
export function redeemReceipt(receipt: Receipt): AppThunk<Promise<Redemption>> {
  return async (dispatch, _getState, { billing }) => {
    const redemption = await dispatch(callApi(billingApi.redeemReceipt, { body: receipt }));
    if (canFinishPurchase(receipt, redemption)) {
      // After a failure the store lists the purchase again, and a second redemption is harmless.
      await billing.finishPurchase(receipt).catch(() => undefined);
    }
    await dispatch(refreshBilling());
    return redemption;
  };
}

/** Attempts every receipt, and then rejects if one failed that a retry could redeem. */
export function redeemUnfinishedPurchases(): AppThunk<Promise<Redemption[]>> {
  return async (dispatch, _getState, { billing }) => {
    const redemptions: Redemption[] = [];
    let firstError: RequestError | undefined;
    for (const receipt of await billing.getUnfinishedPurchases()) {
      try {
        redemptions.push(await dispatch(redeemReceipt(receipt)));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        if (error.code !== "invalid_receipt") firstError ??= error;
      }
    }
    if (firstError) throw firstError;
    return redemptions;
  };
}
