import {
  billingApi,
  isSubscriptionSku,
  type Receipt,
  type Redemption,
  type Sku,
  type SubscriptionSku,
} from "@cloche/domain";
import { callApi } from "@/application/api";
import { refreshAccount } from "@/application/session/account.thunks";
import { selectCurrentVenueId, selectServerVenue } from "@/application/session/session.selectors";
import type { AppThunk } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";
import type { Entitlement, PurchaseResult } from "@/domain/billing/billing.interface";
import { createStoreError } from "@/domain/billing/store.error";
import { redeemReceipt, redeemUnfinishedPurchases, redemptionRequested } from "./receipts.thunks";

export type PurchaseFlowResult =
  | Exclude<PurchaseResult, { status: "purchased" }>
  /** `unconfirmed`: the store has charged, and the server has yet to grant. */
  | { status: "granted" | "unconfirmed" | "premium_required" | "nothing_to_restore" }
  /** `not_subscriber`: another store account pays for the venue. */
  | { status: "on_hold" | "not_subscriber" }
  /** `venueName` is `null` if that venue was deleted. */
  | { status: "other_venue"; venueName: string | null };

function isGrantedTo({ status, venue }: Redemption, venueId: string): boolean {
  return status === "granted" && venue?.id === venueId;
}

/** Resolves to `undefined` if the store account has no running subscription. */
function redeemEntitlement(
  entitlement: Entitlement,
  venueId: string,
): AppThunk<Promise<PurchaseFlowResult | undefined>> {
  return async (dispatch) => {
    if (entitlement.plan === "free") return undefined;
    const { status, venue } = await dispatch(redeemReceipt(entitlement.receipt));
    if (status === "pending") return { status };
    if (status === "inactive") return undefined;
    if (status === "unassigned" || !venue) return { status: "other_venue", venueName: null };
    return venue.id === venueId ? { status } : { status: "other_venue", venueName: venue.name };
  };
}

/** Resolves to the reason not to charge for `sku`, if there is one. */
function checkPurchase(
  sku: Sku,
  venueId: string,
): AppThunk<Promise<PurchaseFlowResult | undefined>> {
  return async (dispatch, getState, { billing }) => {
    // The overview is refused to a user who is no longer an owner.
    const [{ stores }] = await Promise.all([
      dispatch(callApi(billingApi.getOverview, {})),
      dispatch(refreshAccount()),
    ]);
    if (!stores.includes(billing.store)) {
      throw createStoreError(`The server cannot verify purchases of store "${billing.store}"`);
    }
    const isPremium = selectServerVenue(getState())?.plan === "premium";
    if (!isSubscriptionSku(sku)) return isPremium ? undefined : { status: "premium_required" };
    if (isPremium) return { status: "granted" };
    return dispatch(redeemEntitlement(await billing.entitlement(), venueId));
  };
}

function confirmPurchase(receipt: Receipt, venueId: string): AppThunk<Promise<PurchaseFlowResult>> {
  return async (dispatch) => {
    try {
      const redemption = await dispatch(redeemReceipt(receipt));
      if (redemption.status === "pending") return { status: "pending" };
      if (isGrantedTo(redemption, venueId)) return { status: "granted" };
      if (isSubscriptionSku(receipt.sku) && redemption.status === "granted") {
        return { status: "other_venue", venueName: redemption.venue?.name ?? null };
      }
      // In place of a new charge, the App Store can return an earlier, unfinished transaction.
      return { status: "refused" };
    } catch (error) {
      if (!(error instanceof RequestError) || error.code === "invalid_receipt") throw error;
      dispatch(redemptionRequested());
      return { status: "unconfirmed" };
    }
  };
}

/** Buys `sku` for the current venue. */
export function buyProduct(sku: Sku): AppThunk<Promise<PurchaseFlowResult>> {
  return async (dispatch, getState, { billing }) => {
    const venueId = selectCurrentVenueId(getState());
    const checkResult = await dispatch(checkPurchase(sku, venueId));
    if (checkResult) return checkResult;
    const result = await billing.purchase(sku, venueId);
    if (result.status !== "purchased") return result;
    return dispatch(confirmPurchase(result.receipt, venueId));
  };
}

/** Replaces the current venue's Google Play subscription with one for `sku`. */
export function changeSubscriptionPeriod(
  sku: SubscriptionSku,
): AppThunk<Promise<PurchaseFlowResult>> {
  return async (dispatch, getState, { billing }) => {
    const venueId = selectCurrentVenueId(getState());
    const entitlement = await billing.entitlement();
    const redemptionResult = await dispatch(redeemEntitlement(entitlement, venueId));
    if (entitlement.plan === "free" || redemptionResult?.status !== "granted") {
      return { status: "not_subscriber" };
    }
    const result = await billing.purchase(sku, venueId, entitlement.receipt);
    if (result.status !== "purchased") return result;
    return dispatch(confirmPurchase(result.receipt, venueId));
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseFlowResult>> {
  return async (dispatch, getState, { billing }) => {
    const venueId = selectCurrentVenueId(getState());
    const entitlement = await billing.restore();
    const redemptions = await dispatch(redeemUnfinishedPurchases());
    const redemptionResult = await dispatch(redeemEntitlement(entitlement, venueId));
    const hasGrant = redemptions.some((redemption) => isGrantedTo(redemption, venueId));
    return redemptionResult ?? { status: hasGrant ? "granted" : "nothing_to_restore" };
  };
}
