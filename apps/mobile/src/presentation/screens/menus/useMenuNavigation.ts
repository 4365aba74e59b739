import { useMemo } from "react";
import { selectCategoryIds } from "@/application/categories";
import { useAppStore } from "@/application/store/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { usePaywall } from "@/presentation/hooks";
import { useCapacityGuard } from "./useCapacityGuard";

export interface MenuNavigation {
  openEditor: (menuId: string, filter?: "flagged") => void;
  openUndeclaredAllergens: (menuId: string) => void;
  openNewMenu: () => void;
  openNewCategory: (menuId: string) => void;
  /** In a menu without categories, the category form comes first. */
  openNewProduct: (menuId: string, categoryId?: string) => void;
  openImport: (menuId?: string) => void;
}

/** Opens the menu screens. Where the plan forbids a form, the paywall opens in its place. */
export function useMenuNavigation(): MenuNavigation {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { runWithFeature } = usePaywall();
  const requireCapacity = useCapacityGuard();

  return useMemo<MenuNavigation>(
    () => ({
      openEditor: (menuId, filter) =>
        navigation.navigate("MenuStack", { screen: "MenuEditor", params: { menuId, filter } }),
      openUndeclaredAllergens: (menuId) =>
        navigation.navigate("MenuStack", { screen: "UndeclaredAllergens", params: { menuId } }),
      openNewMenu: () =>
        runWithFeature("menus", () => {
          if (!requireCapacity("menus")) return;
          navigation.navigate("MenuStack", { screen: "MenuForm", params: {} });
        }),
      openNewCategory: (menuId) =>
        runWithFeature("categories", () => {
          if (!requireCapacity("categories", menuId)) return;
          navigation.navigate("MenuStack", { screen: "CategoryForm", params: { menuId } });
        }),
      openNewProduct: (menuId, categoryId = selectCategoryIds(store.getState(), menuId)[0]) =>
        runWithFeature("products", () => {
          if (!requireCapacity("products", menuId)) return;
          if (categoryId) {
            const params = { menuId, categoryId };
            navigation.navigate("MenuStack", { screen: "ProductForm", params });
          } else if (requireCapacity("categories", menuId)) {
            const params = { menuId, continuesToProduct: true };
            navigation.navigate("MenuStack", { screen: "CategoryForm", params });
          }
        }),
      openImport: (menuId) =>
        runWithFeature("import", () =>
          navigation.navigate("ImportStack", { screen: "Import", params: { menuId } }),
        ),
    }),
    [navigation, store, runWithFeature, requireCapacity],
  );
}
