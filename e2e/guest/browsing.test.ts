import { describe, expect, test } from "vitest";
import { SMALL_PHOTO } from "../../apps/server/src/test/photos";
import {
  getProduct,
  listProductNames,
  openProduct,
  recordRequests,
  setUpBrowser,
} from "./test/guest-browser";
import { addMenu, addPhoto, LONG_MENU, setUpGuestServer } from "./test/guest-server";

const { server, publishMenu } = await setUpGuestServer();
const openPage = await setUpBrowser();

const DINNER = {
  Mains: [
    { names: { en: "Risotto", de: "Pilzrisotto" }, allergens: ["milk"], discountPct: 20 },
    { names: { en: "Rice bowl", de: "Reisschale" }, allergens: [], vegan: true },
    { names: { en: "Rice crêpe" }, allergens: null },
  ],
};
const dinner = await publishMenu(DINNER, { languages: ["en", "de", "ar"] });
await addMenu(
  dinner.venue,
  { Sweets: ["Tiramisu", { names: { en: "Sorbet" }, vegan: true }] },
  { name: "Desserts" },
);
const longMenu = await publishMenu(LONG_MENU);

async function selectFilter(page, name) {
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("checkbox", { name }).check();
  await page.getByRole("button", { name: "Show dishes" }).click();
}

describe("menu", () => {
  test("Acceptance check 5: a product scheduled for weekday lunch is hidden on Saturday", async () => {
    const schedule = { days: [1, 2, 3, 4, 5], from: "11:00", to: "15:00" };
    const { url } = await publishMenu({
      Mains: ["Risotto", { names: { en: "Set lunch" }, schedule }],
    });
    server.clock.setTime("2027-01-08T12:00:00+01:00");
    const page = await openPage(url, { timezoneId: "Pacific/Auckland" });
    expect(await listProductNames(page)).toEqual(["Risotto", "Set lunch"]);

    server.clock.setTime("2027-01-09T12:00:00+01:00");
    await page.reload();
    expect(await listProductNames(page)).toEqual(["Risotto"]);
  });

  test("Acceptance check 7: 10.00 less 20% shows 8.00, with 10.00 struck through", async () => {
    const product = getProduct(await openPage(dinner.url), "Risotto");
    const getDecoration = (text) =>
      product.getByText(text).evaluate((element) => getComputedStyle(element).textDecorationLine);
    expect(await getDecoration("€8.00")).toBe("none");
    expect(await getDecoration("€10.00")).toBe("line-through");
  });

  test("the category navigation follows the scroll", async () => {
    const page = await openPage(longMenu.url);
    await getProduct(page, "Mains 2").evaluate((element) => element.scrollIntoView());
    await expect.poll(() => page.locator(".categories [aria-current]").textContent()).toBe("Mains");
  });

  test("a banner leads to its category", async () => {
    const { venue, menu, categories, url } = await publishMenu(LONG_MENU);
    await venue.createCampaign(menu.id, { title: "Game season", categoryId: categories[1].id });
    const page = await openPage(url);
    await page.getByRole("link", { name: "Game season" }).click();
    const { y } = await page.getByRole("heading", { name: "Mains", exact: true }).boundingBox();
    expect(y).toBeGreaterThan(44);
    expect(y).toBeLessThan(150);
  });

  test("the page requests nothing from another origin", async () => {
    const { venue, menu, products, url } = await publishMenu({ Mains: ["Risotto"] });
    const photo = await addPhoto(venue, products[0], SMALL_PHOTO);
    const body = { coverUrl: photo.url, logoUrl: photo.url, darkBgUrl: photo.url };
    await venue.updateDesign(menu.id, body);
    const page = await openPage(null, { colorScheme: "dark" });
    const urls = recordRequests(page);
    await page.goto(url);
    await openProduct(page, "Risotto");
    expect(urls).toContainEqual(expect.stringContaining(".woff2"));
    expect(new Set(urls.map((href) => new URL(href).origin))).toEqual(
      new Set([new URL(url).origin]),
    );
  });
});

