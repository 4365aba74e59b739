import { join } from "node:path";
import { sessionApi } from "@cloche/domain";
import type { Browser, Page } from "playwright-core";
import { TEST_EMAILS, TEST_PASSWORD } from "../test-logins";
import { ApiClient } from "../testing/api-client";
import { openApp, scaleAppText, type AppPageOptions } from "./open-app";
import type { Scene } from "./scene";
import { waitForImages } from "./scene-steps";

const LARGE_TEXT_SCALE = 1.5;
const STEP_TIMEOUT_MS = 60_000;
/** Covers the animations that the app runs in JavaScript, which Playwright cannot finish early. */
const ANIMATION_DURATION_MS = 600;

export interface CaptureOptions extends AppPageOptions {
  outputDirectory: string;
  hasLargeText: boolean;
}

/** One token for each login keeps a full run under the sign-in rate limit. */
const tokensByLogin = new Map<string, string>();

async function getToken(
  { login = "owner", createSession }: Scene,
  serverUrl: string,
): Promise<string | null> {
  if (createSession) return createSession(serverUrl);
  if (login === null) return null;
  let token = tokensByLogin.get(login);
  if (token === undefined) {
    const body = { email: TEST_EMAILS[login], password: TEST_PASSWORD };
    ({ token } = await new ApiClient(serverUrl).callEndpoint(sessionApi.signInWithPassword, {
      body,
    }));
    tokensByLogin.set(login, token);
  }
  return token;
}

async function openScene(page: Page, scene: Scene, options: CaptureOptions): Promise<void> {
  const { serverUrl, hasLargeText } = options;
  if (scene.path) await page.goto(serverUrl + scene.path);
  else await openApp(page, await getToken(scene, serverUrl), options);
  await scene.preparePage?.({ page, serverUrl });
  if (!hasLargeText) return;
  if (scene.path) {
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale}em`;
    }, LARGE_TEXT_SCALE);
  } else {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await scaleAppText(page, LARGE_TEXT_SCALE);
  }
}

/** Writes `<name>-light.png` and `<name>-dark.png`, or `<name>-failed.png` before it rejects. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  options: CaptureOptions,
): Promise<void> {
  const pathPrefix = join(options.outputDirectory, scene.name);
  const page = await browser.newPage({
    viewport: options.phone.viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  try {
    await openScene(page, scene, options);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await waitForImages(page);
      await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
    }
    if (pageErrors[0]) throw new Error(`Uncaught in the page: ${pageErrors[0].stack}`);
  } catch (error) {
    await page.screenshot({ path: `${pathPrefix}-failed.png` });
    throw error;
  } finally {
    await page.close();
  }
}
