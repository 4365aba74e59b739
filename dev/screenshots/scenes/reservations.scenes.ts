import { addDays, getLocalDate } from "@cloche/domain";
import type { Page } from "playwright-core";
import { requestReservation } from "../../testing/request-reservation";
import { createTestVenue } from "../../testing/start-test-server";
import type { TestVenue } from "../../testing/test-venue";
import type { Scene } from "../scene";
import { goOffline, openDrawerEntry, pressControl, waitForText } from "../scene-steps";

const GUEST = { name: "Lena Hoffmann", contact: "+49 30 23125 401" };

async function openList(page: Page, tab: string): Promise<void> {
  await openDrawerEntry(page, "Reservations");
  await pressControl(page, tab, "tab");
  await waitForText(page, /covers? booked/);
}

/** `preparePage` gets a venue of its own, with a published menu. */
function createVenueScene(
  name: string,
  preparePage: (page: Page, venue: TestVenue) => Promise<void>,
): Scene {
  let venue: TestVenue;
  return {
    name,
    async createSession(serverUrl) {
      venue = await createTestVenue(serverUrl);
      await venue.createMenuTree({}, { published: true });
      return venue.logins.staff.token;
    },
    preparePage: ({ page }) => preparePage(page, venue),
  };
}

async function fillGuestForm(page: Page, values: Record<string, string>): Promise<void> {
  await page.locator('[data-open-sheet="reservation"]').first().click();
  const date = addDays(getLocalDate(new Date(), "UTC"), 2);
  for (const [field, value] of Object.entries({ date, ...values })) {
    await page.locator(`#reservation-${field}`).fill(value);
  }
}

export const scenes: Scene[] = [
  ...["New", "Accepted", "Declined", "Past"].map((tab): Scene => ({
    name: `reservations-${tab.toLowerCase()}`,
    preparePage: ({ page }) => openList(page, tab),
  })),
  {
    name: "reservations-offline",
    async preparePage({ page }) {
      await openList(page, "New");
      await goOffline(page);
    },
  },
  {
    name: "reservations-message",
    async preparePage({ page }) {
      await openList(page, "New");
      await pressControl(page, `Decline ${GUEST.name}`);
    },
  },
  createVenueScene("reservations-empty", async (page) => {
    await openDrawerEntry(page, "Reservations");
    await waitForText(page, "No requests to answer");
  }),
  createVenueScene("reservations-banner", async (page, venue) => {
    await waitForText(page, "Dinner");
    await requestReservation(venue, GUEST);
    await waitForText(page, "New request from");
  }),
  createVenueScene("reservations-not-told", async (page, venue) => {
    await requestReservation(venue, GUEST);
    await openList(page, "New");
    await pressControl(page, `Accept ${GUEST.name}`);
    await waitForText(page, "has not been told");
  }),
  {
    name: "guest-reservation-form",
    path: "/m/demo",
    preparePage: ({ page }) => fillGuestForm(page, {}),
  },
  ...["en", "ar"].map((language): Scene => ({
    name: `guest-reservation-errors-${language}`,
    path: `/m/demo?lang=${language}`,
    async preparePage({ page }) {
      await fillGuestForm(page, {
        name: GUEST.name,
        contact: "lena@",
        time: "08:00",
        partySize: "40",
      });
      await page.locator("#reservation-submit").click();
    },
  })),
  {
    name: "guest-reservation-status",
    path: "/m/demo",
    async preparePage({ page, serverUrl }) {
      const venue = await createTestVenue(serverUrl, { name: "Osteria Verde" });
      await venue.createMenuTree({}, { published: true });
      await page.goto(await requestReservation(venue, GUEST));
    },
  },
];
