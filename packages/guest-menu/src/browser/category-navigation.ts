import { centerInScroller, delegateEvent, findElement, findElements, markCurrent } from "./dom";
import { addPageListener } from "./page-events";

/** A category becomes current when its top edge is this close to the toolbar. */
const ACTIVATION_DISTANCE_PX = 48;

let frameRequestId = 0;

export function findCategoryLink(category: HTMLElement): HTMLElement | null {
  return document.getElementById(`link-${category.id}`);
}

function findCurrentCategory(): HTMLElement | undefined {
  const categories = findElements(".category:not([hidden])");
  const isAtEnd = scrollY > 0 && scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  if (isAtEnd) return categories.at(-1);
  const toolbarHeight = findElement(".toolbar")?.offsetHeight ?? 0;
  const hasStarted = (category: HTMLElement): boolean =>
    category.getBoundingClientRect().top <= toolbarHeight + ACTIVATION_DISTANCE_PX;
  return categories.findLast(hasStarted) ?? categories[0];
}

function updateCurrentLink(): void {
  const category = findCurrentCategory();
  const link = category && findCategoryLink(category);
  if (!link || link.hasAttribute("aria-current")) return;
  markCurrent(findElements(".categories a"), link);
  centerInScroller(link);
}

function scheduleUpdate(): void {
  cancelAnimationFrame(frameRequestId);
  frameRequestId = requestAnimationFrame(updateCurrentLink);
}

export function startCategoryNavigation(): void {
  addEventListener("scroll", scheduleUpdate);
  addPageListener("productsFiltered", scheduleUpdate);
  addPageListener("pageRendered", () => {
    requestAnimationFrame(() => {
      findElements("[data-switch][aria-current]").forEach(centerInScroller);
    });
  });
  // Scrolls without a history entry, so Back always leaves the product view or the menu.
  delegateEvent("click", "a[href^='#']", (link, event) => {
    event.preventDefault();
    const category = document.getElementById((link as HTMLAnchorElement).hash.slice(1));
    category?.scrollIntoView();
    category?.focus({ preventScroll: true });
  });
}
