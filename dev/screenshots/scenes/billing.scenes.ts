import { billingApi } from "@cloche/domain";
import type { Page } from "playwright-core";
import { fakeStoreApi, type FakeStoreEvent } from "../../fakes/fake-store.api";
import { createTestVenue } from "../../testing/start-test-server";
import type { TestVenue } from "../../testing/test-venue";
import type { Scene } from "../scene";
import { openDrawerEntry, pressButtons, waitForText } from "../scene-steps";

async function createFreeVenue(serverUrl: string): Promise<TestVenue> {
  const venue = await createTestVenue(serverUrl, { name: "Café Almendra", plan: "free" });
  await venue.createMenuTree();
  return venue;
}

async function signInAfterEvent(serverUrl: string, event: FakeStoreEvent): Promise<string> {
  const { id: venueId, owner, logins } = await createFreeVenue(serverUrl);
  const receipt = await owner.callEndpoint(fakeStoreApi.createPurchase, {
    body: { store: "google", sku: "premium_monthly", venueId },
  });
  await owner.callEndpoint(billingApi.redeemReceipt, { body: receipt });
  await owner.callEndpoint(fakeStoreApi.sendEvent, {
    params: { id: receipt.token },
    body: { event },
  });
  return logins.owner.token;
}

async function openProfile({ page }: { page: Page }, ...buttonNames: string[]): Promise<void> {
  await openDrawerEntry(page, "Profile");
  await waitForText(page, "3D models left");
  await page.getByText("Loading…").waitFor({ state: "detached" });
  await pressButtons(page, ...buttonNames);
}

export const scenes: Scene[] = [
  {
    name: "paywall",
    createSession: async (serverUrl) => (await createFreeVenue(serverUrl)).logins.owner.token,
    preparePage: ({ page }) => pressButtons(page, "New item"),
  },
  {
    name: "paywall-manager",
    createSession: async (serverUrl) => (await createFreeVenue(serverUrl)).logins.manager.token,
    preparePage: ({ page }) => pressButtons(page, "New item"),
  },
  { name: "paywall-credits", preparePage: (context) => openProfile(context, "Buy credits") },
  { name: "paywall-terms", path: "/terms" },
  { name: "profile", preparePage: openProfile },
  { name: "profile-history", preparePage: (context) => openProfile(context, "Show more") },
  { name: "profile-staff", login: "staff", preparePage: openProfile },
  {
    name: "profile-grace",
    createSession: (serverUrl) => signInAfterEvent(serverUrl, "fail_payment"),
    preparePage: openProfile,
  },
  {
    name: "profile-expired",
    createSession: (serverUrl) => signInAfterEvent(serverUrl, "expire"),
    preparePage: openProfile,
  },
];
