import { afterAll, expect, onTestFinished } from "vitest";
import { launchChromium } from "../../../dev/testing/launch-chromium";

/** Not localhost, so pages get no secure context, like a phone on the venue's LAN. */
export const GUEST_HOSTNAME = "menu.cloche.test";

const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: "en-GB",
  reducedMotion: "reduce",
};

async function resetPage(page) {
  for (const type of ["console", "dialog", "pageerror", "request"]) page.removeAllListeners(type);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  if (page.url().startsWith("http")) {
    await page.evaluate(() => [localStorage.clear(), sessionStorage.clear()]);
  }
  await page.goto("about:blank");
  await page.context().setOffline(false);
}

/** Call once at the top of a test file. Returns a function that opens a page for one test. */
export async function setUpBrowser(graphicsArguments = ["--disable-gpu"]) {
  const browser = await launchChromium([
    `--host-resolver-rules=MAP ${GUEST_HOSTNAME} 127.0.0.1, MAP * ~NOTFOUND`,
    "--no-proxy-server",
    ...graphicsArguments,
  ]);
  afterAll(() => browser.close());
  const idlePagesByOptions = new Map();

  /**
   * Any uncaught error or Content-Security-Policy violation on the page fails the test.
   *
   * Starting a renderer process costs more than most tests, so a page opened with a `url` is reset
   * and reused. Omit `url` for a new page, which a clock or an init script needs.
   */
  return async function openPage(url, contextOptions = {}) {
    const optionsKey = JSON.stringify(contextOptions);
    const idlePages = idlePagesByOptions.get(optionsKey) ?? [];
    idlePagesByOptions.set(optionsKey, idlePages);
    const page =
      (url && idlePages.pop()) || (await browser.newPage({ ...PHONE, ...contextOptions }));
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (/Content.Security.Policy/.test(message.text())) errors.push(message.text());
    });
    onTestFinished(async () => {
      if (url) {
        await resetPage(page);
        idlePages.push(page);
      } else {
        await page.close();
      }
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
  });
}
