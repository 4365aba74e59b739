import type { Product } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectMenuProducts } from "@/application/products";

/** What an owner should know about a menu's products before guests see them. */
export interface MenuReview {
  listedCount: number;
  hiddenCount: number;
  flaggedCount: number;
  undeclaredCount: number;
  hasAlcohol: boolean;
}

function reviewProducts(products: Product[]): MenuReview {
  return {
    listedCount: products.filter(({ hidden, flagged }) => !hidden && !flagged).length,
    hiddenCount: products.filter(({ hidden }) => hidden).length,
    flaggedCount: products.filter(({ flagged }) => flagged).length,
    undeclaredCount: products.filter(({ allergens }) => allergens === null).length,
    hasAlcohol: products.some(({ containsAlcohol }) => containsAlcohol),
  };
}

/** Takes `(state, menuId)`. The result keeps its identity until one of its values changes. */
export const selectMenuReview = createSelector([selectMenuProducts], reviewProducts, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});
