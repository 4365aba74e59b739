/**
 * The preview asks the app for the images that it cannot load: files on the phone, and uploads
 * while offline. Photos load lazily, so only those near the viewport are transferred.
 */
import { delegateEvent, findElements } from "./dom";
import { addPageListener } from "./page-events";
import { postPreviewMessage } from "./preview-messages";

const EXTERNAL_CSS_URL = /url\("(?!data:)([^"]+)"\)/g;

const requestedUrls = new Set<string>();
const dataUrlsByUrl = new Map<string, string>();

function requestImage(url: string): void {
  if (url.startsWith("data:") || requestedUrls.has(url)) return;
  requestedUrls.add(url);
  postPreviewMessage({ type: "imageRequested", url });
}

/** A background image has no error event, so it is always requested. */
function resolveCssUrls(css: string): string {
  return css.replace(EXTERNAL_CSS_URL, (_match, url: string) => {
    requestImage(url);
    return `url("${dataUrlsByUrl.get(url) ?? url}")`;
  });
}

/** Replaces each image URL in `page` for which the app has sent a data URL. */
export function resolveImages(page: Document): void {
  for (const image of findElements("img", page)) {
    const dataUrl = dataUrlsByUrl.get(image.getAttribute("src") ?? "");
    if (dataUrl) image.setAttribute("src", dataUrl);
  }
  for (const { style } of findElements("#gallery [style]", page)) {
    style.backgroundImage = resolveCssUrls(style.backgroundImage);
  }
  for (const stylesheet of findElements("#page-css", page)) {
    const css = resolveCssUrls(stylesheet.textContent);
    if (css !== stylesheet.textContent) stylesheet.textContent = css;
  }
}

export function addImage(url: string, dataUrl: string): void {
  dataUrlsByUrl.set(url, dataUrl);
  resolveImages(document);
}

export function startPreviewImages(): void {
  delegateEvent("error", "img", (image) => {
    requestImage(image.getAttribute("src") ?? "");
    resolveImages(document);
  });
  addPageListener("productOpened", () => {
    resolveImages(document);
  });
  // These failed before this script ran.
  for (const image of Array.from(document.images)) {
    if (image.complete && image.naturalWidth === 0) requestImage(image.getAttribute("src") ?? "");
  }
  resolveImages(document);
}
