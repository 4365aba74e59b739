import type { Page } from "playwright-core";
import type { Scene } from "../scene";
import { openDrawerEntry, pressControl, waitForText } from "../scene-steps";

async function openReport(page: Page, preset = "7 days"): Promise<void> {
  await openDrawerEntry(page, "Analytics");
  await pressControl(page, preset, "radio");
  await waitForText(page, "Menu views");
}

function createSectionScene(name: string, heading: string): Scene {
  return {
    name,
    async prepare({ page }) {
      await openReport(page, "30 days");
      await page.getByRole("heading", { name: heading }).evaluate((element) => {
        element.scrollIntoView();
      });
    },
  };
}

export const scenes: Scene[] = [
  { name: "analytics", prepare: ({ page }) => openReport(page) },
  createSectionScene("analytics-dishes", "Top dishes"),
  createSectionScene("analytics-hours", "Peak hours"),
  {
    name: "analytics-calendar",
    async prepare({ page }) {
      await openReport(page);
      await pressControl(page, / – /);
    },
  },
  {
    name: "analytics-empty",
    login: "free",
    async prepare({ page }) {
      await openDrawerEntry(page, "Analytics");
      await waitForText(page, "No views in this period");
    },
  },
];
