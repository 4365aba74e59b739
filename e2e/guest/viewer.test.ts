import { addDays, analyticsApi, getLocalDate, getRangeEndingOn } from "@cloche/domain";
import { renderModelPage } from "@cloche/guest-menu/model-page";
import { devices } from "playwright-core";
import { describe, expect, test } from "vitest";
import { CAPTURE_PHOTO } from "../../apps/server/src/test/photos";
import { SOFTWARE_WEBGL_ARGUMENTS } from "../../dev/testing/launch-chromium";
import { openProduct, recordRequests, setUpBrowser } from "./test/guest-browser";
import { setUpGuestServer } from "./test/guest-server";
import { generateModel, waitForViewer } from "./test/model-viewing";

const { server, publishMenu } = await setUpGuestServer({
  // Gives the app's model page the server's origin, as a WebView's `baseUrl` does.
  configureApp: (app) =>
    app.get("/model-page", { config: { access: "public" } }, (_request, reply) =>
      reply.type("text/html").send(renderModelPage({ modelUrl, label: "Risotto" })),
    ),
});
// Compositing the page through the emulated GPU would cost more CPU time than the model.
const openBrowserPage = await setUpBrowser([
  ...SOFTWARE_WEBGL_ARGUMENTS,
  "--disable-gpu-compositing",
]);

const ANDROID = devices["Pixel 7"].userAgent;
const IPHONE = devices["iPhone 15"].userAgent;

const { venue, products, url } = await publishMenu({ Mains: ["Risotto", "Paella", "Soup"] });
await server.startWorker();
const photos = { front: CAPTURE_PHOTO, oblique: CAPTURE_PHOTO, top: CAPTURE_PHOTO };
const { modelUrl } = await generateModel(venue, products[0], {
  photos,
  capture: { dishWidthCm: 26 },
});
await generateModel(venue, products[1], { photos, capture: { dishWidthCm: null } });

/** Draw calls take seconds on the CPU. photos-to-table.test.ts checks pixels. */
function disableDrawCalls() {
  WebGL2RenderingContext.prototype.drawArrays = () => {};
  WebGL2RenderingContext.prototype.drawElements = () => {};
}

async function openPage(pageUrl, contextOptions) {
  const page = await openBrowserPage(pageUrl, contextOptions);
  await (pageUrl ? page.evaluate(disableDrawCalls) : page.addInitScript(disableDrawCalls));
  return page;
}

/** Taps "View on your table" and returns the URL that the browser is asked to open. */
async function getLaunchUrl(userAgent, productName) {
  const page = await openPage(url, { userAgent });
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = function recordLaunchUrl() {
      window.launchUrl = this.href;
    };
    // Safari announces Quick Look through `relList.supports("ar")`.
    DOMTokenList.prototype.supports = () => true;
  });
  await openProduct(page, productName);
  await waitForViewer(page);
  await page.getByRole("button", { name: "View on your table" }).click();
  return new URL(await (await page.waitForFunction(() => window.launchUrl)).jsonValue());
}

async function describeFile(fileUrl) {
  const { headers, rawPayload } = await server.app.inject(new URL(fileUrl).pathname);
  return { contentType: headers["content-type"], signature: rawPayload.toString("latin1", 0, 4) };
}

test("the viewer loads only for a product with a model, and from the page's own origin", async () => {
  const page = await openPage();
  const urls = recordRequests(page);
  await page.goto(url);
  await openProduct(page, "Soup");
  await page.goBack();
  expect(urls.join()).not.toMatch(/model-viewer|\.glb/);

  await openProduct(page, "Risotto");
  await waitForViewer(page);
  expect(urls.filter((href) => !href.startsWith(server.services.publicUrl))).toEqual([]);
});

