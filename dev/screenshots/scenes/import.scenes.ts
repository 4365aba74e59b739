import { readFile } from "node:fs/promises";
import { importApi } from "@cloche/domain";
import type { Page } from "playwright-core";
import type { ApiClient } from "../../testing/api-client";
import { type SiteResource, startLoopbackSite } from "../../testing/loopback-site";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { fillField, pressButtons, waitForText } from "../scene-steps";

const MENU_PAGE = `<html lang="en"><title>Menu</title>
  <nav><a href="/wine-list.pdf">Wine list</a></nav>
  <h2>Mains</h2>
  <div><img src="/margherita.jpg"><h3>Margherita</h3><p>San Marzano tomatoes, fior di latte and basil</p><b>£11.50</b></div>
  <div><h3>Risotto</h3><p>With wild mushrooms and aged Parmesan</p><b>£14</b></div>
  <div><img src="/cheeseburger.jpg"><h3>Cheeseburger</h3><p>Dry-aged beef, cheddar and pickles</p><b>Single £13 / Double £16.50</b></div>
  <div><h3>Catch of the day</h3><p>Ask your waiter</p></div>`;

const resources: Record<string, SiteResource> = {
  "/": '<h1>Welcome</h1><a href="/dinner-menu">Dinner</a><a href="/wine-list.pdf">Wine list</a>',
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

const login = signInToVenueWithMenu;

export const scenes: Scene[] = [
  { name: "import", login, prepare: ({ page }) => openImport(page) },
  { name: "import-no-menu", login, prepare: ({ page }) => readLink(page, "/", "No menu found") },
  {
    name: "import-review",
    login,
    prepare: ({ page }) => readLink(page, "/dinner-menu", "Written in"),
  },
  {
    name: "import-review-end",
    login,
    prepare: async ({ page }) => {
      await readLink(page, "/dinner-menu", "Ask your waiter");
      await page.getByRole("button", { name: "Wine list" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "import-review-csv",
    login: (serverUrl) => signInToVenueWithMenu(serverUrl, "/edited.csv"),
    prepare: ({ page }) => readLink(page, "/edited.csv", "Written in"),
  },
];
