import { ApiError, isSubscriptionSku, type Receipt, type Sku } from "@cloche/domain";
import { androidpublisher, type androidpublisher_v3 as Play } from "@googleapis/androidpublisher";
import type {
  PurchaseReference,
  StoreNotification,
  StorePurchase,
  StoreVerifier,
} from "../../features/billing/store-verifier";
import { ServiceUnavailableError } from "../service-unavailable.error";
import { assertNotificationSecret, parseNotification } from "./google-notification";
import { toCreditPackPurchase, toSubscriptionPurchase } from "./google-purchases";

export interface GoogleVerifierOptions {
  packageName: string;
  apiUrl: string;
  authClient: NonNullable<Play.Options["auth"]>;
  notificationSecret: string;
}

const REQUEST_TIMEOUT_MS = 8000;
/** A malformed token, an unknown one, and one that expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];
const VOIDED_TYPE_WITH_SUBSCRIPTIONS = 1;

function throwUnavailable(error: unknown): never {
  // The library's messages can hold the request's URL, and with it a purchase token.
  const { status, code } = error as { status?: number; code?: string };
  throw new ServiceUnavailableError("Google Play", new Error(`status ${status}, code ${code}`));
}

export class GoogleVerifier implements StoreVerifier {
  readonly #options: GoogleVerifierOptions;
  readonly #purchases: Play.Resource$Purchases;

  constructor(options: GoogleVerifierOptions) {
    this.#options = options;
    this.#purchases = androidpublisher({
      version: "v3",
      auth: options.authClient,
      rootUrl: options.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // The app and the job queue repeat failed requests.
      retry: false,
    }).purchases;
  }

  /** A Play token is opaque; `getPurchase` finds out whether it is genuine. */
  readReceipt({ sku, token }: Receipt): PurchaseReference {
    return { type: isSubscriptionSku(sku) ? "subscription" : "credit_pack", id: token };
  }

  readNotification(payload: string, secret = ""): StoreNotification {
    assertNotificationSecret(secret, this.#options.notificationSecret);
    return parseNotification(payload, this.#options.packageName);
  }

  async getPurchase({ type, id: token }: PurchaseReference): Promise<StorePurchase> {
    const params = { packageName: this.#options.packageName, token };
    const request =
      type === "subscription"
        ? this.#purchases.subscriptionsv2.get(params)
        : this.#purchases.productsv2.getproductpurchasev2(params);
    const { data } = await request.catch((error: unknown) => this.#throwLookupError(error));
    const purchase =
      type === "subscription"
        ? toSubscriptionPurchase(token, data)
        : toCreditPackPurchase(token, data);

    const sku = (purchase.subscription ?? purchase.transactions[0])?.sku;
    if (!sku || data.acknowledgementState !== "ACKNOWLEDGEMENT_STATE_PENDING") return purchase;
    return { ...purchase, acknowledgePurchase: () => this.#acknowledgePurchase(sku, token) };
  }

  /** Covers the last 30 days. */
  async listRefundedTransactionIds(): Promise<string[]> {
    const { packageName } = this.#options;
    const transactionIds: string[] = [];
    let pageToken: string | undefined;
    do {
      const { data } = await this.#purchases.voidedpurchases
        .list({ packageName, type: VOIDED_TYPE_WITH_SUBSCRIPTIONS, token: pageToken })
        .catch(throwUnavailable);
      for (const { orderId, purchaseToken } of data.voidedPurchases ?? []) {
        transactionIds.push(String(orderId ?? purchaseToken));
      }
      pageToken = data.tokenPagination?.nextPageToken ?? undefined;
    } while (pageToken);
    return transactionIds;
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  #acknowledgePurchase(sku: Sku, token: string): Promise<unknown> {
    const params = { packageName: this.#options.packageName, token };
    const request = isSubscriptionSku(sku)
      ? this.#purchases.subscriptions.acknowledge({ ...params, subscriptionId: sku })
      : this.#purchases.products.acknowledge({ ...params, productId: sku });
    return request.catch(throwUnavailable);
  }

  #throwLookupError(error: unknown): never {
    const { status, config } = error as { status?: number; config?: { url: URL } };
    // Google's OAuth endpoint also answers 400, for a revoked key. That is no fault of the receipt.
    const isApiResponse = String(config?.url).startsWith(this.#options.apiUrl);
    if (!isApiResponse || !INVALID_TOKEN_STATUSES.includes(status)) throwUnavailable(error);
    throw new ApiError("invalid_receipt", "Google Play has no such purchase for this app");
  }
}
