import { menuApi, productApi } from "@cloche/domain";
import { expect, test } from "vitest";
import { SMALL_PHOTO } from "../../apps/server/src/test/photos";
import {
  expectAfterPolling,
  getProduct,
  listProductNames,
  openProduct,
  recordRequests,
  setUpBrowser,
} from "./test/guest-browser";
import { addPhoto, LONG_MENU, setUpGuestServer } from "./test/guest-server";

const { server, publishMenu } = await setUpGuestServer();
const openPage = await setUpBrowser();

const SHORT_MENU = {
  Mains: [{ names: { en: "Risotto", de: "Pilzrisotto" }, allergens: [] }, "Lasagne"],
};

/** Opens a page whose timers run only through `page.clock`. */
async function openPausedPage(url, deviceTime = Date.now()) {
  const page = await openPage();
  await page.clock.install({ time: deviceTime - 3_600_000 });
  await page.clock.pauseAt(deviceTime);
  await page.goto(url);
  return page;
}

test("Acceptance check 6: staff mark a product sold out, and the next 5-second poll shows it", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  const page = await openPausedPage(url);
  await venue.staff.callEndpoint(productApi.setAvailability, {
    params: { id: products[0].id },
    body: { soldOut: true },
  });
  // The server's cache follows within one second.
  await expect
    .poll(async () => (await server.app.inject(`/m/${venue.slug}`)).body)
    .toContain("Sold out");
  await page.clock.runFor(5_000);
  await expect.poll(() => getProduct(page, "Risotto").getByText("Sold out").isVisible()).toBe(true);
});

test("a hidden page does not poll", async () => {
  const page = await openPausedPage((await publishMenu(SHORT_MENU)).url);
  await page.evaluate(() => Object.defineProperty(document, "hidden", { value: true }) && null);
  const urls = recordRequests(page);
  await page.clock.runFor(20_000);
  expect(urls).not.toContain(page.url());
});

test("a product that disappears above the viewport does not move the visible ones", async () => {
  const { venue, products, url } = await publishMenu(LONG_MENU);
  const page = await openPage(url);
  // Safari has no scroll anchoring of its own.
  await page.addStyleTag({ content: "* { overflow-anchor: none }" });
  await page.getByRole("link", { name: "Mains", exact: true }).click();
  const product = getProduct(page, "Mains 1");
  await product.hover();
  const { y: expectedY } = await product.boundingBox();

  await venue.updateProduct(products[0].id, { hidden: true });
  await expectAfterPolling(page, () => listProductNames(page)).not.toContain("Starters 1");
  expect((await product.boundingBox()).y).toBeCloseTo(expectedY, -1);
});

test("an open product view shows a new price and allergen", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  const page = await openPage(url);
  const dialog = await openProduct(page, "Risotto");
  await venue.updateProduct(products[0].id, { price: "12.50", allergens: ["peanuts"] });
  await expectAfterPolling(page, () => dialog.innerText()).toMatch(/€12\.50.*Peanuts/s);
});

test("an open product view closes when its product leaves the menu", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  const page = await openPage(url);
  await openProduct(page, "Risotto");
  await venue.updateProduct(products[0].id, { hidden: true });
  await expectAfterPolling(page, () => page.getByRole("dialog").count()).toBe(0);
});

test("the shortlist marks a product that has left the menu", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  const page = await openPage(url);
  await (await openProduct(page, "Risotto")).getByText("Add to my list").click();
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "My list 1" }).click();
  await venue.updateProduct(products[0].id, { hidden: true });
  await expectAfterPolling(page, () => page.getByRole("dialog").innerText()).toContain(
    "isn’t on the menu right now",
  );
});

test("an update keeps the typed search and its focus", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  const page = await openPage(url);
  await page.getByRole("searchbox").fill("las");
  await venue.updateProduct(products[1].id, { names: { en: "Lasagne verde" } });
  await expectAfterPolling(page, () => listProductNames(page)).toEqual(["Lasagne verde"]);
  expect(await page.locator(":focus").inputValue()).toBe("las");
});

