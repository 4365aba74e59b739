import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { selectProductById, type MenuTree } from "@/application/products";
import { useAppSelector } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { filterTree, listProductIds } from "./tree.rules";
import type { ProductFilter } from "./product-filter.rules";

function selectMatchingIds(state: RootState, tree: MenuTree, filter: ProductFilter): string[] {
  return listProductIds(tree).filter((id) => {
    const product = selectProductById(state, id);
    return product !== undefined && filter(product);
  });
}

/** Applies `filter`, if there is one. An edit changes the result only by changing what matches. */
export function useFilteredTree(tree: MenuTree, filter: ProductFilter | null): MenuTree {
  const matchingIds = useAppSelector(
    (state) => filter && selectMatchingIds(state, tree, filter),
    shallowEqual,
  );
  return useMemo(() => (matchingIds ? filterTree(tree, matchingIds) : tree), [tree, matchingIds]);
}
