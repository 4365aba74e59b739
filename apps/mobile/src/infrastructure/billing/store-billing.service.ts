import { isSku, isSubscriptionSku, SKUS, type Receipt, type Sku } from "@cloche/domain";
import { applicationId } from "expo-application";
import * as iap from "expo-iap";
import { Platform } from "react-native";
import type {
  Billing,
  Entitlement,
  PurchaseResult,
  StoreProduct,
} from "@/domain/billing/billing.interface";
import { createStoreError } from "@/domain/billing/store.error";

const MICROS_PER_UNIT = 1e6;

/** Any other code means that the store could not be asked. */
const RESULT_BY_ERROR_CODE: Partial<Record<iap.ErrorCode, PurchaseResult>> = {
  [iap.ErrorCode.UserCancelled]: { status: "cancelled" },
  [iap.ErrorCode.DeferredPayment]: { status: "pending" },
  [iap.ErrorCode.Pending]: { status: "pending" },
  [iap.ErrorCode.AlreadyOwned]: { status: "already_owned" },
  [iap.ErrorCode.DuplicatePurchase]: { status: "already_owned" },
  // Google Play reports a declined payment as BillingUnavailable.
  [iap.ErrorCode.BillingUnavailable]: { status: "refused" },
  [iap.ErrorCode.IapNotAvailable]: { status: "refused" },
  [iap.ErrorCode.PurchaseError]: { status: "refused" },
  [iap.ErrorCode.UserError]: { status: "refused" },
};

let connection: Promise<boolean> | undefined;

/** Connects at the first call, and again after a failed one. */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    connection ??= iap.initConnection();
    if (!(await connection)) throw new Error("initConnection returned false");
    return await operation();
  } catch (error) {
    connection = undefined;
    throw createStoreError(`The store request failed: ${String(error)}`);
  }
}

async function fetchProducts(skus: readonly Sku[]): Promise<iap.ProductOrSubscription[]> {
  return (await iap.fetchProducts({ skus: [...skus], type: "all" })) ?? [];
}

/** Play sells a subscription through an offer. The base plan's is the one with a single phase. */
function findBasePlan(product?: iap.ProductOrSubscription): iap.SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toStoreProduct(sku: Sku, product: iap.ProductOrSubscription): StoreProduct {
  const phase = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase) return { sku, displayPrice: product.displayPrice, amount: product.price ?? null };
  const amount = Number(phase.priceAmountMicros) / MICROS_PER_UNIT;
  return { sku, displayPrice: phase.formattedPrice, amount };
}

async function createRequest(
  sku: Sku,
  venueId: string,
  replacedReceipt?: Receipt,
): Promise<iap.RequestPurchaseProps> {
  const apple = { sku, appAccountToken: venueId };
  const google = { skus: [sku], obfuscatedAccountId: venueId };
  if (!isSubscriptionSku(sku)) return { type: "in-app", request: { apple, google } };

  const [product] = await fetchProducts([sku]);
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const subscription: iap.RequestSubscriptionAndroidProps = {
    ...google,
    subscriptionOffers,
    purchaseToken: replacedReceipt?.token,
    subscriptionProductReplacementParams: replacedReceipt && {
      oldProductId: replacedReceipt.sku,
      replacementMode: "with-time-proration",
    },
  };
  return { type: "subs", request: { apple, google: subscription } };
}

/** The App Store on iOS and Google Play on Android, through expo-iap. */
export class StoreBilling implements Billing {
  readonly store = Platform.OS === "ios" ? "apple" : "google";
  /** `finishTransaction` takes the store's own object. */
  private readonly purchasesByReceipt = new WeakMap<Receipt, iap.Purchase>();

  async getProducts(): Promise<StoreProduct[]> {
    const products = await callStore(() => fetchProducts(SKUS));
    return SKUS.flatMap((sku) => {
      const product = products.find(({ id, displayPrice }) => id === sku && displayPrice);
      return product ? [toStoreProduct(sku, product)] : [];
    });
  }