describe("product view", () => {
  test.each([
    ["Risotto", "Allergens: Milk"],
    ["Rice bowl", "None of the 14"],
    ["Rice crêpe", "Allergens not declared: ask staff"],
  ])("%s says %s without a connection", async (name, expected) => {
    const page = await openPage(dinner.url);
    await page.context().setOffline(true);
    expect(await (await openProduct(page, name)).innerText()).toContain(expected);
  });

  test("it reuses the card's cached photo, so it has a picture without a connection", async () => {
    const { venue, menu, products, url } = await publishMenu({ Mains: ["Risotto"] });
    await addPhoto(venue, products[0], SMALL_PHOTO);
    const body = { layout: "cards" };
    await venue.updateDesign(menu.id, body);
    const page = await openPage(url);
    const dialog = await openProduct(page, "Risotto");
    expect(await dialog.locator("figure").getAttribute("style")).toContain(
      await page.locator(".photo").getAttribute("src"),
    );
  });

  test("Back closes it and keeps the scroll position", async () => {
    const page = await openPage(longMenu.url);
    const dialog = await openProduct(page, "Mains 3");
    const expectedBox = await getProduct(page, "Mains 3").boundingBox();
    await page.goBack();
    await dialog.waitFor({ state: "hidden" });
    expect((await getProduct(page, "Mains 3").boundingBox()).y).toBeCloseTo(expectedBox.y, -1);
  });

  test("Back keeps the position after the content above has grown", async () => {
    const page = await openPage(longMenu.url);
    const dialog = await openProduct(page, "Mains 3");
    await page.evaluate(async () => {
      const spacer = document.createElement("div");
      spacer.style.height = "200px";
      document.body.prepend(spacer);
      await new Promise((resolve) => requestIdleCallback(resolve));
    });
    const expectedBox = await getProduct(page, "Mains 3").boundingBox();
    await page.goBack();
    await dialog.waitFor({ state: "hidden" });
    expect((await getProduct(page, "Mains 3").boundingBox()).y).toBeCloseTo(expectedBox.y, -1);
  });

  test("its URL opens it for another guest, above the whole menu", async () => {
    const page = await openPage(dinner.url);
    await openProduct(page, "Rice bowl");
    const otherPage = await openPage(page.url());
    await otherPage
      .getByRole("dialog", { name: "Rice bowl" })
      .getByRole("button", { name: "Close" })
      .click();
    await expect.poll(() => listProductNames(otherPage)).toHaveLength(3);
  });

  test("Enter opens it, and Escape returns the focus to the product", async () => {
    const page = await openPage(dinner.url);
    await page.getByRole("link", { name: "Risotto" }).press("Enter");
    await page.getByRole("dialog").waitFor();
    await page.keyboard.press("Escape");
    await page.waitForURL(dinner.url);
    expect(await page.locator(":focus").textContent()).toBe("Risotto");
  });

  test("Share passes the venue's link, not the table's, to the share sheet", async () => {
    const page = await openPage((await dinner.venue.createTable(dinner.menu.id)).url);
    await page.evaluate(() => {
      Navigator.prototype.share = async (data) => (window.sharedData = data);
    });
    await (await openProduct(page, "Risotto")).getByRole("button", { name: "Share" }).click();
    expect(await page.evaluate(() => window.sharedData)).toEqual({
      title: "Risotto",
      url: `${dinner.url}?dish=${dinner.products[0].id}`,
    });
  });

  test("Share shows the link where there is no share sheet or clipboard", async () => {
    const page = await openPage(dinner.url);
    await page.evaluate(() => {
      window.prompt = (_label, value) => (window.promptValue = value);
    });
    await (await openProduct(page, "Risotto")).getByRole("button", { name: "Share" }).click();
    expect(await page.evaluate(() => window.promptValue)).toBe(page.url());
  });

  test("without JavaScript, a product's link shows its allergen statement", async () => {
    const page = await openPage(dinner.url, { javaScriptEnabled: false });
    await page.getByRole("link", { name: "Rice crêpe" }).click();
    await page.waitForURL(/dish=/);
    await expect.poll(() => page.getByText("Allergens not declared").isVisible()).toBe(true);
  });
});

describe("search and filters", () => {
  test("search ignores case and accents, and needs no connection", async () => {
    const page = await openPage(dinner.url);
    await page.context().setOffline(true);
    await page.getByRole("searchbox").fill("CREPE");
    expect(await listProductNames(page)).toEqual(["Rice crêpe"]);
  });

  test("typing a search far down the menu shows the first result", async () => {
    const page = await openPage(longMenu.url);
    await page.getByRole("link", { name: "Desserts", exact: true }).click();
    await page.getByRole("searchbox").pressSequentially("herbs");
    const { y } = await getProduct(page, "Starters 1").boundingBox();
    expect(y).toBeGreaterThan(44);
    expect(y).toBeLessThan(200);
  });

  test("choosing a filter far down the menu shows the start of the results", async () => {
    const page = await openPage(longMenu.url);
    await page.getByRole("link", { name: "Desserts", exact: true }).click();
    await selectFilter(page, "Milk");
    const { y } = await page.getByText("Results: 15").boundingBox();
    expect(y).toBeGreaterThan(44);
    expect(y).toBeLessThan(200);
  });

  test.each([
    { filter: "Peanuts", hasCaution: true },
    { filter: "Vegan", hasCaution: false },
  ])(
    "only an allergen filter's results have the caution: $filter",
    async ({ filter, hasCaution }) => {
      const page = await openPage(dinner.url);
      await selectFilter(page, filter);
      const status = await page.getByRole("main").getByRole("status").textContent();
      expect(status.includes("hides dishes whose allergens aren’t declared")).toBe(hasCaution);
    },
  );

  test("a search without results says so", async () => {
    const page = await openPage(dinner.url);
    await page.getByRole("searchbox").fill("xyz");
    expect(await page.getByRole("main").getByRole("status").textContent()).toContain(
      "Nothing matches",
    );
  });

  test("avoiding an allergen removes undeclared products from search results too", async () => {
    const page = await openPage(dinner.url);
    await selectFilter(page, "Milk");
    await page.getByRole("searchbox").fill("ri");
    expect(await listProductNames(page)).toEqual(["Rice bowl"]);
  });

  test.each([
    ["language", "Deutsch", "Reisschale"],
    ["menu", "Desserts", "Sorbet"],
  ])("a filter survives a change of %s", async (_kind, linkName, expected) => {
    const page = await openPage(dinner.url);
    await selectFilter(page, "Vegan");
    await page.getByRole("link", { name: linkName }).click();
    await expect.poll(() => listProductNames(page)).toEqual([expected]);
  });
});

