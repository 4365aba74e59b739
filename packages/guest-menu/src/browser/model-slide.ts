import { formatMessage } from "../locales/format-message";
import type { GalleryModel } from "../page/page-contract";
import { VIEWER_ATTRIBUTES } from "../page/viewer-attributes";
import { createElement } from "./dom";
import { getPageData } from "./page-data";
import { emitPageEvent } from "./page-events";

export interface ProductLabel {
  id: string;
  name: string;
}

/** Social apps' web views, which cannot launch AR. */
const IN_APP_BROWSER = /FBA[NV]|Instagram|MicroMessenger|Line\/|Snapchat|musical_ly|; wv\)/;

let failedImportCount = 0;

function isWebGlAvailable(): boolean {
  const context = document.createElement("canvas").getContext("webgl2");
  context?.getExtension("WEBGL_lose_context")?.loseContext();
  return context !== null;
}

/** Defines `<model-viewer>`, and returns whether it can run. */
async function loadViewerModule(): Promise<boolean> {
  if (customElements.get("model-viewer")) return true;
  if (!isWebGlAvailable()) return false;
  try {
    // Browsers cache a failed import by URL (whatwg/html#6768), so a retry needs a new fragment.
    await import(`${getPageData().viewerUrl}#${String(failedImportCount)}`);
    return true;
  } catch {
    failedImportCount++;
    return false;
  }
}

function createViewer(model: GalleryModel, productId: string, label: string): HTMLElement {
  const { messages } = getPageData();
  const arButton = createElement(
    "button",
    { slot: "ar-button", class: "button is-primary" },
    messages.viewOnTable,
  );
  arButton.onclick = () => {
    emitPageEvent("arOpened", { productId });
  };
  const attributes = {
    ...VIEWER_ATTRIBUTES,
    ...(model.usdzUrl && { "ios-src": model.usdzUrl }),
    src: model.modelUrl,
    alt: label,
    a11y: JSON.stringify({ "interaction-prompt": messages.instructions }),
    "ar-modes": "webxr scene-viewer quick-look",
    "ar-scale": model.isTrueSize ? "fixed" : "auto",
  };
  return createElement("model-viewer", attributes, arButton);
}

/** Returns a slide that shows the poster at once, and the viewer if and when the model loads. */
export function createModelSlide(model: GalleryModel, product: ProductLabel): HTMLElement {
  const { messages, previewTime } = getPageData();
  const isPreview = previewTime !== undefined;
  const isInAppBrowser = !isPreview && IN_APP_BROWSER.test(navigator.userAgent);
  const label = formatMessage(messages.model, { name: product.name });
  const slide = createElement(
    "figure",
    { class: "model" },
    createElement("img", { src: model.thumbUrl, alt: label }),
    createElement(
      "figcaption",
      {},
      isInAppBrowser ? messages.openInBrowser : messages.instructions,
    ),
  );

  void loadViewerModule().then((canRun) => {
    if (!canRun) return;
    const viewer = createViewer(model, product.id, label);
    viewer.toggleAttribute("ar", !isPreview && !isInAppBrowser);
    viewer.addEventListener("load", () => {
      slide.classList.add("is-loaded");
      emitPageEvent("modelLoaded", { productId: product.id });
    });
    viewer.addEventListener("error", () => {
      slide.classList.remove("is-loaded");
      viewer.remove();
    });
    slide.prepend(viewer);
  });
  return slide;
}
