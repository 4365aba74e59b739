import { randomUUID } from "node:crypto";
import { billingApi } from "@cloche/domain";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createLogger } from "../../infrastructure/logger";
import { ServiceUnavailableError } from "../../infrastructure/service-unavailable.error";
import { setUpServer } from "../../test/set-up-server";
import { chargeGeneration } from "../jobs/ledger.service";
import { writeVenue } from "../venues/venue-scope";
import { enqueueDueChecks } from "./billing.jobs";
import { advanceClock, listHistory, redeemReceipt, waitUntilIdle } from "./test/billing-steps";

const server = await setUpServer({ services: { logger: createLogger("silent") } });
const { store } = server;
await server.startWorker({ pollingIntervalMs: 50 });
afterEach(() => vi.restoreAllMocks());

function payForProduct(venue, sku, fields = {}) {
  return store.createPurchase({ store: "apple", sku, venueId: venue.id, ...fields });
}

async function buyProduct(venue, sku) {
  const receipt = await payForProduct(venue, sku);
  await redeemReceipt(venue, receipt);
  return receipt;
}

async function createSubscriber(venueFields = {}) {
  const venue = await server.createVenue({ plan: "free", ...venueFields });
  const receipt = await buyProduct(venue, "premium_monthly");
  return { venue, receipt };
}

/** Changes a purchase in the store, which then notifies the server. */
async function sendEvent({ token }, event) {
  await store.applyEvent(token, event);
  const body = { signedPayload: token };
  await server.anonymous.callEndpoint(billingApi.receiveAppleNotification, { body });
  await waitUntilIdle(server);
}

async function runChecksAfter(dayCount) {
  advanceClock(server, dayCount);
  await enqueueDueChecks(server.services);
  await waitUntilIdle(server);
}

function spendGeneration(venue) {
  return writeVenue(server.services, venue.id, (write) => chargeGeneration(write, randomUUID()));
}

function listMailSubjects(venue, role = "owner") {
  return server.mailer.getMessages(venue.logins[role].email).map(({ subject }) => subject);
}

