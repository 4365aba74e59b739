import type { Product } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectCategoryIds } from "@/application/categories/categories.selectors";
import type { RootState } from "@/application/store/store.types";
import { selectSnapshotProducts } from "./product-filter.selectors";

const selectCategoryIdSet = createSelector([selectCategoryIds], (ids) => new Set(ids));

/**
 * Creates a selector that counts a menu's products that satisfy `predicate`. After an edit it reads
 * the changed products only, so a screen can subscribe to it on a menu of any size.
 */
export function createProductCountSelector(
  predicate: (product: Product) => boolean,
): (state: RootState, menuId: string) => number {
  function countMatches(
    products: (Product | null | undefined)[],
    categoryIds: Set<string>,
  ): number {
    return products.filter(
      (product) => product && categoryIds.has(product.categoryId) && predicate(product),
    ).length;
  }

  const selectSnapshotCount = createSelector(
    [selectSnapshotProducts, selectCategoryIdSet],
    (products, categoryIds) => countMatches(Object.values(products), categoryIds),
  );

  return createSelector(
    [
      selectSnapshotCount,
      selectSnapshotProducts,
      (state: RootState) => state.overlay.products.byId,
      selectCategoryIdSet,
    ],
    (snapshotCount, products, changes, categoryIds) => {
      const replacedProducts = Object.keys(changes).map((id) => products[id]);
      return (
        snapshotCount -
        countMatches(replacedProducts, categoryIds) +
        countMatches(Object.values(changes), categoryIds)
      );
    },
  );
}
