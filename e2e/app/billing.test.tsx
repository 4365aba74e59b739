import { billingApi, venueApi } from "@cloche/domain";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buyProduct, changeSubscriptionPeriod, restorePurchases } from "@/application/billing";
import { saveProduct } from "@/application/products";
import { selectCurrentVenue, selectSessionStatus } from "@/application/session";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { fakeStoreApi } from "../../dev/fakes/fake-store.api";
import { createErrorResponse, dropResponse, interceptMatching } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import { openDrawerEntry, pressControls } from "./test/screen-steps";
import { startDevice } from "./test/test-device";
import { controlApi, createTestVenue, getServerUrl } from "./test/test-venue";

const RECEIPT_REQUEST = "POST /billing/receipts";

let venue, app;

async function openProfile(venueOptions = {}, role = "owner") {
  venue = await createTestVenue(venueOptions);
  app = await launchApp(venue.logins[role]);
  await openDrawerEntry("Profile");
}

async function openPaywall(role = "owner") {
  venue = await createTestVenue({ plan: "free" });
  await venue.createMenuTree();
  app = await launchApp(venue.logins[role]);
  await pressControls("New item");
  await screen.findByText("Add more items with Premium");
}

async function startOwnerDevice(venueOptions?) {
  venue = await createTestVenue(venueOptions);
  return startDevice(venue.logins.owner);
}

describe("the paywall", () => {
  test("sells the chosen period, and then opens the form that it blocked", async () => {
    await openPaywall();
    await pressControls(/^Premium, monthly/, "Subscribe for €19.99 a month");
    expect(await screen.findByText("Save and add another")).toBeOnTheScreen();
    expect(await app.billing.listPurchases()).toMatchObject([
      { receipt: { sku: "premium_monthly" }, state: "finished" },
    ]);
  });

  test("explains a pending payment, and closes when it clears", async () => {
    await openPaywall();
    app.billing.paymentStatus = "pending";
    await pressControls(/^Subscribe for/);
    await screen.findByText(/waiting for approval/);
    await app.billing.approvePendingPurchases();
    expect(await screen.findByText("Premium is active")).toBeOnTheScreen();
  });

  test("links to the server's terms and privacy policy", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openPaywall();
    await pressControls("Terms of use", "Privacy policy");
    expect(openUrl.mock.calls).toEqual([
      [`${getServerUrl()}/terms`],
      [`${getServerUrl()}/privacy`],
    ]);
  });

  test("needs a connection", async () => {
    await openPaywall();
    app.goOffline();
    await screen.findByText("Buying needs a connection.");
    expect(screen.getByLabelText(/^Subscribe/)).toBeDisabled();
  });

  test("sends a manager to the owner", async () => {
    await openPaywall("manager");
    expect(screen.getByText(/Ask an owner/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Subscribe/)).toBeNull();
  });
});

