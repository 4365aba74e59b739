import {
  DESIGN_LAYOUTS,
  DESIGN_STYLES,
  type DesignSettings,
  menuApi,
  type MenuSnapshot,
  sessionApi,
  type Venue,
} from "@cloche/domain";
import { GUEST_STYLES, renderGuestPage } from "@cloche/guest-menu";
import { ASSET_URLS } from "@cloche/server";
import type { Page } from "playwright-core";
import { TEST_EMAILS, TEST_PASSWORD } from "../../test-logins";
import { ApiClient } from "../../testing/api-client";
import type { Scene, SceneContext } from "../scene";

const DEMO_PATH = "/m/demo";

/** Tall enough for the masthead and the first products. */
const DESIGN_VIEWPORT_HEIGHT = 1700;

interface DemoMenu {
  venue: Venue;
  snapshot: MenuSnapshot;
}

let demoMenu: Promise<DemoMenu> | undefined;

async function readDemoMenu(serverUrl: string): Promise<DemoMenu> {
  const body = { email: TEST_EMAILS.owner, password: TEST_PASSWORD };
  const { token } = await new ApiClient(serverUrl).callEndpoint(sessionApi.signInWithPassword, {
    body,
  });
  const [venue] = (
    await new ApiClient(serverUrl, { token }).callEndpoint(sessionApi.getCurrentUser)
  ).venues;
  const client = new ApiClient(serverUrl, { token, venueId: venue?.id });
  const [menu] = (await client.callEndpoint(menuApi.listMenus)).menus;
  if (!venue || !menu) throw new Error("The demo venue has no menu");
  return {
    venue,
    snapshot: await client.callEndpoint(menuApi.getMenu, { params: { id: menu.id } }),
  };
}

/** Renders the demo menu in another design, without changing the demo venue. */
async function showDesign(
  { page, serverUrl }: SceneContext,
  { style, layout }: Pick<DesignSettings, "style" | "layout">,
): Promise<void> {
  const { venue, snapshot } = await (demoMenu ??= readDemoMenu(serverUrl));
  const { palette, font } = GUEST_STYLES[style];
  const design = { ...snapshot.design, style, layout, palette, font };
  const html = renderGuestPage({
    venue,
    snapshot: { ...snapshot, design },
    language: "en",
    now: new Date(),
    assets: ASSET_URLS,
  });
  await page.route(serverUrl + DEMO_PATH, (route) =>
    route.fulfill({ contentType: "text/html", body: html }),
  );
  await page.setViewportSize({
    width: page.viewportSize()?.width ?? 0,
    height: DESIGN_VIEWPORT_HEIGHT,
  });
  await page.reload();
}

async function addToShortlist(page: Page, name: string): Promise<void> {
  await page.getByRole("link", { name, exact: true }).click();
  await page.locator("#shortlist-toggle").click();
  await page.goBack();
}

const designScenes: Scene[] = DESIGN_STYLES.flatMap((style) =>
  DESIGN_LAYOUTS.map((layout) => ({
    name: `guest-design-${style}-${layout}`,
    path: DEMO_PATH,
    preparePage: (context: SceneContext) => showDesign(context, { style, layout }),
  })),
);

export const scenes: Scene[] = [
  { name: "guest-page", path: DEMO_PATH },
  { name: "guest-page-arabic", path: `${DEMO_PATH}?lang=ar` },
  {
    name: "guest-page-hours",
    path: DEMO_PATH,
    preparePage: ({ page }) => page.getByText("Opening hours").click(),
  },
  {
    name: "guest-page-product",
    path: DEMO_PATH,
    preparePage: ({ page }) => page.getByRole("link", { name: "Cheeseburger" }).click(),
  },
  {
    name: "guest-page-search",
    path: DEMO_PATH,
    preparePage: ({ page }) => page.getByRole("searchbox").fill("lemon"),
  },
  {
    name: "guest-page-filters",
    path: DEMO_PATH,
    preparePage: ({ page }) => page.getByRole("button", { name: "Filters" }).click(),
  },
  {
    name: "guest-page-shortlist",
    path: `${DEMO_PATH}?lang=de`,
    async preparePage({ page }): Promise<void> {
      await addToShortlist(page, "Buttermilch-Pancakes");
      await addToShortlist(page, "Rauchiger Hummus");
      await page.locator("#shortlist-button").click();
    },
  },
  { name: "guest-page-unknown-code", path: "/t/0000000000" },
  ...designScenes,
];