  purchase(sku: Sku, venueId: string, replacedReceipt?: Receipt): Promise<PurchaseResult> {
    return callStore(async () =>
      this.requestPurchase(sku, await createRequest(sku, venueId, replacedReceipt)),
    );
  }

  async restore(): Promise<Entitlement> {
    await callStore(() => iap.restorePurchases());
    return this.entitlement();
  }

  async entitlement(): Promise<Entitlement> {
    // By default, expo-iap omits a subscription on hold and, on iOS, one in its grace period.
    const options = { includeSuspendedAndroid: true, onlyIncludeActiveItemsIOS: false };
    const purchases = await callStore(() => iap.getAvailablePurchases(options));
    purchases.sort((first, second) => second.transactionDate - first.transactionDate);
    const receipt = this.toReceipts(purchases).find(({ sku }) => isSubscriptionSku(sku));
    return receipt ? { plan: "premium", receipt } : { plan: "free" };
  }

  async getUnfinishedPurchases(): Promise<Receipt[]> {
    if (this.store === "apple") {
      return this.toReceipts(await callStore(() => iap.getPendingTransactionsIOS()));
    }
    // Play lists a pack until it is consumed, and a subscription for as long as it runs.
    const purchases: iap.PurchaseAndroid[] = await callStore(() => iap.getAvailablePurchases());
    return this.toReceipts(
      purchases.filter((item) => !isSubscriptionSku(item.productId) || !item.isAcknowledgedAndroid),
    );
  }

  async finishPurchase(receipt: Receipt): Promise<void> {
    const purchase = this.purchasesByReceipt.get(receipt);
    if (!purchase) throw new Error("finishPurchase requires a receipt that this service returned");
    const isConsumable = !isSubscriptionSku(receipt.sku);
    await callStore(() => iap.finishTransaction({ purchase, isConsumable }));
  }

  addPurchaseListener(listener: () => void): () => void {
    const subscription = iap.purchaseUpdatedListener(listener);
    return () => subscription.remove();
  }

  async openSubscriptionSettings(): Promise<void> {
    const entitlement = await this.entitlement();
    const skuAndroid = entitlement.plan === "premium" ? entitlement.receipt.sku : undefined;
    await callStore(() =>
      iap.deepLinkToSubscriptions({ packageNameAndroid: applicationId, skuAndroid }),
    );
  }

  /** Keeps the paid purchases of known products. */
  private toReceipts(purchases: iap.Purchase[]): Receipt[] {
    return purchases.flatMap((purchase) => {
      const { productId: sku, purchaseToken: token, purchaseState } = purchase;
      if (purchaseState !== "purchased" || !token || !isSku(sku)) return [];
      const receipt: Receipt = { store: this.store, sku, token };
      this.purchasesByReceipt.set(receipt, purchase);
      return [receipt];
    });
  }

  private requestPurchase(sku: Sku, request: iap.RequestPurchaseProps): Promise<PurchaseResult> {
    const subscriptions: { remove: () => void }[] = [];
    return new Promise<PurchaseResult>((resolve, reject) => {
      const handlePurchase = (purchase: iap.Purchase): void => {
        const [receipt] = this.toReceipts([purchase]);
        resolve(receipt ? { status: "purchased", receipt } : { status: "pending" });
      };
      const handleError = ({ code, message }: iap.ExpoPurchaseError): void => {
        const result = code && RESULT_BY_ERROR_CODE[code];
        if (result) resolve(result);
        else reject(new Error(`${code}: ${message}`));
      };
      subscriptions.push(
        iap.purchaseUpdatedListener((purchase) => {
          if (purchase.productId === sku) handlePurchase(purchase);
        }),
        iap.purchaseErrorListener(handleError),
      );
      // On iOS, the listener skips a transaction that it has seen before; the promise has it.
      iap.requestPurchase(request).then((result) => {
        const [purchase] = [result].flat();
        if (purchase) handlePurchase(purchase);
      }, handleError);
    }).finally(() => {
      for (const subscription of subscriptions) subscription.remove();
    });
  }
}