test("the keyboard rotates and zooms the model", async () => {
  const page = await openPage(url);
  await openProduct(page, "Risotto");
  const viewer = await waitForViewer(page);
  const getOrbit = () => viewer.evaluate((element) => element.getCameraOrbit());
  const initialOrbit = await getOrbit();
  for (const key of ["Tab", "ArrowLeft", "PageDown"]) await page.keyboard.press(key);
  await expect.poll(async () => (await getOrbit()).theta).not.toBeCloseTo(initialOrbit.theta);
  await expect.poll(async () => (await getOrbit()).radius).not.toBeCloseTo(initialOrbit.radius);
});

describe("the poster stays", () => {
  const isPosterVisible = (page) =>
    page.locator(".model img").evaluate(async (image) => {
      await image.decode();
      return image.checkVisibility({ visibilityProperty: true });
    });

  test("without WebGL", async () => {
    const page = await openPage(url);
    await page.evaluate(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    const urls = recordRequests(page);
    await openProduct(page, "Risotto");
    expect(await isPosterVisible(page)).toBe(true);
    expect(urls.join()).not.toContain("model-viewer");
  });

  test("if the model fails to load", async () => {
    const page = await openPage(url);
    await page.route("**/model.glb", (route) => route.abort());
    await Promise.all([page.waitForRequest("**/model.glb"), openProduct(page, "Risotto")]);
    await page.locator("model-viewer").waitFor({ state: "detached" });
    expect(await isPosterVisible(page)).toBe(true);
  });
});

describe("AR", () => {
  test("a loaded model and its launch are counted in the report", async () => {
    await getLaunchUrl(ANDROID, "Risotto");
    const query = getRangeEndingOn(addDays(getLocalDate(new Date(), "UTC"), 1), 3);
    await expect
      .poll(() => venue.owner.callEndpoint(analyticsApi.getReport, { query }))
      .toSatisfy(({ totals }) => totals.modelViews > 0 && totals.arViews > 0);
  });

  test("Android launches Scene Viewer with the GLB at a fixed size", async () => {
    const { href, searchParams } = await getLaunchUrl(ANDROID, "Risotto");
    expect(href).toMatch(/^intent:\/\/arvr\.google\.com\/scene-viewer\//);
    expect(searchParams.get("resizable")).toBe("false");
    expect(await describeFile(searchParams.get("file"))).toEqual({
      contentType: "model/gltf-binary",
      signature: "glTF",
    });
  });

  test("iOS launches Quick Look with the USDZ at a fixed size", async () => {
    const { href, hash } = await getLaunchUrl(IPHONE, "Risotto");
    expect(hash).toBe("#allowsContentScaling=0");
    expect(await describeFile(href)).toEqual({
      contentType: "model/vnd.usdz+zip",
      signature: "PK\x03\x04",
    });
  });

  test("a browser with WebXR requests an immersive-ar session", async () => {
    const page = await openPage(url, { userAgent: ANDROID });
    await page.evaluate(() => {
      window.XRSession = { prototype: { requestHitTestSource() {} } };
      navigator.xr = {
        isSessionSupported: async () => true,
        requestSession: (mode) => new Promise(() => (window.sessionMode = mode)),
      };
    });
    await openProduct(page, "Risotto");
    await waitForViewer(page);
    await page.getByRole("button", { name: "View on your table" }).click();
    await expect.poll(() => page.evaluate(() => window.sessionMode)).toBe("immersive-ar");
  });

  test("a model without a measured width can be resized", async () => {
    expect((await getLaunchUrl(ANDROID, "Paella")).searchParams.has("resizable")).toBe(false);
  });

  test("a social app's web view is told to open the browser", async () => {
    const page = await openPage(url, { userAgent: `${IPHONE} Instagram 350.0` });
    const dialog = await openProduct(page, "Risotto");
    await waitForViewer(page);
    expect(await dialog.innerText()).toContain("Open this page in your browser");
  });
});

test("the app's model page reports that the model has loaded", async () => {
  const page = await openPage();
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (message) => (window.lastMessage = message) };
  });
  await page.goto(`${server.services.publicUrl}/model-page`);
  await expect.poll(() => page.evaluate(() => window.lastMessage)).toBe("loaded");
});
