import type { LimitedResource } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectMenuIds } from "@/application/menus/menus.selectors";
import {
  selectAllCategoryIds,
  selectAllProductIds,
} from "@/application/products/products.selectors";

/** The venue's record counts, for `isWithinPlanLimit`. */
export const selectPlanUsage = createSelector(
  [selectMenuIds, selectAllCategoryIds, selectAllProductIds],
  (menuIds, categoryIds, productIds): Record<LimitedResource, number> => ({
    menus: menuIds.length,
    categories: categoryIds.length,
    products: productIds.length,
  }),
);
