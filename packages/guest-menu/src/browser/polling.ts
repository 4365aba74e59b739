import { getPageData } from "./page-data";
import { isLoadingPage, loadPage } from "./page-loader";
import { getMenuUrl } from "./page-url";
import { hideToast, showToast } from "./toasts";

const POLL_INTERVAL_MS = 5_000;

let isOffline = false;

/** A browser never requests a failed image again by itself. */
function reloadFailedImages(): void {
  for (const image of Array.from(document.images)) {
    if (image.complete && image.naturalWidth === 0) image.src = image.getAttribute("src") ?? "";
  }
}

/** Sends a conditional request for the page itself; the server answers 304 until it changes. */
export function pollPage(): void {
  if (document.hidden || isLoadingPage()) return;
  void loadPage(getMenuUrl()).then((result) => {
    if (result === "failed") {
      isOffline = true;
      showToast("offline", getPageData().messages.offline);
    } else if (result === "loaded" && isOffline) {
      isOffline = false;
      hideToast("offline");
      reloadFailedImages();
    }
  });
}

export function startPolling(): void {
  setInterval(pollPage, POLL_INTERVAL_MS);
  document.addEventListener("visibilitychange", pollPage);
  addEventListener("online", pollPage);
  addEventListener("offline", pollPage);
}
