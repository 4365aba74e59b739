import type { Product } from "@cloche/domain";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { selectMenuTree, type MenuTree } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { selectMenuReview } from "@/presentation/screens/menus/menu-review.selectors";
import { createProductSearch } from "@/presentation/screens/menus/product-filter.rules";
import { useFilteredTree } from "@/presentation/screens/menus/useFilteredTree";

export const FLAGGED_SCOPE = "flagged";

type EditorProps = FeatureScreenProps<MenuStackParams, "MenuEditor">;

export interface MenuFilter {
  query: string;
  setQuery: (query: string) => void;
  /** A category's ID, `FLAGGED_SCOPE`, or `null` for the whole menu. */
  scope: string | null;
  setScope: (scope: string | null) => void;
  flaggedCount: number;
  visibleTree: MenuTree;
  /** Whether `visibleTree` may lack some products of its categories. */
  isPartial: boolean;
}

function isFlagged({ flagged }: Product): boolean {
  return flagged;
}

/** The scope is the route's `filter` parameter, so that other screens and sheets can set it. */
export function useMenuFilter(): MenuFilter {
  const navigation = useNavigation<EditorProps["navigation"]>();
  const { menuId, filter } = useRoute<EditorProps["route"]>().params;
  const { defaultLang } = useCurrentVenue();
  const tree = useAppSelector((state) => selectMenuTree(state, menuId));
  const flaggedCount = useAppSelector((state) => selectMenuReview(state, menuId).flaggedCount);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());

  // A scope ends with its category, or with the last flagged product.
  const isFlaggedScope = filter === FLAGGED_SCOPE && flaggedCount > 0;
  const scopeNode = tree.find(({ categoryId }) => categoryId === filter);
  const categoryTree = useMemo(() => (scopeNode ? [scopeNode] : tree), [scopeNode, tree]);
  const scopeTree = useFilteredTree(categoryTree, isFlaggedScope ? isFlagged : null);
  const search = useMemo(
    () => createProductSearch(deferredQuery, defaultLang),
    [deferredQuery, defaultLang],
  );
  const visibleTree = useFilteredTree(scopeTree, deferredQuery ? search : null);

  return {
    query,
    setQuery,
    scope: isFlaggedScope ? FLAGGED_SCOPE : (scopeNode?.categoryId ?? null),
    setScope: (scope) => navigation.setParams({ filter: scope ?? undefined }),
    flaggedCount,
    visibleTree,
    isPartial: isFlaggedScope || deferredQuery !== "",
  };
}
