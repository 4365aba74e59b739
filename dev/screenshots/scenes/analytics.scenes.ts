import { analyticsApi } from "@cloche/domain";
import type { Page } from "playwright-core";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { goOffline, openDrawerEntry, pressControl, waitForText } from "../scene-steps";

async function openReport(page: Page, preset = "7 days"): Promise<void> {
  await openDrawerEntry(page, "Analytics");
  await pressControl(page, preset, "radio");
  await waitForText(page, "Menu views");
}

function createSectionScene(name: string, heading: string): Scene {
  return {
    name,
    async preparePage({ page }) {
      await openReport(page, "30 days");
      await page.getByRole("heading", { name: heading }).evaluate((element) => {
        element.scrollIntoView();
      });
    },
  };
}

export const scenes: Scene[] = [
  { name: "analytics", preparePage: ({ page }) => openReport(page) },
  {
    name: "analytics-today",
    // The demo venue has no views before it opens.
    async createSession(serverUrl) {
      const venue = await createTestVenue(serverUrl);
      const { menu } = await venue.createMenuTree({}, { published: true });
      const view = { type: "view", venueId: venue.id, menuId: menu.id, lang: "en" } as const;
      await venue.owner.callEndpoint(analyticsApi.sendEvents, {
        body: { events: [view, view, view] },
      });
      return venue.logins.owner.token;
    },
    preparePage: ({ page }) => openReport(page, "Today"),
  },
  {
    name: "analytics-offline",
    async preparePage({ page }) {
      await goOffline(page);
      await openDrawerEntry(page, "Analytics");
      await waitForText(page, "Couldn't load analytics");
    },
  },
  createSectionScene("analytics-dishes", "Top dishes"),
  createSectionScene("analytics-hours", "Peak hours"),
  {
    name: "analytics-calendar",
    async preparePage({ page }) {
      await openReport(page);
      await pressControl(page, / – /);
    },
  },
  {
    name: "analytics-empty",
    login: "free",
    async preparePage({ page }) {
      await openDrawerEntry(page, "Analytics");
      await waitForText(page, "No views in this period");
    },
  },
];
