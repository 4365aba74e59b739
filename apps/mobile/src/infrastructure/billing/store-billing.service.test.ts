import * as iap from "expo-iap";
import { Platform } from "react-native";
import { StoreBilling } from "./store-billing.service";

jest.mock("expo-application", () => ({ applicationId: "app.cloche.owner" }));
jest.mock("expo-iap", () => ({
  ErrorCode: jest.requireActual("expo-iap").ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
}));

const VENUE_ID = "7b0f4c52-5d0e-4f4e-9c53-0a4a3c1d2e6f";
const TRIAL_PHASE = { formattedPrice: "Free", priceAmountMicros: "0" };
const PAID_PHASE = { formattedPrice: "19,99 €", priceAmountMicros: "19990000" };
const PLAY_SUBSCRIPTION = {
  id: "premium_monthly",
  displayPrice: "Free",
  subscriptionOffers: [
    {
      offerTokenAndroid: "trial",
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, PAID_PHASE] },
    },
    { offerTokenAndroid: "base", pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
  ],
};

jest.replaceProperty(Platform, "OS", "android");
iap.fetchProducts.mockResolvedValue([PLAY_SUBSCRIPTION]);
const billing = new StoreBilling();

function createPurchase(productId, fields = {}) {
  return { productId, purchaseToken: `${productId}-token`, purchaseState: "purchased", ...fields };
}

/** Makes the next `requestPurchase` answer through the listener that `addListener` registered. */
function answerThroughListener(addListener, event) {
  iap.requestPurchase.mockImplementationOnce(async () => addListener.mock.lastCall[0](event));
}

test("a subscription's price is its base plan's", async () => {
  expect(await billing.getProducts()).toEqual([
    { sku: "premium_monthly", displayPrice: "19,99 €", amount: 19.99 },
  ]);
});

test("a purchase names the venue to both stores", async () => {
  answerThroughListener(iap.purchaseUpdatedListener, createPurchase("premium_monthly"));
  expect((await billing.purchase("premium_monthly", VENUE_ID)).status).toBe("purchased");
  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: VENUE_ID },
    google: { obfuscatedAccountId: VENUE_ID, subscriptionOffers: [{ offerToken: "base" }] },
  });
});

test("a change of period names the subscription that it replaces", async () => {
  answerThroughListener(iap.purchaseUpdatedListener, createPurchase("premium_monthly"));
  const replacedReceipt = { store: "google", sku: "premium_yearly", token: "yearly-token" };
  await billing.purchase("premium_monthly", VENUE_ID, replacedReceipt);
  expect(iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    purchaseToken: "yearly-token",
    subscriptionProductReplacementParams: { oldProductId: "premium_yearly" },
  });
});

test("the entitlement is the latest subscription, whether or not it is paid up", async () => {
  iap.getAvailablePurchases.mockResolvedValueOnce([
    createPurchase("premium_monthly", { transactionDate: 1 }),
    createPurchase("premium_yearly", { transactionDate: 2 }),
    createPurchase("credits_5", { transactionDate: 3 }),
  ]);
  expect((await billing.entitlement()).receipt.sku).toBe("premium_yearly");
  expect(iap.getAvailablePurchases).toHaveBeenLastCalledWith({
    includeSuspendedAndroid: true,
    onlyIncludeActiveItemsIOS: false,
  });
});

test("a pending purchase has no receipt", async () => {
  const purchase = createPurchase("credits_5", { purchaseState: "pending" });
  answerThroughListener(iap.purchaseUpdatedListener, purchase);
  expect(await billing.purchase("credits_5", VENUE_ID)).toEqual({ status: "pending" });
});

test.each([
  ["user-cancelled", "cancelled"],
  ["deferred-payment", "pending"],
  ["billing-unavailable", "refused"],
  ["already-owned", "already_owned"],
])("the error %s gives the status %s", async (code, status) => {
  answerThroughListener(iap.purchaseErrorListener, { code });
  expect(await billing.purchase("credits_5", VENUE_ID)).toEqual({ status });
});

test("a network error rejects as store_unavailable", async () => {
  iap.requestPurchase.mockRejectedValueOnce({ code: "network-error" });
  await expect(billing.purchase("credits_5", VENUE_ID)).rejects.toMatchObject({
    code: "store_unavailable",
  });
});

test("unfinished packs are consumed, and unacknowledged subscriptions are not", async () => {
  const pack = createPurchase("credits_5", { isAcknowledgedAndroid: true });
  const subscription = createPurchase("premium_yearly");
  const acknowledged = createPurchase("premium_monthly", { isAcknowledgedAndroid: true });
  iap.getAvailablePurchases.mockResolvedValueOnce([pack, subscription, acknowledged]);

  for (const receipt of await billing.getUnfinishedPurchases())
    await billing.finishPurchase(receipt);

  expect(iap.finishTransaction.mock.calls.flat()).toEqual([
    { purchase: pack, isConsumable: true },
    { purchase: subscription, isConsumable: false },
  ]);
});

test("on iOS, the unfinished purchases are StoreKit's pending transactions", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  iap.getPendingTransactionsIOS.mockResolvedValueOnce([createPurchase("credits_5")]);
  expect(await new StoreBilling().getUnfinishedPurchases()).toEqual([
    { store: "apple", sku: "credits_5", token: "credits_5-token" },
  ]);
});
