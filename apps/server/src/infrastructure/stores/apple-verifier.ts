import {
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from "@apple/app-store-server-library";
import {
  ApiError,
  isSku,
  isSubscriptionSku,
  normalizePrice,
  type Receipt,
  SKUS,
  SUBSCRIPTION_SKUS,
  type SubscriptionStatus,
} from "@cloche/domain";
import { z } from "zod";
import {
  parseVenueId,
  type PurchaseReference,
  type StoreNotification,
  type StorePurchase,
  type StoreTransaction,
  type StoreVerifier,
} from "../../features/billing/store-verifier";
import { ServiceUnavailableError } from "../service-unavailable.error";
import { AppStoreClient, type AppStoreCredentials } from "./app-store-client";

/** The library's other environments skip signature checks. */
type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppleVerifierOptions extends AppStoreCredentials {
  appId: number;
  rootCertificate: Buffer;
  environments: { name: SignedEnvironment; apiUrl: string }[];
}

interface Connection {
  environment: string;
  client: AppStoreClient;
  decoder: SignedDataVerifier;
}

const MILLIUNITS_PER_UNIT = 1000;

const STATUS_BY_APPLE_STATUS: Record<Status, SubscriptionStatus> = {
  [Status.ACTIVE]: "active",
  [Status.BILLING_GRACE_PERIOD]: "grace",
  [Status.BILLING_RETRY]: "on_hold",
  [Status.EXPIRED]: "expired",
  [Status.REVOKED]: "expired",
};

// The library types every field as optional.
const transactionSchema = z.object({
  environment: z.enum(Environment),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.enum(SKUS),
  appAccountToken: z.string().optional(),
  quantity: z.int().default(1),
  price: z.number().optional(),
  currency: z.string().optional(),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
});
const subscriptionTransactionSchema = transactionSchema.extend({
  productId: z.enum(SUBSCRIPTION_SKUS),
  expiresDate: z.number(),
});
const statusItemSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

type AppleTransaction = z.infer<typeof transactionSchema>;

/** IDs are unique within one environment only, so ours are "<environment>/<Apple's ID>". */
function toReference({
  environment,
  transactionId,
  productId,
}: AppleTransaction): PurchaseReference {
  const type = isSubscriptionSku(productId) ? "subscription" : "credit_pack";
  return { type, id: `${environment}/${transactionId}` };
}

function toStoreTransaction(transaction: AppleTransaction): StoreTransaction {
  const { price, currency = null, quantity } = transaction;
  return {
    id: toReference(transaction).id,
    venueId: parseVenueId(transaction.appAccountToken),
    sku: transaction.productId,
    quantity,
    price: price === undefined ? null : normalizePrice(price / MILLIUNITS_PER_UNIT),
    currency,
    purchasedAt: new Date(transaction.purchaseDate),
    isRefunded: transaction.revocationDate !== undefined,
    isTest: transaction.environment === Environment.SANDBOX,
  };
}

/**
 * Every requested ID comes from a payload that Apple signed. "Transaction not found" therefore
 * means that the API lags behind the purchase, and is retried like an outage.
 */
function throwRequestError(error: unknown): never {
  if (!(error instanceof APIException)) throw new ServiceUnavailableError("The App Store", error);
  const cause = new Error(`HTTP status ${error.httpStatusCode}, errorCode ${error.apiError}`);
  throw new ServiceUnavailableError("The App Store", cause);
}

async function getSubscription(
  { environment, client, decoder }: Connection,
  transaction: AppleTransaction,
): Promise<StorePurchase> {
  const { originalTransactionId } = transaction;
  const { data: groups = [] } = await client
    .getAllSubscriptionStatuses(originalTransactionId)
    .catch(throwRequestError);
  const item = statusItemSchema.parse(
    groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId),
  );
  const renewal = await decoder.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  const latest = subscriptionTransactionSchema.parse(
    await decoder.verifyAndDecodeTransaction(item.signedTransactionInfo),
  );
  const status = STATUS_BY_APPLE_STATUS[item.status];
  const graceExpiresDate = status === "grace" ? renewal.gracePeriodExpiresDate : undefined;
  const isLatest = latest.transactionId === transaction.transactionId;
  return {
    transactions: (isLatest ? [latest] : [transaction, latest]).map(toStoreTransaction),
    subscription: {
      id: `${environment}/${originalTransactionId}`,
      replacedId: null,
      venueId: parseVenueId(latest.appAccountToken),
      sku: latest.productId,
      status,
      expiresAt: new Date(latest.revocationDate ?? graceExpiresDate ?? latest.expiresDate),
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    },
  };
}

export class AppleVerifier implements StoreVerifier {
  readonly #connections: Connection[];

  constructor(options: AppleVerifierOptions) {
    const { rootCertificate, bundleId, appId } = options;
    // Whatever is granted is read again from Apple's API, so OCSP requests would add nothing.
    const enableOnlineChecks = false;
    this.#connections = options.environments.map(({ name, apiUrl }) => ({
      environment: name,
      client: new AppStoreClient(options, name, apiUrl),
      decoder: new SignedDataVerifier([rootCertificate], enableOnlineChecks, name, bundleId, appId),
    }));
  }

  async readReceipt({ token }: Receipt): Promise<PurchaseReference> {
    const reference = await this.#readTransaction(token);
    if (!reference) throw new ApiError("invalid_receipt", "The transaction's productId is unknown");
    return reference;
  }

  async readNotification(payload: string): Promise<StoreNotification> {
    const { data } = await this.#decodePayload((decoder) =>
      decoder.verifyAndDecodeNotification(payload),
    );
    if (!data?.signedTransactionInfo) return { type: "ignored" };
    return (await this.#readTransaction(data.signedTransactionInfo)) ?? { type: "ignored" };
  }

  async getPurchase({ id }: PurchaseReference): Promise<StorePurchase> {
    const [environment, transactionId = ""] = id.split("/");
    const connection = this.#connections.find((candidate) => candidate.environment === environment);
    if (!connection) throw new Error(`App Store environment "${environment}" is not configured`);

    const { signedTransactionInfo = "" } = await connection.client
      .getTransactionInfo(transactionId)
      .catch(throwRequestError);
    const transaction = transactionSchema.parse(
      await connection.decoder.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    return isSubscriptionSku(transaction.productId)
      ? getSubscription(connection, transaction)
      : { transactions: [toStoreTransaction(transaction)] };
  }

  async #readTransaction(signedTransaction: string): Promise<PurchaseReference | undefined> {
    const payload = await this.#decodePayload((decoder) =>
      decoder.verifyAndDecodeTransaction(signedTransaction),
    );
    return isSku(payload.productId) ? toReference(transactionSchema.parse(payload)) : undefined;
  }

  /** Tries each configured environment, because an unverified payload must not select one. */
  async #decodePayload<Payload>(
    decodePayload: (decoder: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    for (const { decoder } of this.#connections) {
      try {
        return await decodePayload(decoder);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    throw new ApiError("invalid_receipt", "The App Store did not sign this payload for this app");
  }
}
