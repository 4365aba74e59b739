import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import {
  selectChangedMatchIds,
  selectSnapshotProducts,
  type MenuTree,
} from "@/application/products";
import { useAppSelector } from "@/application/store/hooks";
import type { ProductFilter } from "./product-filter.rules";
import { filterTree, listProductIds } from "./tree.rules";

/**
 * Applies `filter`, if there is one; it must keep its identity between renders. The whole tree is
 * filtered again only after an edit that changes what matches.
 */
export function useFilteredTree(tree: MenuTree, filter: ProductFilter | null): MenuTree {
  const snapshotProducts = useAppSelector((state) => filter && selectSnapshotProducts(state));
  const changedMatchIds = useAppSelector(
    (state) => filter && selectChangedMatchIds(state, filter),
    shallowEqual,
  );
  return useMemo(() => {
    if (!filter) return tree;
    const changedIds = new Set(changedMatchIds);
    const matchingIds = listProductIds(tree).filter((id) => {
      const product = snapshotProducts?.[id];
      const isSnapshotMatch = product !== undefined && filter(product);
      return changedIds.has(id) ? !isSnapshotMatch : isSnapshotMatch;
    });
    return filterTree(tree, matchingIds);
  }, [tree, filter, snapshotProducts, changedMatchIds]);
}
