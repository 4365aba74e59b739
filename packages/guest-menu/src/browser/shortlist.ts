import { isAgeConfirmed, isAgeRestricted } from "./age-gate";
import { createElement, delegateEvent, findElement, findElements, setText } from "./dom";
import { formatCount } from "./format-count";
import { getPageData } from "./page-data";
import { addPageListener } from "./page-events";
import { findOpenProduct, findProduct, getProductName } from "./product-view";
import { closeSheet } from "./sheets";
import { readStoredValue, writeStoredValue } from "./storage";

/** A list belongs to one visit. */
const MAX_AGE_MS = 12 * 3_600_000;

/** Entries copy their product's fields, because a list can span several menus. */
interface ShortlistEntry {
  id: string;
  menuId: string | null;
  isAgeGated: boolean;
  name: string;
  venueName: string;
  quantity: number;
  addedAt: number;
}

let entries: ShortlistEntry[] = [];

function getStorageKey(): string {
  return `shortlist.${String(getPageData().venueId)}`;
}

function getNames(product: HTMLElement): Pick<ShortlistEntry, "name" | "venueName"> {
  const name = getProductName(product);
  return { name, venueName: product.dataset.venueName ?? name };
}

function getVisibleEntries(): ShortlistEntry[] {
  return entries.filter(({ id, isAgeGated }) => {
    const product = findProduct(id);
    return product ? !isAgeRestricted(product) : !isAgeGated || isAgeConfirmed();
  });
}

function saveEntries(nextEntries: ShortlistEntry[]): void {
  entries = nextEntries.filter(({ quantity }) => quantity > 0);
  writeStoredValue("localStorage", getStorageKey(), entries);
  renderIndicators();
}

/** Returns why `entry` cannot be ordered. The page knows this for its own menu only. */
function describeUnavailability(entry: ShortlistEntry): string | undefined {
  const product = findProduct(entry.id);
  if (product) return findElement(".badges strong", product)?.textContent;
  const { menuId, isExcerpt, messages } = getPageData();
  return entry.menuId === menuId && !isExcerpt ? messages.unavailable : undefined;
}

function createRow(entry: ShortlistEntry): HTMLElement {
  const { messages, venueLanguage } = getPageData();
  const product = findProduct(entry.id);
  const { name, venueName } = product ? getNames(product) : entry;
  const unavailability = describeUnavailability(entry);
  const note = [name !== venueName && name, unavailability].filter(Boolean).join(" · ");
  const names = createElement(
    "p",
    {},
    createElement("strong", { lang: venueLanguage }, createElement("bdi", {}, venueName)),
    createElement("small", {}, note),
  );
  const quantity = createElement("output", {}, formatCount(entry.quantity));

  const createStepButton = (step: number, symbol: string, label: string): HTMLElement => {
    const attributes = { class: "button", "aria-label": `${label}: ${name}` };
    const button = createElement("button", attributes, symbol);
    button.onclick = () => {
      entry.quantity += step;
      quantity.textContent = formatCount(entry.quantity);
      if (entry.quantity === 0) {
        button.closest("li")?.remove();
        findElement("#shortlist button")?.focus();
      }
      saveEntries(entries);
    };
    return button;
  };
  const decrease = createStepButton(-1, "−", messages.decrease);
  const increase = createStepButton(1, "+", messages.increase);
  return createElement(
    "li",
    unavailability ? { class: "is-unavailable" } : {},
    names,
    createElement("div", { class: "stepper" }, decrease, quantity, increase),
  );
}

/** Updates the floating button, the marks in the menu and the product view's toggle. */
function renderIndicators(): void {
  const totalCount = getVisibleEntries().reduce((sum, { quantity }) => sum + quantity, 0);
  findElement("#shortlist-button")?.toggleAttribute(
    "hidden",
    totalCount === 0 || !findElement("#shortlist"),
  );
  if (totalCount === 0) closeSheet("shortlist");
  else setText("#shortlist-button .count", formatCount(totalCount));

  for (const product of findElements(".is-shortlisted")) product.classList.remove("is-shortlisted");
  for (const { id } of entries) findProduct(id)?.classList.add("is-shortlisted");

  const { messages } = getPageData();
  const isListed = findOpenProduct()?.matches(".is-shortlisted");
  setText("#shortlist-toggle", isListed ? messages.removeFromShortlist : messages.addToShortlist);
}

function renderShortlist(): void {
  findElement("#shortlist-rows")?.replaceChildren(...getVisibleEntries().map(createRow));
  renderIndicators();
}

function toggleOpenProduct(): void {
  const product = findOpenProduct();
  if (!product) return;
  const otherEntries = entries.filter(({ id }) => id !== product.id);
  const newEntry = {
    id: product.id,
    menuId: getPageData().menuId,
    isAgeGated: product.hasAttribute("data-age-gated"),
    ...getNames(product),
    quantity: 1,
    addedAt: Date.now(),
  };
  saveEntries(otherEntries.length < entries.length ? otherEntries : [...entries, newEntry]);
}

export function startShortlist(): void {
  const storedEntries = readStoredValue("localStorage", getStorageKey()) as ShortlistEntry[] | null;
  entries = storedEntries?.filter(({ addedAt }) => Date.now() - addedAt < MAX_AGE_MS) ?? [];
  addPageListener("pageRendered", renderShortlist);
  addPageListener("productOpened", renderIndicators);
  addPageListener("criteriaChanged", renderIndicators);
  delegateEvent("click", "#shortlist-button", renderShortlist);
  delegateEvent("click", "#shortlist-toggle", toggleOpenProduct);
}
