import { getLocalizedText } from "@cloche/domain";
import type { ReactElement } from "react";
import { deleteCategory, selectCategoryById, selectCategoryIds } from "@/application/categories";
import { selectProductIds } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { ActionSheet, confirmAction, type SheetProps } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatProductCount } from "@/presentation/text/count.text";
import { useTreeReordering } from "./useTreeReordering";

interface CategoryActionSheetProps extends SheetProps {
  menuId: string;
  categoryId: string;
  onSelectProducts: (productIds: string[]) => void;
}

export function CategoryActionSheet({
  menuId,
  categoryId,
  onSelectProducts,
  ...sheetProps
}: CategoryActionSheetProps): ReactElement | null {
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const { defaultLang } = useCurrentVenue();
  const { moveCategoryByOffset } = useTreeReordering(menuId);
  const category = useAppSelector((state) => selectCategoryById(state, categoryId));
  const categoryIds = useAppSelector((state) => selectCategoryIds(state, menuId));
  const productIds = useAppSelector((state) => selectProductIds(state, categoryId));
  if (!category) return null;

  const name = getLocalizedText(category.names, defaultLang);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        productIds.length > 0
          ? `This also deletes its ${formatProductCount(productIds.length)}, with any photos and 3D models. It can't be undone.`
          : "It has no items.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await dispatchWithToast(deleteCategory(categoryId), "Category deleted");
  }

  return (
    <ActionSheet
      title={name}
      actions={[
        {
          label: "Rename or schedule",
          icon: "create-outline",
          onPress: () =>
            navigation.navigate("MenuStack", {
              screen: "CategoryForm",
              params: { menuId, categoryId },
            }),
        },
        {
          label: "Select its items",
          icon: "checkbox-outline",
          disabled: productIds.length === 0,
          onPress: () => onSelectProducts(productIds),
        },
        {
          label: "Move up",
          icon: "arrow-up-outline",
          disabled: categoryId === categoryIds[0],
          onPress: () => moveCategoryByOffset(categoryId, -1),
        },
        {
          label: "Move down",
          icon: "arrow-down-outline",
          disabled: categoryId === categoryIds.at(-1),
          onPress: () => moveCategoryByOffset(categoryId, 1),
        },
        { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
      ]}
      {...sheetProps}
    />
  );
}
