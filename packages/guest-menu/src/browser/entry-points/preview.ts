/** The script of the app's live preview: it makes no request and leaves the history alone. */
import { setCurrentTime } from "../clock";
import { delegateEvent } from "../dom";
import { getPageData } from "../page-data";
import { addPageListener } from "../page-events";
import { parsePage, updatePage } from "../page-update";
import { openProductView } from "../product-view";
import { startMenu } from "../start-menu";
import { disableStorage } from "../storage";

declare global {
  interface Window {
    /** Called by the scripts of preview.ts at the package root. */
    clochePreview: { update(html: string): void; openProduct(productId: string): void };
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

window.clochePreview = {
  update: (html) => {
    updatePage(parsePage(html));
  },
  openProduct: openProductView,
};

disableStorage();
addPageListener("pageRendered", () => {
  setCurrentTime(getPageData().previewTime ?? Date.now());
});
delegateEvent("click", "[data-switch]", (link, event) => {
  event.preventDefault();
  const parameters = new URLSearchParams(link.getAttribute("href") ?? "");
  window.ReactNativeWebView?.postMessage(JSON.stringify(Object.fromEntries(parameters)));
});
startMenu();
