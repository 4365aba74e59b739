import { billingApi, DAY_MS } from "@cloche/domain";
import { fastify } from "fastify";
import jsonwebtoken from "jsonwebtoken";
import { afterAll, afterEach, expect, test } from "vitest";
import {
  listHistory,
  redeemReceipt,
  waitUntilIdle,
} from "../../features/billing/test/billing-steps";
import { setUpServer } from "../../test/set-up-server";
import { createLogger } from "../logger";
import { AppleVerifier } from "./apple-verifier";
import { createTestAuthority, generatePemKeyPair } from "./test/test-authority";

const APP = { bundleId: "app.cloche.test", appAppleId: 1234, environment: "Production" };

const { rootCertificate, signPayload } = createTestAuthority();
const apiKey = generatePemKeyPair();

/** What the loopback App Store knows. A subscription's latest transaction holds its `status`. */
const transactions = [];
let outageStatus;
afterEach(() => (outageStatus = undefined));

const appStore = fastify({ forceCloseConnections: true });
appStore.addHook("onRequest", async ({ headers }, reply) => {
  jsonwebtoken.verify(headers.authorization.replace("Bearer ", ""), apiKey.publicKey);
  if (outageStatus) return reply.status(outageStatus).send();
});
appStore.get("/:environment/inApps/v1/transactions/:id", ({ params }, reply) => {
  const transaction = transactions.find(
    (item) => item.transactionId === params.id && item.environment === params.environment,
  );
  if (!transaction) return reply.status(404).send({ errorCode: 4040010 });
  return reply.send({ signedTransactionInfo: signPayload(transaction) });
});
appStore.get("/:environment/inApps/v1/subscriptions/:id", async ({ params }) => {
  const latest = transactions.findLast((item) => item.originalTransactionId === params.id);
  const { status = 1, autoRenewStatus = 1, gracePeriodExpiresDate, environment } = latest;
  const item = {
    status,
    originalTransactionId: params.id,
    signedTransactionInfo: signPayload(latest),
    signedRenewalInfo: signPayload({ autoRenewStatus, gracePeriodExpiresDate, environment }),
  };
  return { data: [{ lastTransactions: [item] }] };
});
const appStoreUrl = await appStore.listen({ host: "127.0.0.1", port: 0 });
afterAll(() => appStore.close());

const apple = new AppleVerifier({
  bundleId: APP.bundleId,
  appId: APP.appAppleId,
  issuerId: "issuer",
  keyId: "key",
  privateKey: apiKey.privateKey,
  rootCertificate,
  environments: ["Production", "Sandbox"].map((name) => ({
    name,
    apiUrl: `${appStoreUrl}/${name}`,
  })),
});
const server = await setUpServer({
  services: { storeVerifiers: { apple }, logger: createLogger("silent") },
});
await server.startWorker({ pollingIntervalMs: 50 });

function addTransaction(venue, productId, fields = {}) {
  const transactionId = String(2_000_000 + transactions.length);
  const transaction = {
    ...APP,
    transactionId,
    originalTransactionId: transactionId,
    productId,
    appAccountToken: venue.id.toUpperCase(),
    price: 9990,
    currency: "EUR",
    purchaseDate: Date.now(),
    expiresDate: Date.now() + 30 * DAY_MS,
    ...fields,
  };
  transactions.push(transaction);
  return transaction;
}

function toReceipt(transaction, token = signPayload(transaction)) {
  return { store: "apple", sku: transaction.productId, token };
}

async function buyProduct(productId, fields?) {
  const venue = await server.createVenue({ plan: "free" });
  const transaction = addTransaction(venue, productId, fields);
  const receipt = toReceipt(transaction);
  await redeemReceipt(venue, receipt);
  return { venue, transaction, receipt };
}

function createNotification(notificationType, transaction?) {
  const signedTransactionInfo = transaction && signPayload(transaction);
  return { notificationType, data: { ...APP, signedTransactionInfo } };
}

async function sendNotification(signedPayload) {
  const { status } = await server.anonymous.requestEndpoint(billingApi.receiveAppleNotification, {
    body: { signedPayload },
  });
  await waitUntilIdle(server);
  return status;
}

test("a pack is granted with the price that Apple signed", async () => {
  const { venue } = await buyProduct("credits_5");
  expect(await listHistory(venue)).toMatchObject([
    { sku: "credits_5", creditChange: 5, price: "9.99", currency: "EUR" },
  ]);
});

test("a sandbox purchase, as App Review makes, is verified in the sandbox", async () => {
  const { venue } = await buyProduct("premium_monthly", { environment: "Sandbox" });
  expect((await venue.getVenue()).plan).toBe("premium");
});

test("sandbox packs grant a venue at most 120 credits", async () => {
  const { venue } = await buyProduct("credits_40", { environment: "Sandbox", quantity: 2 });
  const transaction = addTransaction(venue, "credits_40", { environment: "Sandbox", quantity: 2 });
  await redeemReceipt(venue, toReceipt(transaction));
  expect((await venue.getVenue()).credits).toBe(120);
});

test("a paid pack is granted in full after the sandbox limit", async () => {
  const { venue } = await buyProduct("credits_40", { environment: "Sandbox", quantity: 3 });
  await redeemReceipt(venue, toReceipt(addTransaction(venue, "credits_5")));
  expect((await venue.getVenue()).credits).toBe(125);
});

