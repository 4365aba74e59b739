import { QUERY_PARAMETERS } from "../page/page-contract";
import { createElement, delegateEvent, findElements } from "./dom";
import { getPageData } from "./page-data";
import { loadPage } from "./page-loader";
import { addQueryParameter, getMenuUrl, getQueryParameter, setMenuUrl } from "./page-url";
import { readStoredValue, writeStoredValue } from "./storage";
import { hideToast, showToast } from "./toasts";

const LANGUAGE_KEY = "language";

async function switchPage(link: HTMLAnchorElement): Promise<void> {
  const { hreflang } = link;
  const url = new URL(link.href);
  hideToast("load-failed");
  link.setAttribute("aria-busy", "true");
  const result = await loadPage(url);
  link.removeAttribute("aria-busy");

  if (result === "loaded") {
    setMenuUrl(url);
    hideToast("offline");
    if (hreflang) writeStoredValue("localStorage", LANGUAGE_KEY, hreflang);
  } else if (result === "failed") {
    const { messages } = getPageData();
    const retryButton = createElement("button", { class: "button" }, messages.retry);
    retryButton.onclick = () => void switchPage(link);
    showToast("load-failed", messages.loadFailed, retryButton);
  }
}

/** Puts the language chosen on an earlier visit in the URL. Returns whether the URL changed. */
export function restoreLanguage(): boolean {
  const language = readStoredValue("localStorage", LANGUAGE_KEY);
  const link = findElements(".languages a:not([aria-current])").find(
    ({ lang }) => lang === language,
  );
  if (!link || getQueryParameter(QUERY_PARAMETERS.language)) return false;
  setMenuUrl(addQueryParameter(getMenuUrl(), QUERY_PARAMETERS.language, link.lang));
  return true;
}

/** Follows language and menu links in place, so a failed request keeps the page. */
export function startPageSwitching(): void {
  delegateEvent("click", "[data-switch]", (link, event) => {
    event.preventDefault();
    void switchPage(link as HTMLAnchorElement);
  });
}
