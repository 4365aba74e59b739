import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { CAPTURE_ANGLES, type CaptureAngle, jobApi, type JobErrorCode } from "@cloche/domain";
import type { Page } from "playwright-core";
import { getSampleDishDirectory } from "../../sample-dishes/sample-dishes";
import { controlApi, type TestVenueOptions } from "../../testing/control.api";
import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { pickPhoto, pressButtons, pressControl, waitForText } from "../scene-steps";

const PRODUCT_NAME = "Pancakes";

function getPhotoPath(angle: CaptureAngle): string {
  return join(getSampleDishDirectory("pancakes"), `${angle}.jpg`);
}

/** With `jobResult`, the venue's product has a model that is ready or failed with its `error`. */
function createSessionFactory(
  options: TestVenueOptions = {},
  jobResult?: { error?: JobErrorCode },
): Scene["createSession"] {
  return async (serverUrl) => {
    const venue = await createTestVenue(serverUrl, options);
    const { product } = await venue.createMenuTree({ names: { en: PRODUCT_NAME } });
    if (jobResult) {
      const id = randomUUID();
      const { url } = await venue.owner.uploadImage(await readFile(getPhotoPath("oblique")));
      await venue.owner.callEndpoint(jobApi.createJob, {
        body: { id, productId: product.id, photoUrls: [url, url, url] },
      });
      await venue.owner.callEndpoint(controlApi.finishJob, { params: { id }, body: jobResult });
    }
    return venue.logins.owner.token;
  };
}

/** Gives the page a camera that sees the front photo. */
async function installCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(["camera"]);
  await page.evaluate(
    async (photoBase64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${photoBase64}` });
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), {
        width: image.width,
        height: image.height,
      });
      setInterval(() => canvas.getContext("2d")?.drawImage(image, 0, 0), 250);
      navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
    },
    await readFile(getPhotoPath("front"), "base64"),
  );
}

async function openProduct(page: Page): Promise<void> {
  await pressControl(page, "Dinner");
  await page.getByText(PRODUCT_NAME, { exact: true }).last().click();
}

async function openSetup(page: Page): Promise<void> {
  await openProduct(page);
  await pressButtons(page, "Add media", "Capture 3D");
}

async function openCamera(page: Page): Promise<void> {
  await openSetup(page);
  await pressControl(page, "Dinner plate", "radio");
  await pressControl(page, "Continue");
}

async function openReview(page: Page): Promise<void> {
  await openCamera(page);
  for (const angle of CAPTURE_ANGLES) {
    await pickPhoto(page, "Choose from library", getPhotoPath(angle));
    await pressControl(page, "Use this photo");
  }
}

export const scenes: Scene[] = [
  {
    name: "capture-setup",
    createSession: createSessionFactory({ genUsed: 2 }),
    preparePage: ({ page }) => openSetup(page),
  },
  {
    name: "capture-no-generations",
    createSession: createSessionFactory({ genUsed: 6 }),
    preparePage: ({ page }) => openSetup(page),
  },
  {
    name: "capture-camera",
    createSession: createSessionFactory(),
    async preparePage({ page }): Promise<void> {
      await installCamera(page);
      await openCamera(page);
      await waitForText(page, "Good angle");
    },
  },
  {
    name: "capture-denied",
    createSession: createSessionFactory(),
    preparePage: ({ page }) => openCamera(page),
  },
  {
    name: "capture-confirm",
    createSession: createSessionFactory(),
    async preparePage({ page }): Promise<void> {
      await openCamera(page);
      await pickPhoto(page, "Choose from library", getPhotoPath("front"));
      await waitForText(page, "Use this photo");
    },
  },
  {
    name: "capture-review",
    createSession: createSessionFactory({ genUsed: 6, credits: 5 }),
    preparePage: ({ page }) => openReview(page),
  },
  {
    name: "capture-uploading",
    createSession: createSessionFactory(),
    async preparePage({ page }): Promise<void> {
      await openReview(page);
      await page.route("**/media", () => undefined);
      await pressControl(page, "Create 3D model");
      await waitForText(page, "Uploading photos");
    },
  },
  {
    name: "capture-failed-slot",
    createSession: createSessionFactory({}, { error: "dish_cut_off" }),
    async preparePage({ page }): Promise<void> {
      await openProduct(page);
      await page.getByText("Retry").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "capture-viewer",
    createSession: createSessionFactory({}, {}),
    async preparePage({ page }): Promise<void> {
      await openProduct(page);
      await pressControl(page, "View in 3D");
      // A browser has no WebView, so the poster stays.
      await page.getByText("WebView does not support").evaluate((element) => element.remove());
    },
  },
];
