import { randomUUID } from "node:crypto";
import { billingApi, DAY_MS } from "@cloche/domain";
import { auth } from "@googleapis/androidpublisher";
import { fastify } from "fastify";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import {
  listHistory,
  redeemReceipt,
  waitUntilIdle,
} from "../../features/billing/test/billing-steps";
import { setUpServer } from "../../test/set-up-server";
import { createLogger } from "../logger";
import { GoogleVerifier } from "./google-verifier";
import { createStoreVerifiers } from "./store-verifiers";

const PACKAGE_NAME = "app.cloche.test";
const API_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const SECRET = "notification-secret";
const ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";

/** What the loopback Google Play knows. */
const resourcesByToken = new Map();
const voidedPurchases = [];
let outageStatus;
afterEach(() => (outageStatus = undefined));

const play = fastify({ forceCloseConnections: true });
play.addHook("onRequest", async ({ headers }, reply) => {
  if (headers.authorization !== "Bearer access-token") return reply.status(401).send();
  if (outageStatus) return reply.status(outageStatus).send();
});
play.get(`${API_PATH}/:collection/tokens/:token`, ({ params }, reply) => {
  const resource = resourcesByToken.get(params.token);
  return resource?.collection === params.collection
    ? reply.send(resource)
    : reply.status(400).send();
});
play.post(`${API_PATH}/:collection/:sku/tokens/:method`, ({ params }, reply) => {
  const token = params.method.replace(/:acknowledge$/, "");
  resourcesByToken.get(token).acknowledgementState = ACKNOWLEDGED;
  return reply.status(204).send();
});
// One purchase on each page.
play.get(`${API_PATH}/voidedpurchases`, async ({ query }) => {
  const purchases = voidedPurchases.filter((item) => query.type === "1" || !item.isSubscription);
  const index = Number(query.token ?? 0);
  const nextPageToken = index + 1 < purchases.length ? String(index + 1) : undefined;
  return { voidedPurchases: purchases.slice(index, index + 1), tokenPagination: { nextPageToken } };
});
const apiUrl = await play.listen({ host: "127.0.0.1", port: 0 });
afterAll(() => play.close());

// With a fixed access token and nothing to refresh it with, the client calls `apiUrl` only.
const authClient = new auth.OAuth2({ credentials: { access_token: "access-token" } });
const google = new GoogleVerifier({
  packageName: PACKAGE_NAME,
  apiUrl,
  authClient,
  notificationSecret: SECRET,
});
const server = await setUpServer({
  services: { storeVerifiers: { google }, logger: createLogger("silent") },
});
await server.startWorker({ pollingIntervalMs: 50 });

