import { productApi } from "@cloche/domain";
import type { Scene } from "../scene";
import { goOffline, openDrawerEntry, pressButtons, pressControl } from "../scene-steps";

export const scenes: Scene[] = [
  { name: "availability", preparePage: ({ page }) => openDrawerEntry(page, "Availability") },
  {
    name: "availability-offline",
    preparePage: async ({ page }) => {
      await openDrawerEntry(page, "Availability");
      await page.getByRole("switch", { name: "Pizza Margherita" }).first().waitFor();
      await goOffline(page);
      await page.getByRole("switch", { name: "Pizza Margherita" }).first().click();
    },
  },
  {
    name: "failed-mutations",
    login: "staff",
    preparePage: async ({ page }) => {
      await page.route(`**${productApi.setAvailability.path.replace(":id", "*")}`, (route) =>
        route.fulfill({
          status: 410,
          json: { code: "deleted", message: "The product is deleted" },
        }),
      );
      await pressControl(page, "Back in stock at 04:00", "switch");
      await pressControl(page, "Cheeseburger sold out", "switch");
      await pressControl(page, "Pizza Margherita sold out", "switch");
      await pressButtons(page, "Couldn't sync 2 changes");
    },
  },
];