test("the notice of an unpublished menu becomes a working menu on publication", async () => {
  const { venue, menu, url } = await publishMenu(SHORT_MENU, { published: false });
  const page = await openPage(url);
  await venue.owner.callEndpoint(menuApi.putMenu, {
    params: { id: menu.id },
    body: { published: true },
  });
  await expectAfterPolling(page, () => listProductNames(page)).toHaveLength(2);
  expect(await (await openProduct(page, "Risotto")).innerText()).toContain("€10.00");
});

test("a banner counts down and vanishes at endsAt without a connection", async () => {
  const { venue, menu, url } = await publishMenu(SHORT_MENU);
  const { endsAt } = await venue.createCampaign(menu.id, { title: "Happy hour" });
  const page = await openPausedPage(url, Date.parse(endsAt) - 3_000);
  await page.context().setOffline(true);
  await page.clock.runFor(1_000);
  expect(await page.locator(".banner").innerText()).toContain("Ends in 00:00:02");
  await page.clock.runFor(2_000);
  expect(await page.locator(".banner").isVisible()).toBe(false);
});

test.each([
  ["the menu", (page) => page.getByRole("complementary")],
  ["the product view", (page) => openProduct(page, "Risotto")],
])("%s has an out-of-date warning only while there is no connection", async (_title, openView) => {
  const page = await openPage((await publishMenu(SHORT_MENU)).url);
  const view = await openView(page);
  const isWarningVisible = () => view.getByText("This menu may be out of date").isVisible();
  await page.context().setOffline(true);
  await expectAfterPolling(page, isWarningVisible).toBe(true);
  await page.context().setOffline(false);
  await expectAfterPolling(page, isWarningVisible).toBe(false);
});

test("a photo that failed loads when the connection returns", async () => {
  const { venue, products, url } = await publishMenu(SHORT_MENU);
  await addPhoto(venue, products[0], SMALL_PHOTO);
  const page = await openPage("about:blank");
  await page.route("**/thumb.webp", (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent("requestfailed"), page.goto(url)]);
  await page.context().setOffline(true);
  await page.locator("#offline").waitFor();
  await page.context().setOffline(false);
  const getWidth = () => page.locator(".photo").evaluate((image) => image.naturalWidth);
  await expectAfterPolling(page, getWidth).toBeGreaterThan(0);
});

test.each([
  ["a Wi-Fi sign-in page", 200],
  ["a server error", 503],
])("a poll answered by %s keeps the menu", async (_title, status) => {
  const { url } = await publishMenu(SHORT_MENU);
  const page = await openPage(url);
  await page.route(url, (route) =>
    route.fulfill({ status, contentType: "text/html", body: "<h1>Other</h1>" }),
  );
  const warning = page.getByRole("status").getByText("may be out of date");
  await expectAfterPolling(page, () => warning.isVisible()).toBe(true);
  expect(await listProductNames(page)).toEqual(["Risotto", "Lasagne"]);
});

test("a failed language switch keeps the page and offers Retry", async () => {
  const page = await openPausedPage(
    (await publishMenu(SHORT_MENU, { languages: ["en", "de"] })).url,
  );
  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Deutsch" }).click();
  await page.getByRole("button", { name: "Retry" }).waitFor();
  expect(await listProductNames(page)).toContain("Risotto");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect.poll(() => listProductNames(page)).toContain("Pilzrisotto");
});

test("a slow language switch holds although a product was opened meanwhile", async () => {
  const page = await openPausedPage(
    (await publishMenu(SHORT_MENU, { languages: ["en", "de"] })).url,
  );
  const heldRoute = new Promise((resolve) => page.route(/lang=de/, resolve, { times: 1 }));
  await page.getByRole("link", { name: "Deutsch" }).click();
  await openProduct(page, "Risotto");
  await (await heldRoute).continue();
  await page.getByRole("button", { name: "Schließen" }).click();
  await expect.poll(() => page.url()).toMatch(/lang=de$/);
});