describe("a receipt", () => {
  test("for a subscription makes the venue Premium until its renewal date", async () => {
    server.clock.setTime("2031-03-01T12:00:00Z");
    const { venue } = await createSubscriber();
    expect(await venue.getVenue()).toMatchObject({
      plan: "premium",
      planRenewsAt: "2031-03-31T12:00:00.000Z",
    });
  });

  test("sent twenty times at once grants once", async () => {
    const venue = await server.createVenue();
    const receipt = await payForProduct(venue, "credits_5");
    await Promise.all(Array.from({ length: 20 }, () => redeemReceipt(venue, receipt)));
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("grants to the venue that it names, whoever sends it", async () => {
    const [buyer, sender] = [
      await server.createVenue({ name: "Luna" }),
      await server.createVenue(),
    ];
    const redemption = await redeemReceipt(sender, await payForProduct(buyer, "credits_5"));
    expect(redemption.venue).toEqual({ id: buyer.id, name: "Luna" });
    expect([(await buyer.getVenue()).credits, (await sender.getVenue()).credits]).toEqual([5, 0]);
  });

  test("that names a deleted venue grants nothing", async () => {
    const venue = await server.createVenue({ plan: "free" });
    const receipt = await payForProduct({ id: randomUUID() }, "premium_monthly");
    expect(await redeemReceipt(venue, receipt)).toEqual({ status: "unassigned", venue: null });
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test("that is pending grants when the store approves it, with no app open", async () => {
    const venue = await server.createVenue();
    const receipt = await payForProduct(venue, "credits_5", { isPending: true });
    expect((await redeemReceipt(venue, receipt)).status).toBe("pending");
    expect((await venue.getVenue()).credits).toBe(0);
    await sendEvent(receipt, "approve");
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("for a pack is granted to an expired venue, which cannot use it yet", async () => {
    const venue = await server.createVenue({ plan: "free" });
    await buyProduct(venue, "credits_5");
    await expect(spendGeneration(venue)).rejects.toMatchObject({ status: 402 });
    expect((await venue.getVenue()).credits).toBe(5);
  });
});

describe("a refund", () => {
  async function refundPartlySpentPack() {
    const venue = await server.createVenue({ genUsed: 6 });
    const receipt = await buyProduct(venue, "credits_5");
    await spendGeneration(venue);
    await sendEvent(receipt, "refund");
    return { venue, receipt };
  }

  test("removes only the unspent credits", async () => {
    const { venue } = await refundPartlySpentPack();
    expect((await venue.getVenue()).credits).toBe(0);
    expect(await listHistory(venue)).toMatchObject([
      { type: "purchase", kind: "refund", creditChange: -4, price: "9.99" },
      { type: "generation", kind: "charge", creditChange: -1 },
      { type: "purchase", kind: "charge", creditChange: 5, price: "9.99" },
    ]);
  });

  test("that is repeated leaves later packs alone", async () => {
    const { venue, receipt } = await refundPartlySpentPack();
    await buyProduct(venue, "credits_15");
    await sendEvent(receipt, "refund");
    expect((await venue.getVenue()).credits).toBe(15);
  });

  test("that is reversed returns what it removed", async () => {
    const { venue, receipt } = await refundPartlySpentPack();
    await sendEvent(receipt, "reverse_refund");
    expect((await venue.getVenue()).credits).toBe(4);
  });
});

describe("a subscription", () => {
  test("unpublishes at its expiry, and republishes at its renewal", async () => {
    const { venue, receipt } = await createSubscriber();
    const { menu, product } = await venue.createMenuTree({}, { published: true });
    await sendEvent(receipt, "expire");
    expect(await venue.getSnapshot(menu.id)).toMatchObject({
      menu: { published: false },
      products: [product],
    });
    await sendEvent(receipt, "renew");
    expect((await venue.getSnapshot(menu.id)).menu.published).toBe(true);
  });

  test("bought again does not reset the allowance", async () => {
    const { venue, receipt } = await createSubscriber({ genUsed: 6 });
    const { genPeriodStart } = await venue.getVenue();
    await sendEvent(receipt, "expire");
    await buyProduct(venue, "premium_yearly");
    expect(await venue.getVenue()).toMatchObject({ plan: "premium", genUsed: 6, genPeriodStart });
  });

  test("that expires leaves a venue with a second one Premium", async () => {
    const { venue, receipt } = await createSubscriber();
    await buyProduct(venue, "premium_yearly");
    await sendEvent(receipt, "expire");
    expect((await venue.getVenue()).plan).toBe("premium");
  });

  test("in its grace period stays Premium, and only the owner is warned", async () => {
    const { venue, receipt } = await createSubscriber();
    await sendEvent(receipt, "fail_payment");
    expect((await venue.getVenue()).plan).toBe("premium");
    expect(listMailSubjects(venue)).toEqual([expect.stringContaining("ends on")]);
    expect(listMailSubjects(venue, "manager")).toEqual([]);
  });

  test("that is cancelled brings one mail before its expiry and one at it", async () => {
    server.clock.setTime("2031-03-01T12:00:00Z");
    const { venue, receipt } = await createSubscriber({ name: "Luna" });
    await store.applyEvent(receipt.token, "cancel");
    for (const dayCount of [2, 22, 2, 5, 2]) await runChecksAfter(dayCount);
    expect(listMailSubjects(venue)).toEqual([
      "Premium for Luna ends on 31 March 2031",
      "Premium for Luna has ended",
    ]);
  });

  test("that renews without a notification is followed by the scheduled check", async () => {
    const { venue } = await createSubscriber();
    await runChecksAfter(31);
    expect(await listHistory(venue)).toHaveLength(2);
    expect(listMailSubjects(venue)).toEqual([]);
  });

  test("stays Premium past its expiry for as long as the store is down", async () => {
    const { venue, receipt } = await createSubscriber();
    await store.applyEvent(receipt.token, "cancel");
    const outage = vi
      .spyOn(store, "getPurchase")
      .mockRejectedValue(new ServiceUnavailableError("The store", undefined));
    await runChecksAfter(40);
    expect(outage).toHaveBeenCalledWith({ type: "subscription", id: receipt.token });
    expect((await venue.getVenue()).plan).toBe("premium");

    outage.mockRestore();
    await runChecksAfter(1);
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test("ignores a slow answer that is older than the recorded one", async () => {
    const { venue, receipt } = await createSubscriber();
    const olderAnswer = await store.getPurchase({ type: "subscription", id: receipt.token });
    const getPurchase = store.getPurchase.bind(store);
    vi.spyOn(store, "readReceipt").mockResolvedValue({ type: "subscription", id: "slow" });
    vi.spyOn(store, "getPurchase").mockImplementation(async (reference) => {
      if (reference.id !== "slow") return getPurchase(reference);
      advanceClock(server, 1);
      await sendEvent(receipt, "refund");
      return olderAnswer;
    });
    await redeemReceipt(venue, receipt);
    expect((await venue.getVenue()).plan).toBe("free");
  });
});

test("the history's pages list each entry once", async () => {
  const venue = await server.createVenue({ credits: 50 });
  await writeVenue(server.services, venue.id, async (write) => {
    for (let count = 0; count < 51; count++) await chargeGeneration(write, randomUUID());
  });
  await buyProduct(venue, "credits_5");
  const entryIds = (await listHistory(venue)).map(({ id }) => id);
  expect([entryIds.length, new Set(entryIds).size]).toEqual([52, 52]);
});

test.each([
  ["/terms", "Terms of use"],
  ["/privacy", "Privacy policy"],
])("the paywall's link %s opens a page", async (url, title) => {
  expect((await server.anonymous.sendRequest({ url })).body).toContain(`<h1>${title}</h1>`);
});
