import {
  formatPrice,
  isSubscriptionSku,
  type Receipt,
  type Sku,
  SKUS,
  type Store,
} from "@cloche/domain";
import type { ApiClient } from "@/domain/api/api-client.interface";
import type {
  Billing,
  Entitlement,
  PurchaseResult,
  StoreProduct,
} from "@/domain/billing/billing.interface";
import type { KeyValueStorage } from "@/domain/device/key-value-storage.interface";
import {
  FAKE_STORE_CURRENCY,
  FAKE_STORE_PRICES,
  fakeStoreApi,
  type FakeStoreEvent,
} from "../../fakes/fake-store.api";

const STORAGE_KEY = "fake-store-account";

export type FakePaymentStatus = "purchased" | "pending" | "cancelled" | "refused";

interface AccountPurchase {
  receipt: Receipt;
  state: "pending" | "unfinished" | "finished";
}

/** The phone's side of the fake store. `storage` holds the purchases of one store account. */
export class FakeBilling implements Billing {
  readonly store: Store = "google";
  /** How the next payments end. */
  paymentStatus: FakePaymentStatus = "purchased";
  private readonly api: ApiClient;
  private readonly storage: KeyValueStorage;
  private readonly listeners = new Set<() => void>();

  constructor(api: ApiClient, storage: KeyValueStorage) {
    this.api = api;
    this.storage = storage;
  }

  getProducts(): Promise<StoreProduct[]> {
    return Promise.resolve(
      SKUS.map((sku) => ({
        sku,
        displayPrice: formatPrice(FAKE_STORE_PRICES[sku], FAKE_STORE_CURRENCY, "en"),
        amount: Number(FAKE_STORE_PRICES[sku]),
      })),
    );
  }

  async purchase(sku: Sku, venueId: string, replacedReceipt?: Receipt): Promise<PurchaseResult> {
    const status = this.paymentStatus;
    if (status === "cancelled" || status === "refused") return { status };
    const body = {
      store: this.store,
      sku,
      venueId,
      isPending: status === "pending",
      replacedToken: replacedReceipt?.token,
    };
    const { data: receipt } = await this.api.sendRequest(fakeStoreApi.createPurchase, { body });
    await this.savePurchase({ receipt, state: status === "pending" ? "pending" : "unfinished" });
    return status === "pending" ? { status } : { status, receipt };
  }

  restore(): Promise<Entitlement> {
    return this.entitlement();
  }

  async entitlement(): Promise<Entitlement> {
    const receipt = await this.findSubscription();
    if (!receipt) return { plan: "free" };
    const params = { id: receipt.token };
    const { data } = await this.api.sendRequest(fakeStoreApi.getPurchase, { params });
    return data.isEntitled ? { plan: "premium", receipt } : { plan: "free" };
  }

  async getUnfinishedPurchases(): Promise<Receipt[]> {
    const purchases = await this.listPurchases();
    return purchases.filter(({ state }) => state === "unfinished").map(({ receipt }) => receipt);
  }

  finishPurchase(receipt: Receipt): Promise<void> {
    return this.savePurchase({ receipt, state: "finished" });
  }

  addPurchaseListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Acts as a user who turns renewal off there. */
  openSubscriptionSettings(): Promise<void> {
    return this.changeSubscription("cancel");
  }

  /** Changes the account's latest subscription, and resolves when the server has followed. */
  async changeSubscription(event: FakeStoreEvent): Promise<void> {
    const receipt = await this.findSubscription();
    if (!receipt) throw new Error("The fake store account has no subscription");
    await this.sendEvent(receipt, event);
  }

  async approvePendingPurchases(): Promise<void> {
    for (const { receipt, state } of await this.listPurchases()) {
      if (state !== "pending") continue;
      await this.sendEvent(receipt, "approve");
      await this.savePurchase({ receipt, state: "unfinished" });
    }
    for (const listener of this.listeners) listener();
  }

  /** Returns the account's purchases, newest first. */
  async listPurchases(): Promise<AccountPurchase[]> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? "[]") as AccountPurchase[];
  }

  protected async findSubscription(): Promise<Receipt | undefined> {
    const purchases = await this.listPurchases();
    return purchases.find(({ receipt }) => isSubscriptionSku(receipt.sku))?.receipt;
  }

  private async sendEvent({ token }: Receipt, event: FakeStoreEvent): Promise<void> {
    await this.api.sendRequest(fakeStoreApi.sendEvent, { params: { id: token }, body: { event } });
  }

  private async savePurchase(purchase: AccountPurchase): Promise<void> {
    const purchases = await this.listPurchases();
    const index = purchases.findIndex(({ receipt }) => receipt.token === purchase.receipt.token);
    if (index === -1) purchases.unshift(purchase);
    else purchases[index] = purchase;
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }
}
