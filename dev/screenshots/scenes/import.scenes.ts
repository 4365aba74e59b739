import { readFile } from "node:fs/promises";
import { importApi } from "@cloche/domain";
import type { Page } from "playwright-core";
import type { ApiClient } from "../../testing/api-client";
import { type SiteResource, startLoopbackSite } from "../../testing/loopback-site";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { fillField, openDrawerEntry, pressButtons, waitForText } from "../scene-steps";

const MENU_PAGE = `<html lang="en"><title>Menu</title>
  <nav><a href="/wine-list.pdf">Wine list</a></nav>
  <h2>Mains</h2>
  <div><img src="/margherita.jpg"><h3>Margherita</h3><p>San Marzano tomatoes, fior di latte and basil</p><b>£11.50</b></div>
  <div><h3>Risotto</h3><p>With wild mushrooms and aged Parmesan</p><b>£14</b></div>
  <div><img src="/cheeseburger.jpg"><h3>Cheeseburger</h3><p>Dry-aged beef, cheddar and pickles</p><b>Single £13 / Double £16.50</b></div>
  <div><h3>Catch of the day</h3><p>Ask your waiter</p></div>`;

const LARGE_MENU_CATEGORIES = [
  "Small plates to share while you decide",
  "Salads",
  "Fresh pasta",
  "From the charcoal grill and the wood oven",
  "Risotto",
  "Sandwiches",
  "Pies",
  "Curries",
  "Soups",
  "Children",
];
const LARGE_MENU_PRODUCTS = [
  "Slow-cooked wild boar with juniper, roasted chestnuts and aged pecorino",
  "Rindfleischroulade mit Preiselbeerrotkohl",
  "Crab",
  "Smoked aubergine and pomegranate",
  "Chicken, leek and tarragon",
  "Wild mushrooms",
  "Tiger prawns with chilli and lime",
  "Pumpkin and sage",
  "Lamb shoulder",
  "Spinach and ricotta",
  "Duck confit",
  "Catch of the day",
];

/** Returns 120 products with long names. The last price of each category is unparseable. */
function createLargeMenuCsv(): string {
  const rows = LARGE_MENU_CATEGORIES.flatMap((category, categoryIndex) =>
    LARGE_MENU_PRODUCTS.map((name, index) => {
      const price = name === LARGE_MENU_PRODUCTS.at(-1) ? "tbc" : `${6 + categoryIndex + index},50`;
      return `${category};${name};${category}, with seasonal vegetables and our own bread;${price}`;
    }),
  );
  return ["Category;Name;Description;Price", ...rows].join("\n");
}

const resources: Record<string, SiteResource> = {
  "/": '<h1>Welcome</h1><a href="/dinner-menu">Dinner</a><a href="/wine-list.pdf">Wine list</a>',
  "/large.csv": createLargeMenuCsv(),
};
const site = await startLoopbackSite(resources);

/** Returns `MENU_PAGE` with its photos uploaded to the test server. */
async function createMenuPage(client: ApiClient): Promise<string> {
  let html = MENU_PAGE;
  for (const dishName of ["margherita", "cheeseburger"]) {
    const photo = await readFile(
      new URL(`../../sample-dishes/${dishName}/oblique.jpg`, import.meta.url),
    );
    html = html.replace(`/${dishName}.jpg`, (await client.uploadImage(photo)).thumbUrl);
  }
  return html;
}

/** Creates a venue with a small menu, and serves an edited export of it at `csvPath`. */
async function signInToVenueWithMenu(serverUrl: string, csvPath?: string): Promise<string> {
  const venue = await createTestVenue(serverUrl, { name: "Café Almendra" });
  const { menu, category } = await venue.createMenuTree({}, { languages: ["en", "de"] });
  await venue.createProduct(category.id, {
    names: { en: "Tomato soup", de: "Suppe" },
    price: "6.50",
  });
  await venue.createProduct(category.id, { names: { en: "Sea bream" }, price: "21.00" });
  await venue.createProduct(category.id, { names: { en: "Green salad" }, price: "5.00" });
  if (csvPath) {
    const { csv } = await venue.owner.callEndpoint(importApi.exportCsv, {
      params: { id: menu.id },
    });
    resources[csvPath] = csv
      .replace("10.00", "12.50")
      .replace("6.50", "7")
      .replace("Suppe", "Tomatensuppe")
      .replace("21.00", "tbc");
  }
  resources["/dinner-menu"] ??= await createMenuPage(venue.owner);
  return venue.logins.owner.token;
}

function openImport(page: Page): Promise<void> {
  return pressButtons(page, "Actions for Dinner", "Import items");
}

async function readLink(page: Page, path: string, expectedText: string): Promise<void> {
  await openImport(page);
  await fillField(page, "Link to your menu", site.url + path);
  await pressButtons(page, "Read menu");
  await waitForText(page, expectedText);
}

async function importLargeMenu(page: Page): Promise<void> {
  await readLink(page, "/large.csv", "Written in");
  await pressButtons(page, "Import 120 items");
  await waitForText(page, "Imported 120 items");
  await page.getByText("Imported 120 items").waitFor({ state: "detached" });
}

const createSession = signInToVenueWithMenu;

export const scenes: Scene[] = [
  { name: "import", createSession, preparePage: ({ page }) => openImport(page) },
  {
    name: "import-no-menu",
    createSession,
    preparePage: ({ page }) => readLink(page, "/", "No menu found"),
  },
  {
    name: "import-review",
    createSession,
    preparePage: ({ page }) => readLink(page, "/dinner-menu", "Written in"),
  },
  {
    name: "import-review-end",
    createSession,
    preparePage: async ({ page }) => {
      await readLink(page, "/dinner-menu", "Ask your waiter");
      await page.getByRole("button", { name: "Wine list" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "import-review-csv",
    createSession: (serverUrl) => signInToVenueWithMenu(serverUrl, "/edited.csv"),
    preparePage: ({ page }) => readLink(page, "/edited.csv", "Written in"),
  },
  {
    name: "import-review-doubtful",
    createSession,
    preparePage: async ({ page }) => {
      await page.route("**/import", async (route) => {
        const draftJson = await (await route.fetch()).text();
        const body = draftJson.replace('"flagged":true', '$&,"unparsedPrice":"16.50"');
        await route.fulfill({ body, contentType: "application/json" });
      });
      await readLink(page, "/dinner-menu", "Ask your waiter");
      await page.getByText("Accept").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "import-interrupted",
    createSession,
    preparePage: async ({ page }) => {
      await readLink(page, "/dinner-menu", "Written in");
      await page.route("**/import/confirm", (route) => route.abort());
      await pressButtons(page, "Import 3 items");
      await waitForText(page, "The import was interrupted");
    },
  },
  {
    name: "import-large-review",
    createSession,
    preparePage: ({ page }) => readLink(page, "/large.csv", "Written in"),
  },
  {
    name: "import-large-editor",
    createSession,
    preparePage: async ({ page }) => {
      await importLargeMenu(page);
      await fillField(page, "Search this menu", "boar");
    },
  },
  {
    name: "import-large-publish",
    createSession,
    preparePage: async ({ page }) => {
      await importLargeMenu(page);
      await pressButtons(page, "Publish");
    },
  },
  {
    name: "import-large-availability",
    createSession,
    preparePage: async ({ page }) => {
      await importLargeMenu(page);
      await page.getByLabel("Back", { exact: true }).last().click();
      await openDrawerEntry(page, "Availability");
      await fillField(page, "Search all menus", "boar");
    },
  },
];
