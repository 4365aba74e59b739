import { type Allergen, isFreeOfAllergens } from "@cloche/domain";
import { delegateEvent, setText } from "./dom";
import { formatCount } from "./format-count";
import { addPageListener, emitPageEvent } from "./page-events";
import { scrollToResults } from "./search";
import { readStoredValue, writeStoredValue } from "./storage";

const STORAGE_KEY = "filters";

/** Each is the name of a checkbox, and of a `data-` attribute on the products that suit it. */
const DIETS = ["vegan", "gluten-free"];

/** The names of the checked inputs: diets and allergens to avoid. */
let activeFilters: string[] = [];

function findCheckboxes(): HTMLInputElement[] {
  return [...document.querySelectorAll<HTMLInputElement>("#filters input")];
}

export function countActiveFilters(): number {
  return activeFilters.length;
}

export function hasAllergenFilter(): boolean {
  return activeFilters.some((filter) => !DIETS.includes(filter));
}

export function matchesFilters(product: HTMLElement): boolean {
  return activeFilters.every((filter) => {
    if (DIETS.includes(filter)) return product.hasAttribute(`data-${filter}`);
    const allergens = product.dataset.allergens?.split(" ") as Allergen[] | undefined;
    return isFreeOfAllergens(allergens ?? null, [filter as Allergen]);
  });
}

function renderFilters(): void {
  for (const checkbox of findCheckboxes()) checkbox.checked = activeFilters.includes(checkbox.name);
  setText(".filter-count", activeFilters.length > 0 ? formatCount(activeFilters.length) : "");
}

function setFilters(filters: string[]): void {
  activeFilters = filters;
  writeStoredValue("sessionStorage", STORAGE_KEY, filters);
  renderFilters();
  emitPageEvent("criteriaChanged");
  if (filters.length > 0) scrollToResults();
}

export function startFilters(): void {
  activeFilters = (readStoredValue("sessionStorage", STORAGE_KEY) as string[] | null) ?? [];
  addPageListener("pageRendered", renderFilters);
  delegateEvent("change", "#filters", () => {
    const checkedInputs = findCheckboxes().filter(({ checked }) => checked);
    setFilters(checkedInputs.map(({ name }) => name));
  });
  delegateEvent("click", "#clear-filters", () => {
    setFilters([]);
  });
}