describe("a purchase", () => {
  test.each(["cancelled", "refused"])("that is %s leaves the plan unchanged", async (status) => {
    const device = await startOwnerDevice({ plan: "free" });
    device.billing.paymentStatus = status;
    expect(await device.dispatch(buyProduct("premium_yearly"))).toEqual({ status });
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test("is granted at the next start if the app is killed after the payment", async () => {
    const device = await startOwnerDevice();
    device.network.intercept(interceptMatching(RECEIPT_REQUEST, () => createErrorResponse(503)));
    expect(await device.dispatch(buyProduct("credits_5"))).toEqual({ status: "unconfirmed" });
    await device.kill();
    device.network.intercept();

    await device.start();
    await device.waitUntil((state) => selectCurrentVenue(state).credits > 0);
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("is granted once if the server's answer is lost", async () => {
    const device = await startOwnerDevice();
    device.network.intercept(interceptMatching(RECEIPT_REQUEST, dropResponse, 1));
    await device.dispatch(buyProduct("credits_5"));
    await device.dispatch(restorePurchases());
    expect(await device.billing.getUnfinishedPurchases()).toEqual([]);
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("is granted although another receipt keeps failing", async () => {
    const device = await startOwnerDevice();
    device.foreground.setValue(false);
    await device.billing.purchase("credits_5", venue.id);
    await device.billing.purchase("credits_5", venue.id);
    device.network.intercept(interceptMatching(RECEIPT_REQUEST, () => createErrorResponse(503), 1));
    await expect(device.dispatch(restorePurchases())).rejects.toMatchObject({ status: 503 });
    expect((await venue.getVenue()).credits).toBe(5);
  });

  test("of a second subscription is not charged while the first is on hold", async () => {
    const device = await startOwnerDevice({ plan: "free" });
    await device.dispatch(buyProduct("premium_monthly"));
    await device.billing.changeSubscription("hold");
    expect(await device.dispatch(buyProduct("premium_yearly"))).toEqual({ status: "on_hold" });
    expect(await device.billing.listPurchases()).toHaveLength(1);
  });

  test("of credits is not charged once Premium has expired", async () => {
    const device = await startOwnerDevice();
    await venue.owner.callEndpoint(controlApi.updatePlan, {
      params: venue,
      body: { plan: "free" },
    });
    expect(await device.dispatch(buyProduct("credits_5"))).toEqual({ status: "premium_required" });
    expect(await device.billing.listPurchases()).toEqual([]);
  });
});

describe("a store account that pays for one venue", () => {
  const OTHER_VENUE = { status: "other_venue", venueName: "Luna" };

  async function switchToSecondVenue() {
    const device = await startOwnerDevice({ plan: "free", name: "Luna" });
    await device.dispatch(buyProduct("premium_monthly"));
    venue = await createTestVenue({ plan: "free" });
    await device.signIn(venue.logins.owner);
    return device;
  }

  test("is not charged for a second one", async () => {
    const device = await switchToSecondVenue();
    expect(await device.dispatch(buyProduct("premium_yearly"))).toEqual(OTHER_VENUE);
    expect(await device.billing.listPurchases()).toHaveLength(1);
  });

  test("cannot move its subscription to a second one by changing the period", async () => {
    const device = await switchToSecondVenue();
    const result = await device.dispatch(changeSubscriptionPeriod("premium_yearly"));
    expect(result).toEqual({ status: "not_subscriber" });
  });

  test("is told its name on Restore", async () => {
    const device = await switchToSecondVenue();
    expect(await device.dispatch(restorePurchases())).toEqual(OTHER_VENUE);
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test("can subscribe for a second one after the first expires", async () => {
    const device = await switchToSecondVenue();
    await device.billing.changeSubscription("expire");
    expect(await device.dispatch(buyProduct("premium_yearly"))).toEqual({ status: "granted" });
  });
});

test.each([
  ["cancel", { status: "other_venue", venueName: null }],
  ["expire", { status: "granted" }],
])("after %s of a deleted venue's subscription, a new one gives %j", async (event, expected) => {
  const device = await startOwnerDevice({ plan: "free" });
  await device.dispatch(buyProduct("premium_monthly"));
  await device.signIn((await createTestVenue({ plan: "free" })).logins.owner);
  await venue.owner.callEndpoint(venueApi.deleteVenue);
  await device.billing.changeSubscription(event);
  expect(await device.dispatch(buyProduct("premium_yearly"))).toEqual(expected);
});

describe("Profile", () => {
  test("replaces a monthly subscription with a yearly one", async () => {
    await openProfile({ plan: "free" });
    await app.dispatch(buyProduct("premium_monthly"));
    await pressControls("Switch to yearly");
    await screen.findByText("Switch to monthly");
    await app.billing.changeSubscription("expire");
    expect((await venue.getVenue()).plan).toBe("free");
  });

  test("lists a credit pack after its purchase", async () => {
    await openProfile();
    await pressControls("Buy credits", /^15 credits/, "Buy 15 credits for €24.99");
    expect(await screen.findByText(/€24.99\s\+15 credits/)).toBeOnTheScreen();
  });

  test("loads the history's second page", async () => {
    venue = await createTestVenue();
    app = await launchApp(venue.logins.owner);
    for (const sku of ["credits_40", ...Array(50).fill("credits_5")]) {
      const order = { store: "google", sku, venueId: venue.id };
      const receipt = await venue.owner.callEndpoint(fakeStoreApi.createPurchase, { body: order });
      await venue.owner.callEndpoint(billingApi.redeemReceipt, { body: receipt });
    }
    await openDrawerEntry("Profile");
    await pressControls("Show more", "Show older");
    expect(await screen.findByText("40 credits")).toBeOnTheScreen();
  });

  test("shows staff the balance, and nothing to buy", async () => {
    await openProfile({ genUsed: 2 }, "staff");
    expect(await screen.findByText("4 of 6")).toBeOnTheScreen();
    expect(screen.queryByText("Buy credits")).toBeNull();
  });

  test("asks before signing out with an unsent change", async () => {
    venue = await createTestVenue();
    const { product } = await venue.createMenuTree();
    app = await launchApp(venue.logins.manager);
    app.goOffline();
    await app.dispatch(saveProduct(product.id, { price: "12.00" }));

    await openDrawerEntry("Profile");
    await pressControls("Sign out");
    expect((await findAlert()).title).toBe("Sign out with 1 unsent change?");
    await pressAlertButton("Sign out");
    await app.waitUntil((state) => selectSessionStatus(state) === "signedOut");
  });
});