function addResource(sku, fields) {
  const receipt = { store: "google", sku, token: randomUUID() };
  const resource = { acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING", ...fields };
  resourcesByToken.set(receipt.token, resource);
  return { receipt, resource };
}

function addPack(venue, purchaseState = "PURCHASED") {
  return addResource("credits_5", {
    collection: "productsv2",
    orderId: `GPA.${randomUUID()}`,
    obfuscatedExternalAccountId: venue.id,
    purchaseStateContext: { purchaseState },
    productLineItem: [{ productId: "credits_5", productOfferDetails: { quantity: 1 } }],
  });
}

function addSubscription(venue, fields = {}) {
  const recurringPrice = { currencyCode: "EUR", units: "19", nanos: 990_000_000 };
  const item = {
    productId: "premium_monthly",
    expiryTime: new Date(Date.now() + 30 * DAY_MS),
    latestSuccessfulOrderId: `GPA.${randomUUID()}`,
    autoRenewingPlan: { autoRenewEnabled: true, recurringPrice },
  };
  const purchase = addResource("premium_monthly", {
    collection: "subscriptionsv2",
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    externalAccountIdentifiers: { obfuscatedExternalAccountId: venue.id },
    lineItems: [item],
    ...fields,
  });
  return { ...purchase, item };
}

async function createSubscriber() {
  const venue = await server.createVenue({ plan: "free" });
  const subscription = addSubscription(venue);
  await redeemReceipt(venue, subscription.receipt);
  return { venue, ...subscription };
}

async function sendNotification(field, { token }, secret = SECRET) {
  const data = btoa(
    JSON.stringify({ packageName: PACKAGE_NAME, [field]: { purchaseToken: token } }),
  );
  const { status } = await server.anonymous.requestEndpoint(billingApi.receiveGoogleNotification, {
    query: { secret },
    body: { message: { data } },
  });
  await waitUntilIdle(server);
  return status;
}

describe("a pack", () => {
  test("is granted once as Google describes it, whatever the receipt claims", async () => {
    const venue = await server.createVenue();
    const { receipt } = addPack(venue);
    await redeemReceipt(venue, { ...receipt, sku: "credits_40" });
    await redeemReceipt(venue, receipt);
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("of a licence tester grants at most 120 credits", async () => {
    const venue = await server.createVenue();
    const { receipt, resource } = addPack(venue);
    resource.testPurchaseContext = { fopType: "TEST" };
    resource.productLineItem[0].productOfferDetails.quantity = 30;
    await redeemReceipt(venue, receipt);
    expect((await venue.getVenue()).credits).toBe(120);
  });

  test("with a forged token is refused", async () => {
    const venue = await server.createVenue();
    const body = { store: "google", sku: "credits_5", token: "forged" };
    const response = await venue.owner.requestEndpoint(billingApi.redeemReceipt, { body });
    expect(response.body.code).toBe("invalid_receipt");
  });

  test.each(["PENDING", "CANCELLED"])("that is %s is not granted", async (purchaseState) => {
    const venue = await server.createVenue();
    await redeemReceipt(venue, addPack(venue, purchaseState).receipt);
    expect((await venue.getVenue()).credits).toBe(0);
  });

  test("is granted and acknowledged on its notification alone", async () => {
    const venue = await server.createVenue();
    const { receipt, resource } = addPack(venue);
    await sendNotification("oneTimeProductNotification", receipt);
    expect((await venue.getVenue()).credits).toBe(5);
    expect(resource.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test("for a deleted venue stays unacknowledged, so that Google refunds it", async () => {
    const { receipt, resource } = addPack({ id: randomUUID() });
    await redeemReceipt(await server.createVenue(), receipt);
    expect(resource.acknowledgementState).not.toBe(ACKNOWLEDGED);
  });
});

describe("a subscription", () => {
  test("is recorded with its price, and acknowledged", async () => {
    const { venue, resource } = await createSubscriber();
    expect(await listHistory(venue)).toMatchObject([{ price: "19.99", currency: "EUR" }]);
    expect(resource.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test.each([
    ["CANCELED", 5, "premium"],
    ["CANCELED", -1, "free"],
    ["IN_GRACE_PERIOD", 5, "premium"],
    ["ON_HOLD", -1, "free"],
    ["PAUSED", -1, "free"],
    ["EXPIRED", -1, "free"],
  ])("that is %s with %i days left gives the plan %s", async (state, dayCount, plan) => {
    const { venue, receipt, resource, item } = await createSubscriber();
    resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    item.expiryTime = new Date(Date.now() + dayCount * DAY_MS);
    if (state === "CANCELED") delete item.autoRenewingPlan.autoRenewEnabled;
    await sendNotification("subscriptionNotification", receipt);
    expect(await venue.getVenue()).toMatchObject({ plan, planRenewsAt: null });
  });

  test("that names no venue takes the venue of its linkedPurchaseToken", async () => {
    const { venue, receipt } = await createSubscriber();
    const fields = { linkedPurchaseToken: receipt.token, externalAccountIdentifiers: undefined };
    expect(await redeemReceipt(venue, addSubscription(venue, fields).receipt)).toMatchObject({
      status: "granted",
      venue: { id: venue.id },
    });
  });

  test.each([
    [0, "premium"],
    [4, "free"],
  ])(
    "whose replacement is still unknown after %i days gives the plan %s",
    async (dayCount, plan) => {
      const { venue, receipt, resource, item } = await createSubscriber();
      resource.subscriptionState = "SUBSCRIPTION_STATE_EXPIRED";
      resource.canceledStateContext = { replacementCancellation: {} };
      item.expiryTime = new Date(Date.now() - dayCount * DAY_MS);
      await sendNotification("subscriptionNotification", receipt);
      expect((await venue.getVenue()).plan).toBe(plan);
    },
  );

  test("that was replaced grants nothing when its token is replayed", async () => {
    const { venue, receipt } = await createSubscriber();
    const secondVenue = await server.createVenue({ plan: "free" });
    const replacement = addSubscription(secondVenue, { linkedPurchaseToken: receipt.token });
    await redeemReceipt(secondVenue, replacement.receipt);
    await redeemReceipt(venue, receipt);
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test.each([403, 429, 500])("keeps its plan when Google answers %i", async (status) => {
    const { venue, receipt } = await createSubscriber();
    outageStatus = status;
    expect(
      (await venue.owner.requestEndpoint(billingApi.redeemReceipt, { body: receipt })).status,
    ).toBe(503);
    expect((await venue.getVenue()).plan).toBe("premium");
  });
});

test("voided purchases on every page are refunded, and stay so when replayed", async () => {
  const { venue, item } = await createSubscriber();
  const { receipt, resource } = addPack(venue);
  await redeemReceipt(venue, receipt);
  voidedPurchases.push({ orderId: item.latestSuccessfulOrderId, isSubscription: true }, resource);
  await sendNotification("voidedPurchaseNotification", receipt);
  await redeemReceipt(venue, receipt);

  const history = await listHistory(venue);
  expect(history.map(({ kind }) => kind)).toEqual(["refund", "refund", "charge", "charge"]);
  expect((await venue.getVenue()).credits).toBe(0);
});

test("a notification with a wrong secret is refused", async () => {
  expect(await sendNotification("subscriptionNotification", { token: "a" }, "guess")).toBe(403);
});

describe("configuration", () => {
  test("without a store's variables leaves that store off", () => {
    expect(createStoreVerifiers({})).toEqual({});
  });

  test("with some of a store's variables names the missing and unusable ones", () => {
    expect(() => createStoreVerifiers({ GOOGLE_PLAY_KEY_PATH: import.meta.filename })).toThrow(
      /PACKAGE_NAME is not set; GOOGLE_PLAY_KEY_PATH: must be the path of/,
    );
  });
});
