import { formatMessage } from "../locales/format-message";
import { isAgeAnswered, isAgeRestricted } from "./age-gate";
import { findCategoryLink } from "./category-navigation";
import { findElements, setText } from "./dom";
import { countActiveFilters, hasAllergenFilter, matchesFilters } from "./filters";
import { formatCount } from "./format-count";
import { getPageData } from "./page-data";
import { addPageListener, emitPageEvent } from "./page-events";
import { createQueryMatcher, getQuery } from "./search";

function describeResults(resultCount: number): string {
  const { messages } = getPageData();
  const isNarrowed = getQuery() !== "" || countActiveFilters() > 0;
  if (!isNarrowed) return resultCount === 0 && isAgeAnswered() ? messages.ageRestricted : "";
  const summary =
    resultCount === 0
      ? messages.noResults
      : formatMessage(messages.resultCount, { count: formatCount(resultCount) });
  return hasAllergenFilter() ? `${summary}\n${messages.allergenCaution}` : summary;
}

/** Hides the products that the age gate, filters or search exclude, and emptied categories. */
function filterProducts(): void {
  const query = getQuery();
  const matchesQuery = createQueryMatcher(query);
  let resultCount = 0;
  for (const category of findElements(".category")) {
    let productCount = 0;
    for (const product of findElements(".product", category)) {
      const isVisible =
        !isAgeRestricted(product) && matchesFilters(product) && matchesQuery(product);
      product.toggleAttribute("hidden", !isVisible);
      if (isVisible) productCount++;
    }
    category.toggleAttribute("hidden", productCount === 0);
    category.style.setProperty("--product-count", String(productCount));
    findCategoryLink(category)?.toggleAttribute("hidden", productCount === 0);
    resultCount += productCount;
  }
  setText("#search-status", describeResults(resultCount));
  emitPageEvent("productsFiltered");
}

export function startProductVisibility(): void {
  addPageListener("pageRendered", filterProducts);
  addPageListener("criteriaChanged", filterProducts);
}
