import { randomUUID } from "node:crypto";
import { CREDITS_BY_SKU, DAY_MS, GENERATIONS_PER_PERIOD, jobApi } from "@cloche/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CAPTURE_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { runModelJob } from "../jobs/model.jobs";
import { advanceClock, listHistory, redeemReceipt } from "./test/billing-steps";

const PERIOD_MS = 30 * DAY_MS;

const server = await setUpServer({
  services: { modelGenerator: { generateModel: async () => ({ error: "no_dish_found" }) } },
});

/** One venue's purchases and jobs. A job that has not failed counts as spent. */
class BillingScenario {
  readonly startMs = server.clock.now().getTime();
  readonly packs = [];
  readonly jobs = [];
  isPremium = true;
  venue;
  subscription;
  product;
  photoUrl;

  async setUp(genUsed) {
    this.venue = await server.createVenue({ plan: "free" });
    this.subscription = await this.buyProduct("premium_yearly");
    this.product = (await this.venue.createMenuTree()).product;
    this.photoUrl = (await this.venue.owner.uploadImage(CAPTURE_PHOTO)).url;
    await this.submitJobs(genUsed);
  }

  getPeriodIndex() {
    return Math.floor((server.clock.now().getTime() - this.startMs) / PERIOD_MS);
  }

  async buyProduct(sku) {
    const order = { store: "apple", sku, venueId: this.venue.id };
    const receipt = await server.store.createPurchase(order);
    await redeemReceipt(this.venue, receipt);
    return receipt;
  }

  async buyPack() {
    this.packs.push(await this.buyProduct("credits_5"));
  }

  async changePack(index, event) {
    const pack = this.packs[index % this.packs.length];
    if (pack) await redeemReceipt(this.venue, await server.store.applyEvent(pack.token, event));
  }

  async changeSubscription(event) {
    await redeemReceipt(this.venue, await server.store.applyEvent(this.subscription.token, event));
    this.isPremium = event === "renew";
  }

  async submitJob() {
    // A product holds three models, and only Premium can add products.
    const { id: productId } = this.isPremium
      ? await this.venue.createProduct(this.product.categoryId)
      : this.product;
    const photoUrls = Array(3).fill(this.photoUrl);
    const { status, body } = await this.venue.owner.requestEndpoint(jobApi.createJob, {
      body: { id: randomUUID(), productId, photoUrls },
    });
    expect(this.isPremium ? [200, 402] : [402]).toContain(status);
    if (status === 200) this.jobs.push({ ...body, periodIndex: this.getPeriodIndex() });
  }

  submitJobs(count) {
    return Promise.all(Array.from({ length: count }, () => this.submitJob()));
  }

  async failJob(index) {
    const job = this.jobs.at(-1 - (index % this.jobs.length));
    if (!job) return;
    await runModelJob(server.services, { venueId: this.venue.id, jobId: job.id });
    job.hasFailed = true;
  }

  advanceDays(dayCount) {
    advanceClock(server, dayCount);
  }

  async assertBalance() {
    const { plan, credits, genUsed, genPeriodStart } = await this.venue.getVenue();
    const history = await listHistory(this.venue);
    const periodIndex = this.getPeriodIndex();
    const spentJobs = this.jobs.filter(({ hasFailed }) => !hasFailed);
    const spentCredits = spentJobs.filter(({ source }) => source === "credit").length;
    const spentAllowance = spentJobs.filter(
      (job) => job.source === "allowance" && job.periodIndex === periodIndex,
    ).length;

    expect(plan).toBe(this.isPremium ? "premium" : "free");
    expect(credits).toBe(history.reduce((sum, { creditChange }) => sum + creditChange, 0));
    expect(credits).toBeGreaterThanOrEqual(0);
    expect(credits + spentCredits).toBeLessThanOrEqual(
      this.packs.length * CREDITS_BY_SKU.credits_5,
    );
    expect(genUsed).toBe(spentAllowance);
    expect(genUsed).toBeLessThanOrEqual(GENERATIONS_PER_PERIOD);
    expect(Date.parse(genPeriodStart)).toBe(this.startMs + periodIndex * PERIOD_MS);
  }
}

/** Generates the name of a `BillingScenario` method, followed by its arguments. */
function createOperation(weight, methodName, ...argumentArbitraries) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...argumentArbitraries) };
}

const operationArbitrary = fc.oneof(
  createOperation(2, "buyPack"),
  createOperation(2, "changePack", fc.nat(3), fc.constantFrom("refund", "reverse_refund")),
  createOperation(1, "changeSubscription", fc.constant("expire")),
  createOperation(2, "changeSubscription", fc.constant("renew")),
  createOperation(4, "submitJobs", fc.integer({ min: 1, max: 4 })),
  createOperation(3, "failJob", fc.nat(5)),
  createOperation(1, "advanceDays", fc.constantFrom(15, 30)),
);

test("the balance equals its history and is never negative", { timeout: 180_000 }, async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      server.clock.setTime("2031-01-01T00:00:00Z");
      const scenario = new BillingScenario();
      await scenario.setUp(GENERATIONS_PER_PERIOD - 1);
      for (const [methodName, ...values] of operations) {
        await scenario[methodName](...values);
        await scenario.assertBalance();
      }
    }),
    { seed: 6, numRuns: 6, endOnFailure: true },
  );
});
