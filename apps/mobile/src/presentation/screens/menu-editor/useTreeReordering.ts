import { useMemo } from "react";
import { AccessibilityInfo } from "react-native";
import type { DragEndParams } from "react-native-draggable-flatlist";
import { reorderCategories, selectCategoryIds } from "@/application/categories";
import {
  moveProduct,
  reorderProducts,
  selectMenuTree,
  selectProductById,
} from "@/application/products";
import { useAppStore } from "@/application/store/hooks";
import { useDispatchWithToast } from "@/presentation/hooks";
import { moveByOffset, type MoveOffset } from "@/presentation/screens/menus/move.actions";
import {
  getDropPlacement,
  getDroppedCategoryOrder,
  getOffsetPlacement,
  type ProductPlacement,
  type TreeRow,
} from "@/presentation/screens/menus/tree.rules";

export interface TreeReordering {
  moveProductByOffset: (productId: string, offset: MoveOffset) => Promise<void>;
  moveCategoryByOffset: (categoryId: string, offset: MoveOffset) => Promise<void>;
  saveDrop: (drop: DragEndParams<TreeRow>) => Promise<void>;
}

function announcePosition(id: string, orderedIds: string[]): void {
  AccessibilityInfo.announceForAccessibility(
    `Moved to position ${orderedIds.indexOf(id) + 1} of ${orderedIds.length}`,
  );
}

export function useTreeReordering(menuId: string): TreeReordering {
  const store = useAppStore();
  const dispatchWithToast = useDispatchWithToast();

  return useMemo<TreeReordering>(() => {
    async function savePlacement(id: string, placement: ProductPlacement | null): Promise<void> {
      if (!placement) return;
      const { categoryId, productIds } = placement;
      const isSameCategory = selectProductById(store.getState(), id)?.categoryId === categoryId;
      const thunk = isSameCategory
        ? reorderProducts(categoryId, productIds)
        : moveProduct(id, categoryId, productIds);
      if (await dispatchWithToast(thunk)) announcePosition(id, productIds);
    }

    async function saveCategoryOrder(id: string, categoryIds: string[] | null): Promise<void> {
      if (!categoryIds) return;
      const isSaved = await dispatchWithToast(reorderCategories(menuId, categoryIds));
      if (isSaved) announcePosition(id, categoryIds);
    }

    return {
      moveProductByOffset: (id, offset) =>
        savePlacement(id, getOffsetPlacement(selectMenuTree(store.getState(), menuId), id, offset)),
      moveCategoryByOffset: (id, offset) =>
        saveCategoryOrder(
          id,
          moveByOffset(selectCategoryIds(store.getState(), menuId), id, offset),
        ),
      saveDrop: async ({ data: rows, from, to }) => {
        const row = rows[to];
        if (row?.type === "category") {
          await saveCategoryOrder(row.id, getDroppedCategoryOrder(rows, from, to));
        } else if (row) {
          const tree = selectMenuTree(store.getState(), menuId);
          await savePlacement(row.id, getDropPlacement(tree, row.id, rows[to - 1]));
        }
      },
    };
  }, [store, dispatchWithToast, menuId]);
}
