import type { Product } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectCategoryIds } from "@/application/categories/categories.selectors";
import { selectMenuIds } from "@/application/menus/menus.selectors";
import {
  findRecord,
  listChildIds,
  resolveChildIds,
  resolveChildren,
} from "@/application/snapshot/collection.queries";
import type { Collection } from "@/application/snapshot/collection.types";
import type { RootState } from "@/application/store/store.types";

export type MenuTree = { categoryId: string; productIds: string[] }[];

export function selectProductById(state: RootState, productId: string): Product | undefined {
  return findRecord(state, "products", productId);
}

export function selectProductIds(state: RootState, categoryId: string): string[] {
  return listChildIds(state, "products", categoryId);
}

/** Takes `(state, menuId)`. It holds IDs only, so an edit of a product's fields leaves it unchanged. */
export const selectMenuTree = createSelector(
  [
    selectCategoryIds,
    (state: RootState) => state.snapshot.products.idsByParent,
    (state: RootState) => state.overlay.products.idsByParent,
  ],
  (categoryIds, base, changes): MenuTree =>
    categoryIds.map((categoryId) => ({
      categoryId,
      productIds: resolveChildIds(base, changes, categoryId),
    })),
);

/** Takes `(state, menuId)`. */
export const selectMenuProductCount = createSelector([selectMenuTree], (tree) =>
  tree.reduce((count, { productIds }) => count + productIds.length, 0),
);

function listProducts(
  categoryIds: string[],
  base: Collection<Product>,
  changes: Collection<Product | null>,
): Product[] {
  return categoryIds.flatMap((categoryId) => resolveChildren(base, changes, categoryId));
}

/** Takes `(state, menuId)`. Each product edit recomputes it in linear time. */
export const selectMenuProducts = createSelector(
  [
    selectCategoryIds,
    (state: RootState) => state.snapshot.products,
    (state: RootState) => state.overlay.products,
  ],
  listProducts,
);

export const selectAllCategoryIds = createSelector(
  [
    selectMenuIds,
    (state: RootState) => state.snapshot.categories.idsByParent,
    (state: RootState) => state.overlay.categories.idsByParent,
  ],
  (menuIds, base, changes) => menuIds.flatMap((menuId) => resolveChildIds(base, changes, menuId)),
);

/** The IDs of every menu's products. An edit of a product's fields leaves it unchanged. */
export const selectAllProductIds = createSelector(
  [
    selectAllCategoryIds,
    (state: RootState) => state.snapshot.products.idsByParent,
    (state: RootState) => state.overlay.products.idsByParent,
  ],
  (categoryIds, base, changes) => categoryIds.flatMap((id) => resolveChildIds(base, changes, id)),
);
