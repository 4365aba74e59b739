import { getLocalizedText, type Language, type Product } from "@cloche/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { createSearchMatcher } from "@/presentation/text/search.text";

export type ProductFilter = (product: Product) => boolean;

/**
 * Matches `query` against a product's name in `language`. Results are cached by record, so an edit
 * during a search normalises one name again.
 */
export function createProductSearch(query: string, language: Language): ProductFilter {
  const matchesQuery = createSearchMatcher(query);
  return weakMapMemoize((product: Product) =>
    matchesQuery(getLocalizedText(product.names, language)),
  );
}
