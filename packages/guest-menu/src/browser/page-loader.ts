import { setCurrentTime } from "./clock";
import { getPageData } from "./page-data";
import { parsePage, updatePage } from "./page-update";

const HEADERS_TIMEOUT_MS = 8_000;
const BODY_TIMEOUT_MS = 45_000;

export type LoadResult = "loaded" | "failed" | "superseded";

let activeController: AbortController | undefined;

export function isLoadingPage(): boolean {
  return activeController !== undefined;
}

/** Returns the page at `url`, or undefined if it equals the current one. */
async function fetchPage(url: URL, controller: AbortController): Promise<Document | undefined> {
  const abortRequest = (): void => {
    controller.abort();
  };
  let timeout = setTimeout(abortRequest, HEADERS_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { "If-None-Match": document.body.dataset.etag ?? "" },
      signal: controller.signal,
    });
    clearTimeout(timeout);
    timeout = setTimeout(abortRequest, BODY_TIMEOUT_MS);
    if (response.status >= 500) throw new Error(`HTTP status ${String(response.status)}`);
    const serverDate = response.headers.get("Date");
    if (serverDate) setCurrentTime(Date.parse(serverDate));
    const html = await response.text();
    return response.status === 304 ? undefined : parsePage(html);
  } finally {
    clearTimeout(timeout);
  }
}

/** The running script reads its venue's stored state once, and knows only its own markup. */
function canUpdateInPlace(page: Document): boolean {
  const [current, next] = [getPageData(), getPageData(page)];
  return next.scriptVersion === current.scriptVersion && next.venueId === current.venueId;
}

/** Shows the page at `url` in place of the current one, which stays if the request fails. */
export async function loadPage(url: URL): Promise<LoadResult> {
  activeController?.abort();
  const controller = new AbortController();
  activeController = controller;
  try {
    const page = await fetchPage(url, controller);
    if (!page) return "loaded";
    if (canUpdateInPlace(page)) updatePage(page);
    else location.replace(url);
    return "loaded";
  } catch {
    return activeController === controller ? "failed" : "superseded";
  } finally {
    if (activeController === controller) activeController = undefined;
  }
}