test("an expired sandbox subscription leaves a paid one with the same ID active", async () => {
  const { venue, transaction } = await buyProduct("premium_monthly");
  const fields = { ...transaction, environment: "Sandbox", status: 2 };
  await redeemReceipt(venue, toReceipt(addTransaction(venue, "premium_monthly", fields)));
  expect((await venue.getVenue()).plan).toBe("premium");
});

test("a signed receipt that Apple's API does not know yet gets 503, so the app retries", async () => {
  const venue = await server.createVenue();
  const body = toReceipt({ ...addTransaction(venue, "credits_5"), transactionId: "1" });
  expect((await venue.owner.requestEndpoint(billingApi.redeemReceipt, { body })).status).toBe(503);
  expect((await venue.getVenue()).credits).toBe(0);
});

test.each([
  ["signed under another root", (payload) => createTestAuthority().signPayload(payload)],
  ["signed with another key", (payload) => signPayload(payload, generatePemKeyPair().privateKey)],
  ["unsigned", (payload) => jsonwebtoken.sign(payload, "", { algorithm: "none" })],
  ["from Xcode's environment", (payload) => signPayload({ ...payload, environment: "Xcode" })],
  ["of another app", (payload) => signPayload({ ...payload, bundleId: "com.example.other" })],
  ["that is no JWS", () => "receipt"],
])("a receipt %s is refused", async (_, forgeToken) => {
  const venue = await server.createVenue();
  const transaction = addTransaction(venue, "credits_5");
  const body = toReceipt(transaction, forgeToken(transaction));
  expect((await venue.owner.requestEndpoint(billingApi.redeemReceipt, { body })).body.code).toBe(
    "invalid_receipt",
  );
  expect((await venue.getVenue()).credits).toBe(0);
});

test("a replayed receipt grants nothing more, whatever product it claims", async () => {
  const { venue, receipt } = await buyProduct("credits_5");
  await redeemReceipt(venue, { ...receipt, sku: "credits_40" });
  expect((await venue.getVenue()).credits).toBe(5);
});

test("a receipt from before a refund does not bring the credits back", async () => {
  const { venue, transaction, receipt } = await buyProduct("credits_5");
  transaction.revocationDate = Date.now();
  await sendNotification(signPayload(createNotification("REFUND", transaction)));
  expect((await venue.getVenue()).credits).toBe(0);
  expect((await redeemReceipt(venue, receipt)).status).toBe("inactive");
  expect((await venue.getVenue()).credits).toBe(0);
});

test("a replayed REFUND notification does not undo the refund's reversal", async () => {
  const { venue, transaction } = await buyProduct("credits_5");
  transaction.revocationDate = Date.now();
  const refund = signPayload(createNotification("REFUND", transaction));
  await sendNotification(refund);
  delete transaction.revocationDate;
  await sendNotification(signPayload(createNotification("REFUND_REVERSED", transaction)));
  await sendNotification(refund);
  expect((await venue.getVenue()).credits).toBe(5);
});

test.each([
  ["DID_CHANGE_RENEWAL_STATUS", "premium", { autoRenewStatus: 0 }],
  ["DID_FAIL_TO_RENEW", "premium", { status: 4, gracePeriodExpiresDate: Date.now() + DAY_MS }],
  ["GRACE_PERIOD_EXPIRED", "free", { status: 3 }],
  ["EXPIRED", "free", { status: 2 }],
  ["REVOKE", "free", { status: 5, revocationDate: Date.now() }],
])("after %s the plan is %s, with no renewal date", async (type, plan, changes) => {
  const { venue, transaction } = await buyProduct("premium_monthly");
  await sendNotification(
    signPayload(createNotification(type, Object.assign(transaction, changes))),
  );
  expect(await venue.getVenue()).toMatchObject({ plan, planRenewsAt: null });
});

test("a renewal adds its charge to the history", async () => {
  const { venue, transaction } = await buyProduct("premium_monthly");
  const { originalTransactionId } = transaction;
  const renewal = addTransaction(venue, "premium_monthly", { originalTransactionId });
  await sendNotification(signPayload(createNotification("DID_RENEW", renewal)));
  expect(await listHistory(venue)).toHaveLength(2);
});

test("a subscription that now names a second venue stops paying for the first", async () => {
  const { venue: firstVenue, transaction, receipt } = await buyProduct("premium_monthly");
  const secondVenue = await server.createVenue({ plan: "free" });
  const { originalTransactionId } = transaction;
  addTransaction(secondVenue, "premium_yearly", { originalTransactionId });
  await redeemReceipt(firstVenue, receipt);
  expect((await firstVenue.getVenue()).plan).toBe("free");
  expect((await secondVenue.getVenue()).plan).toBe("premium");
});

test("a forged notification is refused", async () => {
  const forgery = signPayload(createNotification("TEST"), generatePemKeyPair().privateKey);
  expect(await sendNotification(forgery)).toBe(422);
});

test("a notification without a transaction is accepted", async () => {
  expect(await sendNotification(signPayload(createNotification("TEST")))).toBe(204);
});

test.each([401, 429, 500])("Apple's status %i gives 503, and leaves the plan", async (status) => {
  const { venue, receipt } = await buyProduct("premium_monthly");
  outageStatus = status;
  expect(
    (await venue.owner.requestEndpoint(billingApi.redeemReceipt, { body: receipt })).status,
  ).toBe(503);
  expect((await venue.getVenue()).plan).toBe("premium");
});
