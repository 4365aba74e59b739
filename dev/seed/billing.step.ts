import { DAY_MS, type Receipt, type Sku } from "@cloche/domain";
import { redeemReceipt, type Services } from "@cloche/server";
import { FakeStore } from "../fakes/fake-store";

/** Gives the demo venue a yearly subscription, a refunded credit pack, and one that it kept. */
export async function seedBilling(services: Services, venueId: string): Promise<void> {
  const store = new FakeStore(services.database, services.clock);

  async function buyProduct(sku: Sku, ageDays: number): Promise<Receipt> {
    const purchasedAt = new Date(services.clock.now().getTime() - ageDays * DAY_MS);
    const receipt = await store.createPurchase({ store: "google", sku, venueId }, purchasedAt);
    await redeemReceipt(services, receipt);
    return receipt;
  }

  await buyProduct("premium_yearly", 45);
  const { token } = await buyProduct("credits_15", 2);
  await redeemReceipt(services, await store.applyEvent(token, "refund"));
  await buyProduct("credits_5", 0);
}
