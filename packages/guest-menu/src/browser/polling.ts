import { getPageData } from "./page-data";
import { isLoadingPage, loadPage } from "./page-loader";
import { getMenuUrl } from "./page-url";
import { hideToast, showToast } from "./toasts";

const POLL_INTERVAL_MS = 5_000;

/** Sends a conditional request for the page itself; the server answers 304 until it changes. */
export function pollPage(): void {
  if (document.hidden || isLoadingPage()) return;
  void loadPage(getMenuUrl()).then((result) => {
    if (result === "loaded") hideToast("offline");
    if (result === "failed") showToast("offline", getPageData().messages.offline);
  });
}

export function startPolling(): void {
  setInterval(pollPage, POLL_INTERVAL_MS);
  document.addEventListener("visibilitychange", pollPage);
  addEventListener("online", pollPage);
  addEventListener("offline", pollPage);
}