describe("languages", () => {
  test("the first visit follows the browser, and a missing translation falls back", async () => {
    const page = await openPage(dinner.url, { locale: "de-DE" });
    expect(await listProductNames(page)).toEqual(["Pilzrisotto", "Reisschale", "Rice crêpe"]);
  });

  test("one tap switches to a right-to-left layout", async () => {
    const page = await openPage(dinner.url);
    await page.getByRole("link", { name: "العربية" }).click();
    await expect.poll(() => page.locator("html").getAttribute("dir")).toBe("rtl");
  });

  test("the next visit keeps the chosen language", async () => {
    const page = await openPage(dinner.url);
    await page.getByRole("link", { name: "Deutsch" }).click();
    await page.waitForURL(/lang=de/);
    await page.goto(dinner.url);
    await expect.poll(() => listProductNames(page)).toContain("Pilzrisotto");
  });

  test("the shortlist survives a reload and names products in the venue's language", async () => {
    const page = await openPage(dinner.url, { locale: "de-DE" });
    await openProduct(page, "Reisschale");
    await page.getByRole("button", { name: "Auf meine Liste" }).click();
    await page.goto(dinner.url);
    await page.getByRole("button", { name: "Meine Liste 1" }).click();
    expect(await page.getByRole("dialog").locator("strong").allTextContents()).toEqual([
      "Rice bowl",
    ]);
  });
});

describe("age gate", async () => {
  const negroni = { names: { en: "Negroni" }, containsAlcohol: true };
  const bar = await publishMenu({ Soft: ["Lemonade"], Cocktails: [negroni] }, { ageGate: true });
  await bar.venue.createCampaign(bar.menu.id, {
    title: "Happy hour",
    categoryId: bar.categories[1].id,
  });
  const productUrl = `${bar.url}?dish=${bar.products[1].id}`;
  const ALCOHOL = /Negroni|Cocktails|Happy hour/i;

  const answerPrompt = (page, name) => page.getByRole("button", { name, exact: true }).click();

  test("Acceptance check 10: after No, alcohol stays hidden for the session", async () => {
    const page = await openPage(bar.url);
    await answerPrompt(page, "No");
    expect(await listProductNames(page)).toEqual(["Lemonade"]);
    await page.reload();
    const text = await page.locator("body").innerText();
    expect(text).not.toMatch(ALCOHOL);
    expect(text).not.toContain("legal drinking age");
  });

  test("Yes shows the products and their banner", async () => {
    const page = await openPage(bar.url);
    await answerPrompt(page, "Yes");
    expect(await listProductNames(page)).toEqual(["Lemonade", "Negroni"]);
    expect(await page.getByText("Happy hour").isVisible()).toBe(true);
  });

  test("search finds no alcohol before an answer", async () => {
    const page = await openPage(bar.url);
    await page.getByRole("searchbox").fill("negroni");
    expect(await listProductNames(page)).toEqual([]);
  });

  test("after No, a menu with only alcohol has no banner and refers to the staff", async () => {
    const { venue, menu, url } = await publishMenu({ Cocktails: [negroni] }, { ageGate: true });
    await venue.createCampaign(menu.id, { title: "Happy hour" });
    const page = await openPage(url);
    await answerPrompt(page, "No");
    const text = await page.getByRole("main").innerText();
    expect(text).not.toMatch(ALCOHOL);
    expect(text).toContain("Please ask a member of staff");
  });

  test("a new session's shortlist has no alcohol from another menu", async () => {
    const { venue, url } = await publishMenu({ Cocktails: [negroni] }, { ageGate: true });
    const { menu } = await addMenu(venue, { Soft: ["Lemonade"] });
    const page = await openPage(url);
    await answerPrompt(page, "Yes");
    await (await openProduct(page, "Negroni")).getByText("Add to my list").click();
    await page.evaluate(() => sessionStorage.clear());
    await page.goto(`${url}?menu=${menu.id}`);
    expect(await page.getByRole("button", { name: "My list" }).count()).toBe(0);
  });

  test("a direct link opens only after Yes", async () => {
    const page = await openPage(productUrl);
    expect(await page.getByRole("dialog").count()).toBe(0);
    await answerPrompt(page, "Yes");
    expect(await page.getByRole("dialog").innerText()).toContain("Negroni");
  });

  test("it stays closed without JavaScript, in the title and structured data too", async () => {
    const page = await openPage(productUrl, { javaScriptEnabled: false });
    expect(await page.locator("body").innerText()).not.toMatch(ALCOHOL);
    expect(await page.title()).not.toMatch(ALCOHOL);
    expect(await page.locator("[type$='ld+json']").textContent()).not.toMatch(ALCOHOL);
  });
});
