import type { Page } from "playwright-core";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { fillField, goOffline, pressButtons, pressControl } from "../scene-steps";

/** A draft as an import leaves it, on two tables. */
async function signInToDraftVenue(serverUrl: string): Promise<string> {
  const venue = await createTestVenue(serverUrl, { name: "Trattoria del Ponte Vecchio e Figli" });
  await venue.createMenu({ name: "Drinks", published: true });
  const { menu, category } = await venue.createMenuTree({ discountPct: 20 }, { ageGate: true });
  for (const [name, fields] of [
    [
      "Hand-cut tagliatelle with slow-cooked wild boar, juniper and aged pecorino",
      { price: "1240.00" },
    ],
    ["Whole sea bream", { price: "0", flagged: true }],
    ["Lunch special", { schedule: { days: [1, 2, 3, 4, 5], from: "11:00", to: "15:00" } }],
    ["White truffle ravioli", { hidden: true, soldOut: true }],
  ] satisfies [string, object][]) {
    await venue.createProduct(category.id, { names: { en: name }, ...fields });
  }
  await Promise.all([venue.createTable(menu.id, "1"), venue.createTable(menu.id, "2")]);
  return venue.logins.owner.token;
}

async function selectFavourites(page: Page): Promise<void> {
  await pressButtons(page, "All day", "Select");
  await pressControl(page, "All of House favourites", "checkbox");
}

export const scenes: Scene[] = [
  { name: "menu-actions", preparePage: ({ page }) => pressButtons(page, "Actions for All day") },
  {
    name: "menu-settings",
    preparePage: ({ page }) => pressButtons(page, "Actions for All day", "Menu settings"),
  },
  {
    name: "menu-languages",
    preparePage: ({ page }) =>
      pressButtons(page, "Actions for All day", "Menu settings", "Languages"),
  },
  { name: "menu-order", preparePage: ({ page }) => pressButtons(page, "Reorder") },
  {
    name: "menu-publish",
    createSession: signInToDraftVenue,
    preparePage: ({ page }) => pressButtons(page, "Dinner", "Publish"),
  },
  {
    name: "menu-delete",
    createSession: signInToDraftVenue,
    preparePage: ({ page }) => pressButtons(page, "Actions for Dinner", "Delete"),
  },
  { name: "menu-editor", preparePage: ({ page }) => pressButtons(page, "All day") },
  {
    name: "menu-editor-draft-offline",
    createSession: signInToDraftVenue,
    preparePage: async ({ page }) => {
      await pressButtons(page, "Dinner");
      await goOffline(page);
    },
  },
  {
    name: "menu-editor-empty",
    createSession: signInToDraftVenue,
    preparePage: ({ page }) => pressButtons(page, "Drinks"),
  },
  {
    name: "menu-editor-item-actions",
    preparePage: ({ page }) => pressButtons(page, "All day", "Actions for Cheeseburger"),
  },
  { name: "menu-editor-selection", preparePage: ({ page }) => selectFavourites(page) },
  {
    name: "menu-editor-prices",
    preparePage: async ({ page }) => {
      await selectFavourites(page);
      await pressButtons(page, "Edit selected", "Change prices by a percentage");
      await fillField(page, "Percentage", "7,5");
    },
  },
  {
    name: "category-form",
    preparePage: ({ page }) =>
      pressButtons(page, "All day", "Actions for Starters", "Rename or schedule"),
  },
];
