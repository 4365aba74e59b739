import { randomUUID } from "node:crypto";
import {
  ApiError,
  DAY_MS,
  isPremiumStatus,
  isSubscriptionSku,
  type Receipt,
  type SubscriptionStatus,
} from "@cloche/domain";
import type {
  Clock,
  Database,
  PurchaseReference,
  StorePurchase,
  StoreVerifier,
} from "@cloche/server";
import {
  FAKE_STORE_CURRENCY,
  FAKE_STORE_PRICES,
  type FakeOrder,
  type FakeStoreEvent,
} from "./fake-store.api";

const GRACE_PERIOD_MS = 16 * DAY_MS;

interface FakePayment {
  transactionId: string;
  purchasedAtMs: number;
  expiresAtMs: number;
  status: SubscriptionStatus;
  willRenew: boolean;
  isRefunded: boolean;
}

type FakePurchase = FakeOrder & FakePayment;

function createPayment({ sku }: FakeOrder, nowMs: number): FakePayment {
  return {
    transactionId: randomUUID(),
    purchasedAtMs: nowMs,
    expiresAtMs: nowMs + (sku === "premium_yearly" ? 365 : 30) * DAY_MS,
    status: "active",
    willRenew: true,
    isRefunded: false,
  };
}

function getChanges(event: FakeStoreEvent, order: FakeOrder, nowMs: number): Partial<FakePurchase> {
  switch (event) {
    case "approve":
      return { isPending: false };
    case "renew":
      return createPayment(order, nowMs);
    case "cancel":
      return { willRenew: false };
    case "fail_payment":
      return { status: "grace", expiresAtMs: nowMs + GRACE_PERIOD_MS };
    case "hold":
      return { status: "on_hold", expiresAtMs: nowMs };
    case "expire":
      return { status: "expired", willRenew: false, expiresAtMs: nowMs };
    case "refund":
      return { status: "expired", isRefunded: true };
    case "reverse_refund":
      return { status: "active", isRefunded: false };
  }
}

function toStorePurchase(token: string, purchase: FakePurchase): StorePurchase {
  if (purchase.isPending) return { transactions: [], isPending: true };
  const { venueId, sku, status, willRenew, isRefunded, replacedToken = null } = purchase;
  const transaction = {
    id: purchase.transactionId,
    venueId,
    sku,
    quantity: 1,
    price: FAKE_STORE_PRICES[sku],
    currency: FAKE_STORE_CURRENCY,
    purchasedAt: new Date(purchase.purchasedAtMs),
    isRefunded,
  };
  const expiresAt = new Date(purchase.expiresAtMs);
  return {
    transactions: [transaction],
    subscription: isSubscriptionSku(sku)
      ? { id: token, replacedId: replacedToken, venueId, sku, status, expiresAt, willRenew }
      : undefined,
  };
}

/**
 * Stands in for both stores and their verifiers. Its purchases are in a table of its own, because
 * the server and the worker are separate processes. A notification's payload is a purchase's token.
 */
export class FakeStore implements StoreVerifier {
  readonly #pool: Database["$client"];
  readonly #clock: Clock;
  #tableCreation: Promise<unknown> | undefined;

  constructor(database: Database, clock: Clock) {
    this.#pool = database.$client;
    this.#clock = clock;
  }

  async createPurchase(order: FakeOrder, purchasedAt = this.#clock.now()): Promise<Receipt> {
    const token = randomUUID();
    await this.#savePurchase(token, { ...order, ...createPayment(order, purchasedAt.getTime()) });
    if (order.replacedToken && !order.isPending)
      await this.applyEvent(order.replacedToken, "expire");
    return { store: order.store, sku: order.sku, token };
  }

  /** Changes a purchase without telling the server. */
  async applyEvent(token: string, event: FakeStoreEvent): Promise<Receipt> {
    const purchase = await this.#readPurchase(token);
    const changes = getChanges(event, purchase, this.#clock.now().getTime());
    await this.#savePurchase(token, { ...purchase, ...changes });
    return { store: purchase.store, sku: purchase.sku, token };
  }

  async isEntitled(token: string): Promise<boolean> {
    const purchase = await this.#findPurchase(token);
    return purchase !== undefined && !purchase.isPending && purchase.status !== "expired";
  }

  readReceipt({ token }: Receipt): Promise<PurchaseReference> {
    return this.readNotification(token);
  }

  async readNotification(token: string): Promise<PurchaseReference> {
    const { sku } = await this.#readPurchase(token);
    return { type: isSubscriptionSku(sku) ? "subscription" : "credit_pack", id: token };
  }

  /** A subscription whose period has ended first renews or expires. */
  async getPurchase({ id: token }: PurchaseReference): Promise<StorePurchase> {
    const { sku, status, willRenew, expiresAtMs } = await this.#readPurchase(token);
    const hasPeriodEnded = isPremiumStatus(status) && expiresAtMs <= this.#clock.now().getTime();
    if (isSubscriptionSku(sku) && hasPeriodEnded) {
      await this.applyEvent(token, status === "active" && willRenew ? "renew" : "expire");
    }
    return toStorePurchase(token, await this.#readPurchase(token));
  }

  #createTable(): Promise<unknown> {
    return (this.#tableCreation ??= this.#pool.query(
      "create table if not exists fake_store_purchases (token text primary key, purchase jsonb)",
    ));
  }

  async #findPurchase(token: string): Promise<FakePurchase | undefined> {
    await this.#createTable();
    const { rows } = await this.#pool.query<{ purchase: FakePurchase }>(
      "select purchase from fake_store_purchases where token = $1",
      [token],
    );
    return rows[0]?.purchase;
  }

  async #readPurchase(token: string): Promise<FakePurchase> {
    const purchase = await this.#findPurchase(token);
    if (!purchase) throw new ApiError("invalid_receipt", "The fake store has no such purchase");
    return purchase;
  }

  async #savePurchase(token: string, purchase: FakePurchase): Promise<void> {
    await this.#createTable();
    await this.#pool.query(
      "insert into fake_store_purchases values ($1, $2) on conflict (token) do update set purchase = $2",
      [token, purchase],
    );
  }
}
