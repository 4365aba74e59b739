import morphdom from "morphdom";
import { findElement, findElements, setText } from "./dom";
import { emitPageEvent } from "./page-events";

/** Copies the guest's own state to `next`, and returns whether `current` needs an update. */
function prepareElementUpdate(current: HTMLElement, next: HTMLElement): boolean {
  if (current.hasAttribute("data-preserve") || current.isEqualNode(next)) return false;
  next.toggleAttribute("open", current.hasAttribute("open"));
  if (current.matches("input, textarea, select")) {
    (next as HTMLInputElement).value = (current as HTMLInputElement).value;
  }
  return true;
}

/** Returns the first product in the viewport that `nextPage` also has. */
function findScrollAnchor(nextPage: Document): HTMLElement | undefined {
  const toolbarBox = findElement(".toolbar")?.getBoundingClientRect();
  if (!toolbarBox || toolbarBox.top > 1) return undefined;
  const isCandidate = (element: HTMLElement): boolean =>
    element.getBoundingClientRect().bottom > toolbarBox.bottom &&
    nextPage.getElementById(element.id) !== null;
  // Measuring a product above the viewport would force its layout, so those categories are skipped.
  for (const category of findElements(".category").filter(isCandidate)) {
    const product = findElements(".product", category).find(isCandidate);
    if (product) return product;
  }
  return undefined;
}

/**
 * Changes the document to match `nextPage`. Keeps the scroll position, focus, open dialogs,
 * field values, and the children of elements marked `data-preserve`.
 */
export function updatePage(nextPage: Document): void {
  const anchor = findScrollAnchor(nextPage);
  const previousTop = anchor?.getBoundingClientRect().top ?? 0;

  document.title = nextPage.title;
  document.documentElement.lang = nextPage.documentElement.lang;
  document.dir = nextPage.dir;
  setText("#page-css", findElement("#page-css", nextPage)?.textContent ?? "");
  morphdom(document.body, nextPage.body, { onBeforeElUpdated: prepareElementUpdate });
  emitPageEvent("pageRendered");

  if (anchor?.offsetParent) scrollBy(0, anchor.getBoundingClientRect().top - previousTop);
}

export function parsePage(html: string): Document {
  return new DOMParser().parseFromString(html, "text/html");
}
