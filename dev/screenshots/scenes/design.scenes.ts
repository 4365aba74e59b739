import type { Page } from "playwright-core";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene, SceneContext } from "../scene";
import { fillField, pressButtons, pressControl } from "../scene-steps";

/** A browser has no WebView, so a picture of the served guest page takes its place. */
async function showGuestPage({ page, serverUrl }: SceneContext): Promise<void> {
  const placeholder = page.getByText("WebView does not support").locator("..");
  const browser = page.context().browser();
  if (!browser) throw new Error("The scene's page has no browser");
  const guestPage = await browser.newPage({ viewport: page.viewportSize(), deviceScaleFactor: 2 });
  await guestPage.goto(`${serverUrl}/m/demo`);
  const image = (await guestPage.screenshot()).toString("base64");
  await guestPage.close();
  await placeholder.evaluate((element, base64) => {
    element.replaceChildren();
    element.style.cssText = `width:100%;height:100%;background:url(data:image/png;base64,${base64}) top/100%`;
  }, image);
}

function createDesignScene(name: string, steps: (page: Page) => Promise<void>): Scene {
  return {
    name,
    async preparePage(context): Promise<void> {
      await pressButtons(context.page, "Actions for All day", "Design");
      await showGuestPage(context);
      await steps(context.page);
    },
  };
}

/** A browser ignores the strip's `contentOffset`, which scrolls to the selected option. */
async function openTab(page: Page, tab: string): Promise<void> {
  await pressControl(page, tab, "tab");
  await page
    .getByRole("radio", { checked: true })
    .evaluateAll((options) => options[0]?.scrollIntoView({ block: "nearest", inline: "center" }));
}

async function openPreview(context: SceneContext): Promise<void> {
  await pressButtons(context.page, "All day", "Preview");
  await showGuestPage(context);
}

async function signInToPartlyTranslatedVenue(serverUrl: string): Promise<string> {
  const venue = await createTestVenue(serverUrl);
  const { product } = await venue.createMenuTree(
    {
      names: { en: "Mushroom risotto", de: "Pilzrisotto" },
      descriptions: { en: "Porcini and chanterelles, finished with aged Parmesan and thyme." },
      portion: "Serves two",
    },
    { languages: ["en", "de", "fr", "ar"], nameTranslations: { de: "Abendkarte" } },
  );
  const body = { names: { en: "Wild mushroom risotto" } };
  await venue.updateProduct(product.id, body);
  return venue.logins.owner.token;
}

export const scenes: Scene[] = [
  ...["Style", "Colours", "Font", "Layout", "Images"].map((tab) =>
    createDesignScene(`design-${tab.toLowerCase()}`, (page) => openTab(page, tab)),
  ),
  createDesignScene("design-custom-colour", async (page) => {
    await pressControl(page, "Colours", "tab");
    await pressControl(page, "Your colour", "radio");
    await pressControl(page, "Light teal", "radio");
  }),
  { name: "preview-menu", preparePage: openPreview },
  {
    name: "preview-time",
    async preparePage(context): Promise<void> {
      await openPreview(context);
      await pressControl(context.page, "Now");
      await pressControl(context.page, "Lunch", "radio");
    },
  },
  {
    name: "campaigns-list",
    preparePage: ({ page }) => pressButtons(page, "Actions for All day", "Campaigns"),
  },
  {
    name: "campaigns-empty",
    preparePage: ({ page }) => pressButtons(page, "Actions for Kids", "Campaigns"),
  },
  {
    name: "campaigns-form",
    async preparePage({ page }): Promise<void> {
      await pressButtons(page, "Actions for All day", "Campaigns");
      await page.getByText("Leads to").click();
    },
  },
  {
    name: "translations-pending",
    createSession: signInToPartlyTranslatedVenue,
    async preparePage({ page }): Promise<void> {
      await pressButtons(page, "Actions for Dinner", "Translations");
      await fillField(page, "Mains in German", "Hauptgerichte");
    },
  },
  {
    name: "translations-complete",
    preparePage: ({ page }) => pressButtons(page, "Actions for All day", "Translations"),
  },
];
