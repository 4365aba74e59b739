import { afterAll, expect, onTestFinished } from "vitest";
import { launchChromium } from "../../../dev/testing/launch-chromium";

/** Not localhost, so pages get no secure context, like a phone on the venue's LAN. */
export const GUEST_HOSTNAME = "menu.cloche.test";

export const POLL_OPTIONS = { timeout: 30_000, interval: 100 };

const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: "en-GB",
  reducedMotion: "reduce",
};

/** Call once at the top of a test file. Returns a function that opens a page for one test. */
export async function setUpBrowser(extraArguments = []) {
  const browser = await launchChromium([
    `--host-resolver-rules=MAP ${GUEST_HOSTNAME} 127.0.0.1, MAP * ~NOTFOUND`,
    "--no-proxy-server",
    ...extraArguments,
  ]);
  afterAll(() => browser.close());

  /** Any uncaught error or Content-Security-Policy violation on the page fails the test. */
  return async function openPage(url, contextOptions = {}) {
    const context = await browser.newContext({ ...PHONE, ...contextOptions });
    const page = await context.newPage();
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (/Content.Security.Policy/.test(message.text())) errors.push(message.text());
    });
    onTestFinished(async () => {
      await context.close();
      expect(errors).toEqual([]);
    });
    if (url) await page.goto(url);
    return page;
  };
}

export function listProductNames(page) {
  return page.locator(".category:visible .product:not([hidden]) h3").allTextContents();
}

export function getProduct(page, name) {
  return page.locator(".product", { hasText: name });
}

export async function openProduct(page, name) {
  await getProduct(page, name).click();
  const dialog = page.getByRole("dialog", { name });
  await dialog.waitFor();
  return dialog;
}

/** Returns an array that collects the URL of each HTTP request that `page` makes from now on. */
export function recordRequests(page) {
  const urls = [];
  page.on("request", (request) => {
    if (request.url().startsWith("http")) urls.push(request.url());
  });
  return urls;
}

/** Like `expect.poll`, and makes the page poll too, so a test does not wait for its interval. */
export function expectAfterPolling(page, getValue) {
  return expect.poll(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    return getValue();
  }, POLL_OPTIONS);
}
