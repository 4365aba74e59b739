import { expect, test } from "vitest";
import { readCaptureDirectory } from "../../dev/reconstruction/capture-directory";
import { getSampleDishDirectory } from "../../dev/sample-dishes/sample-dishes";
import { createDevelopmentGenerator } from "../../dev/server/development-generator";
import { SOFTWARE_WEBGL_ARGUMENTS } from "../../dev/testing/launch-chromium";
import { openProduct, setUpBrowser } from "./test/guest-browser";
import { setUpGuestServer } from "./test/guest-server";
import {
  capturePixels,
  generateModel,
  getPixelShare,
  measureChangedShare,
  waitForViewer,
} from "./test/model-viewing";

const JOB_TIMEOUT_MS = 480_000;

const { server, publishMenu } = await setUpGuestServer({
  services: { modelGenerator: await createDevelopmentGenerator() },
});
const openPage = await setUpBrowser(SOFTWARE_WEBGL_ARGUMENTS);

const isTomatoRed = ([red, green, blue]) => red > 120 && red > 2 * green && red > 2 * blue;
const isBasilGreen = ([red, green, blue]) => green > 1.15 * red && green > 1.4 * blue;

test(
  "three photos become a textured dish that a guest rotates from the table's URL",
  { timeout: JOB_TIMEOUT_MS + 120_000 },
  async () => {
    const { venue, menu, products } = await publishMenu({ Pizza: ["Margherita"] });
    const table = await venue.createTable(menu.id);
    await server.startWorker({ minConcurrency: 1, pollingIntervalMs: 1_000 });
    const input = await readCaptureDirectory(getSampleDishDirectory("margherita"));
    expect(await generateModel(venue, products[0], input, JOB_TIMEOUT_MS)).toMatchObject({
      status: "ready",
      error: null,
    });

    const page = await openPage(table.url);
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await openProduct(page, "Margherita");
    const viewer = await waitForViewer(page);
    await expect
      .poll(async () => getPixelShare(await capturePixels(viewer), isTomatoRed))
      .toBeGreaterThan(0.02);
    const initialPixels = await capturePixels(viewer);
    expect(getPixelShare(initialPixels, isBasilGreen)).toBeGreaterThan(0.002);

    await viewer.dragTo(viewer, {
      sourcePosition: { x: 140, y: 160 },
      targetPosition: { x: 240, y: 160 },
    });
    await expect.poll(() => measureChangedShare(viewer, initialPixels)).toBeGreaterThan(0.03);
  },
);
