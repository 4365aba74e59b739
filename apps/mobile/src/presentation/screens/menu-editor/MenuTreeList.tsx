import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { RefreshControl } from "react-native-gesture-handler";
import type { MenuTree } from "@/application/products";
import type { CheckedState } from "@/presentation/components";
import { useSnapshotRefreshControl } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { flattenTree, type TreeRow } from "@/presentation/screens/menus/tree.rules";
import { useReorderableRows } from "@/presentation/screens/menus/useReorderableRows";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { CategoryRow } from "./CategoryRow";
import { ProductRow } from "./ProductRow";
import type { IdSet } from "./useIdSet";
import { useTreeReordering } from "./useTreeReordering";

/** In screen heights. Every mounted row holds animated values, so the default of 21 is costly. */
const WINDOW_SIZE = 7;

interface MenuTreeListProps {
  menuId: string;
  /** The displayed part of the menu. */
  tree: MenuTree;
  /** Absent while a search displays every match, which also turns reordering off. */
  collapsed: IdSet | undefined;
  /** Absent unless the editor is selecting. */
  selection: IdSet | undefined;
  onOpenCategoryActions: (categoryId: string) => void;
  onOpenProductActions: (productId: string) => void;
  header: ReactElement;
  emptyState: ReactElement;
}

function findProductIds(tree: MenuTree, categoryId: string): string[] {
  return tree.find((node) => node.categoryId === categoryId)?.productIds ?? [];
}

function getCheckedState(productIds: string[], selectedIds: ReadonlySet<string>): CheckedState {
  const selectedCount = productIds.filter((id) => selectedIds.has(id)).length;
  return selectedCount > 0 && (selectedCount === productIds.length || "mixed");
}

/** Categories and products in one flat list, because nested draggable lists do not work. */
export function MenuTreeList({
  menuId,
  tree,
  collapsed,
  selection,
  onOpenCategoryActions,
  onOpenProductActions,
  header,
  emptyState,
}: MenuTreeListProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const refreshControl = useSnapshotRefreshControl();
  const { moveProductByOffset, moveCategoryByOffset, saveDrop } = useTreeReordering(menuId);
  const { ids: collapsedIds, toggleIds: toggleCollapsed } = collapsed ?? {};
  const toggleSelected = selection?.toggleIds;
  const rows = useMemo(() => flattenTree(tree, collapsedIds), [tree, collapsedIds]);
  const { listProps, isDragging } = useReorderableRows(rows, saveDrop);
  const canReorder = collapsed !== undefined && selection === undefined;

  const pressProduct = useCallback(
    (productId: string) => {
      if (toggleSelected) toggleSelected([productId]);
      else
        navigation.navigate("MenuStack", { screen: "ProductForm", params: { menuId, productId } });
    },
    [navigation, menuId, toggleSelected],
  );
  const pressCategory = useCallback((id: string) => toggleCollapsed?.([id]), [toggleCollapsed]);
  const checkCategory = useCallback(
    (id: string) => toggleSelected?.(findProductIds(tree, id)),
    [tree, toggleSelected],
  );

  function renderRow({
    item: { type, id },
    drag,
    isActive,
  }: RenderItemParams<TreeRow>): ReactElement {
    return type === "product" ? (
      <ProductRow
        id={id}
        now={now}
        checkedState={selection?.ids.has(id)}
        isDragged={isActive}
        onDragStart={canReorder ? drag : undefined}
        onPress={pressProduct}
        onMove={moveProductByOffset}
        onOpenActions={onOpenProductActions}
      />
    ) : (
      <CategoryRow
        id={id}
        now={now}
        checkedState={selection && getCheckedState(findProductIds(tree, id), selection.ids)}
        isCollapsed={collapsedIds?.has(id) ?? false}
        isDragged={isActive}
        onDragStart={canReorder && tree.length > 1 ? drag : undefined}
        onPress={pressCategory}
        onCheck={checkCategory}
        onMove={moveCategoryByOffset}
        onOpenActions={onOpenCategoryActions}
      />
    );
  }

  return (
    <DraggableFlatList
      {...listProps}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={WINDOW_SIZE}
      // On Android, this list's scroll handler cancels React Native's own RefreshControl, and an
      // enabled one takes over a downward drag at the top of the list.
      refreshControl={<RefreshControl {...refreshControl.props} enabled={!isDragging} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      containerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
