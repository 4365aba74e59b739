import { randomUUID } from "node:crypto";
import { CAPTURE_ANGLES, jobApi } from "@cloche/domain";
import sharp from "sharp";
import { vi } from "vitest";

const SAMPLE_SIZE_PX = 96;
const CHANGED_PIXEL_DISTANCE = 60;

/** Sends `photos` through `POST /media` and `POST /jobs`, and resolves to the finished job. */
export async function generateModel(venue, product, { photos, capture }, timeout = 60_000) {
  const uploads = await Promise.all(
    CAPTURE_ANGLES.map((angle) => venue.owner.uploadImage(photos[angle])),
  );
  const id = randomUUID();
  const body = { id, productId: product.id, photoUrls: uploads.map(({ url }) => url), capture };
  await venue.owner.callEndpoint(jobApi.createJob, { body });
  const getJob = () => venue.owner.callEndpoint(jobApi.getJob, { params: { id } });
  await vi.waitUntil(async () => /ready|failed/.test((await getJob()).status), {
    timeout,
    interval: 250,
  });
  return getJob();
}

/** Waits for the model, and stops the viewer's idle motion, which would change pixels by itself. */
export async function waitForViewer(page) {
  const viewer = page.locator(".model.is-loaded model-viewer");
  await viewer.waitFor({ timeout: 120_000 });
  await viewer.evaluate((element) => element.setAttribute("interaction-prompt", "none"));
  return viewer;
}

/** Returns what the screen shows at `locator`, as a small array of `[red, green, blue]`. */
export async function capturePixels(locator) {
  const screenshot = await locator.page().screenshot({ clip: await locator.boundingBox() });
  const bytes = await sharp(screenshot).resize(SAMPLE_SIZE_PX).removeAlpha().raw().toBuffer();
  return Array.from({ length: bytes.length / 3 }, (_, index) => [
    ...bytes.subarray(index * 3, index * 3 + 3),
  ]);
}

export function getPixelShare(pixels, predicate) {
  return pixels.filter(predicate).length / pixels.length;
}

/** Returns the share of the pixels at `locator` that now differ from `previousPixels`. */
export async function measureChangedShare(locator, previousPixels) {
  return getPixelShare(await capturePixels(locator), (pixel, index) => {
    const differences = pixel.map((value, channel) => value - previousPixels[index][channel]);
    return Math.hypot(...differences) > CHANGED_PIXEL_DISTANCE;
  });
}
