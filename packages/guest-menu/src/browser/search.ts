import { delegateEvent, findElement, findElements } from "./dom";
import { normalizeSearchText, splitQueryWords } from "./normalize-search-text";
import { addPageListener, emitPageEvent } from "./page-events";

const SEARCHED_SELECTOR = "h3, .description, .variants li > :first-child, .badges span";

/** Filled on the first search, so loading the page does no work for each product. */
const searchTextByProduct = new Map<HTMLElement, string>();

function getSearchText(product: HTMLElement): string {
  let text = searchTextByProduct.get(product);
  if (text === undefined) {
    const categoryName = product.closest(".category")?.firstElementChild?.textContent;
    const parts = findElements(SEARCHED_SELECTOR, product).map((part) => part.textContent);
    text = normalizeSearchText([...parts, categoryName, product.dataset.venueName].join(" "));
    searchTextByProduct.set(product, text);
  }
  return text;
}

export function getQuery(): string {
  return document.querySelector<HTMLInputElement>("#query")?.value.trim() ?? "";
}

/** Returns a test for products that contain every word of `query`, in any order. */
export function createQueryMatcher(query: string): (product: HTMLElement) => boolean {
  const words = splitQueryWords(query);
  return (product) => words.every((word) => getSearchText(product).includes(word));
}

export function scrollToResults(): void {
  findElement("#search-status")?.scrollIntoView();
}

export function startSearch(): void {
  addPageListener("pageRendered", () => {
    searchTextByProduct.clear();
  });
  delegateEvent("input", "#query", () => {
    emitPageEvent("criteriaChanged");
    // Leaves the space above the on-screen keyboard to the results.
    scrollToResults();
  });
  delegateEvent("submit", "#search", (_form, event) => {
    event.preventDefault();
    findElement("#menu")?.focus({ preventScroll: true });
  });
}
