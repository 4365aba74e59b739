import type { Menu } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { selectCategoryIds } from "@/application/categories";
import { deleteMenu, selectMenus } from "@/application/menus";
import { selectMenuProductCount } from "@/application/products";
import { useAppSelector } from "@/application/store/hooks";
import { selectMenuTableCount } from "@/application/tables";
import { BottomSheet, Button, RadioRow, Text, type SheetProps } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import { formatCount, formatProductCount } from "@/presentation/text/count.text";

interface DeleteMenuSheetProps extends SheetProps {
  menu: Menu;
  onDelete?: () => void;
}

export function DeleteMenuSheet({
  menu,
  onDelete,
  ...sheetProps
}: DeleteMenuSheetProps): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const otherMenus = useAppSelector(selectMenus).filter(({ id }) => id !== menu.id);
  const categoryCount = useAppSelector((state) => selectCategoryIds(state, menu.id).length);
  const productCount = useAppSelector((state) => selectMenuProductCount(state, menu.id));
  const tableCount = useAppSelector((state) => selectMenuTableCount(state, menu.id));
  const [replacementId, setReplacementId] = useState<string>();
  const replacement = otherMenus.find(({ id }) => id === replacementId);
  const hasListedMenu = otherMenus.some(({ published, unlisted }) => published && !unlisted);

  async function confirmDeletion(): Promise<void> {
    sheetProps.onClose();
    onDelete?.();
    await dispatchWithToast(deleteMenu(menu.id, replacement?.id), "Menu deleted");
  }

  return (
    <BottomSheet
      title={`Delete ${menu.name}?`}
      footer={<Button variant="danger" label="Delete menu" onPress={confirmDeletion} />}
      {...sheetProps}
    >
      <Text>
        {`This also deletes ${formatCount(categoryCount, "category", "categories")} and ${formatProductCount(productCount)}, with their photos and 3D models. It can't be undone.`}
      </Text>
      {tableCount > 0 && (
        <View role="radiogroup">
          <Text variant="bodyStrong">
            {`This menu is on ${formatCount(tableCount, "table")}. What should the printed codes open instead?`}
          </Text>
          <RadioRow
            title="Your venue's page"
            subtitle={
              hasListedMenu
                ? "With all your published menus"
                : "Without a menu until you publish one"
            }
            isSelected={!replacement}
            onPress={() => setReplacementId(undefined)}
          />
          {otherMenus.map(({ id, name, published }) => (
            <RadioRow
              key={id}
              title={name}
              subtitle={published ? undefined : "Not published yet"}
              isSelected={id === replacement?.id}
              onPress={() => setReplacementId(id)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}
