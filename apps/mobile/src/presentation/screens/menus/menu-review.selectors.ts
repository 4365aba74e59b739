import { createSelector } from "@reduxjs/toolkit";
import { createProductCountSelector } from "@/application/products";

/** Takes `(state, menuId)`. Counts what an owner should know before guests see a menu. */
export const selectMenuReview = createSelector(
  [
    createProductCountSelector(({ hidden, flagged }) => !hidden && !flagged),
    createProductCountSelector(({ hidden }) => hidden),
    createProductCountSelector(({ flagged }) => flagged),
    createProductCountSelector(({ allergens }) => allergens === null),
    createProductCountSelector(({ containsAlcohol }) => containsAlcohol),
  ],
  (listedCount, hiddenCount, flaggedCount, undeclaredCount, alcoholCount) => ({
    listedCount,
    hiddenCount,
    flaggedCount,
    undeclaredCount,
    alcoholCount,
  }),
);
