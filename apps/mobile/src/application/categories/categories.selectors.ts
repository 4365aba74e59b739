import type { Category } from "@cloche/domain";
import { findRecord, listChildIds } from "@/application/snapshot/collection.queries";
import { createChildrenSelector } from "@/application/snapshot/collection.selectors";
import type { RootState } from "@/application/store/store.types";

/** Takes `(state, menuId)`. */
export const selectCategories = createChildrenSelector("categories");

export function selectCategoryIds(state: RootState, menuId: string): string[] {
  return listChildIds(state, "categories", menuId);
}

export function selectCategoryById(state: RootState, categoryId: string): Category | undefined {
  return findRecord(state, "categories", categoryId);
}
