import { LIMITS, type LimitedResource } from "@cloche/domain";
import { useCallback } from "react";
import { selectCategoryIds } from "@/application/categories";
import { selectMenuIds } from "@/application/menus";
import { selectMenuProductCount } from "@/application/products";
import { useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { useToast } from "@/presentation/components";
import { usePaywall } from "@/presentation/hooks";
import { formatProductCount } from "@/presentation/text/count.text";

interface Capacity {
  selectIsFull: (state: RootState, menuId: string) => boolean;
  message: string;
}

const CAPACITIES: Record<LimitedResource, Capacity> = {
  menus: {
    selectIsFull: (state) => selectMenuIds(state).length >= LIMITS.menusPerVenue,
    message: `A venue can have ${LIMITS.menusPerVenue} menus. Delete one first.`,
  },
  categories: {
    selectIsFull: (state, menuId) =>
      selectCategoryIds(state, menuId).length >= LIMITS.categoriesPerMenu,
    message: `A menu can have ${LIMITS.categoriesPerMenu} categories. Delete one first.`,
  },
  products: {
    selectIsFull: (state, menuId) =>
      selectMenuProductCount(state, menuId) >= LIMITS.productsPerMenu,
    message: `A menu can have ${formatProductCount(LIMITS.productsPerMenu)}. Delete one first.`,
  },
};

type CapacityGuard = (resource: LimitedResource, menuId?: string) => boolean;

/** Returns a check that one more record fits the plan and the limits, which tells the user if not. */
export function useCapacityGuard(): CapacityGuard {
  const store = useAppStore();
  const showToast = useToast();
  const { requireFeature } = usePaywall();
  return useCallback<CapacityGuard>(
    (resource, menuId = "") => {
      if (!requireFeature(resource)) return false;
      const isFull = CAPACITIES[resource].selectIsFull(store.getState(), menuId);
      if (isFull) showToast(CAPACITIES[resource].message);
      return !isFull;
    },
    [store, showToast, requireFeature],
  );
}
