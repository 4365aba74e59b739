import type { Menu } from "@cloche/domain";
import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { selectMenuById } from "@/application/menus";
import { selectMenuTree } from "@/application/products";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  Button,
  DeletedRecordScreen,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
  SearchField,
} from "@/presentation/components";
import { useDisclosure, usePaywall, useSheetTarget } from "@/presentation/hooks";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { MenuActionSheet } from "@/presentation/screens/menus/MenuActionSheet";
import { PublishSheet } from "@/presentation/screens/menus/PublishSheet";
import { listProductIds } from "@/presentation/screens/menus/tree.rules";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { CategoryActionSheet } from "./CategoryActionSheet";
import { CategoryChips } from "./CategoryChips";
import { MenuSummary } from "./MenuSummary";
import { MenuTreeList } from "./MenuTreeList";
import { ProductActionSheet } from "./ProductActionSheet";
import { useIdSet } from "./useIdSet";
import { useMenuFilter } from "./useMenuFilter";

function EditorHeader({ menu }: { menu: Menu }): ReactElement {
  const navigation = useAppNavigation();
  const { openNewProduct } = useMenuNavigation();
  const actionSheet = useDisclosure();
  return (
    <>
      <ScreenHeader
        title={menu.name}
        actions={[
          {
            label: "Preview",
            icon: "eye-outline",
            onPress: () =>
              navigation.navigate("DesignStack", {
                screen: "Preview",
                params: { menuId: menu.id },
              }),
          },
          {
            label: "Menu actions",
            icon: "ellipsis-horizontal-circle-outline",
            onPress: actionSheet.open,
          },
          { label: "Add item", icon: "add", onPress: () => openNewProduct(menu.id) },
        ]}
      />
      <MenuActionSheet
        menu={menu}
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        onDelete={() => navigation.goBack()}
      />
    </>
  );
}

function PublishButton({ menu }: { menu: Menu }): ReactElement {
  const { runWithFeature } = usePaywall();
  const sheet = useDisclosure();
  return (
    <>
      <Button label="Publish" onPress={() => runWithFeature("publishing", sheet.open)} />
      <PublishSheet menu={menu} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function EmptyMenu({ menu }: { menu: Menu }): ReactElement {
  const { openNewCategory, openImport } = useMenuNavigation();
  return (
    <ScreenContainer layout="fill">
      <EditorHeader menu={menu} />
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="list-outline"
          title="This menu is empty"
          message="Start with a category, such as Starters or Cocktails, then add its items."
          action={{ label: "Add category", onPress: () => openNewCategory(menu.id) }}
          secondaryAction={{ label: "Import from link", onPress: () => openImport(menu.id) }}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

function MenuEditor({ menu }: { menu: Menu }): ReactElement {
  const tree = useAppSelector((state) => selectMenuTree(state, menu.id));
  const filter = useMenuFilter();
  const collapsed = useIdSet();
  const selection = useIdSet();
  const [isSelecting, setIsSelecting] = useState(false);
  const categorySheet = useSheetTarget<string>();
  const { open: openProductSheet, ...productSheet } = useSheetTarget<string[]>();
  const openProductActions = useCallback(
    (id: string) => openProductSheet([id]),
    [openProductSheet],
  );
  // In menu order, and without products that were deleted meanwhile.
  const selectedIds = isSelecting ? listProductIds(tree).filter((id) => selection.ids.has(id)) : [];

  function startSelection(productIds: string[] = []): void {
    setIsSelecting(true);
    selection.toggleIds(productIds);
  }

  function endSelection(): void {
    setIsSelecting(false);
    selection.clearIds();
  }

  usePreventRemove(isSelecting, endSelection);

  const selectionFooter = (
    <View style={styles.selectionFooter}>
      <Button
        variant="secondary"
        label="Select all"
        style={styles.footerButton}
        onPress={() => selection.toggleIds(listProductIds(filter.visibleTree))}
      />
      <Button
        label="Edit selected"
        disabled={selectedIds.length === 0}
        style={styles.footerButton}
        onPress={() => openProductSheet(selectedIds)}
      />
    </View>
  );

  return (
    <ScreenContainer
      layout="fill"
      footer={isSelecting ? selectionFooter : !menu.published && <PublishButton menu={menu} />}
    >
      {isSelecting ? (
        <ScreenHeader
          title={`${selectedIds.length} selected`}
          actions={[{ label: "Done", onPress: endSelection }]}
        />
      ) : (
        <EditorHeader menu={menu} />
      )}
      <SearchField
        label="Search this menu"
        value={filter.query}
        onChangeText={filter.setQuery}
        style={styles.search}
      />
      <CategoryChips menuId={menu.id} filter={filter} />
      <MenuTreeList
        menuId={menu.id}
        tree={filter.visibleTree}
        collapsed={filter.isPartial ? undefined : collapsed}
        selection={isSelecting ? selection : undefined}
        onOpenCategoryActions={categorySheet.open}
        onOpenProductActions={openProductActions}
        header={
          <MenuSummary
            menu={menu}
            filter={filter}
            collapsed={collapsed}
            onStartSelection={isSelecting ? undefined : startSelection}
          />
        }
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No item matches"
            message="Try a shorter word, or another category."
          />
        }
      />
      {categorySheet.target !== undefined && (
        <CategoryActionSheet
          menuId={menu.id}
          categoryId={categorySheet.target}
          isOpen={categorySheet.isOpen}
          onClose={categorySheet.close}
          onSelectProducts={startSelection}
        />
      )}
      {productSheet.target && (
        <ProductActionSheet
          menuId={menu.id}
          productIds={productSheet.target}
          isOpen={productSheet.isOpen}
          onClose={productSheet.close}
          onApplied={endSelection}
        />
      )}
    </ScreenContainer>
  );
}

export function MenuEditorScreen({
  route,
}: FeatureScreenProps<MenuStackParams, "MenuEditor">): ReactElement {
  const { menuId } = route.params;
  const menu = useAppSelector((state) => selectMenuById(state, menuId));
  const isEmpty = useAppSelector((state) => selectMenuTree(state, menuId).length === 0);
  if (!menu) return <DeletedRecordScreen noun="menu" />;
  return isEmpty ? <EmptyMenu menu={menu} /> : <MenuEditor menu={menu} />;
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.screen, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  emptyContent: { flexGrow: 1 },
  selectionFooter: { flexDirection: "row", gap: SPACING.sm },
  footerButton: { flex: 1 },
});
