import { LIMITS, type Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { shareMenuCsv } from "@/application/import";
import { duplicateMenu, setMenuPublished } from "@/application/menus";
import { useServices } from "@/application/services/useServices";
import {
  ActionSheet,
  confirmAction,
  type IconName,
  type SheetAction,
  type SheetProps,
} from "@/presentation/components";
import { useDisclosure, useDispatchWithToast, usePaywall } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { DeleteMenuSheet } from "./DeleteMenuSheet";
import { PublishSheet } from "./PublishSheet";
import { useCapacityGuard } from "./useCapacityGuard";
import { useMenuNavigation } from "./useMenuNavigation";

const DESIGN_SCREENS = [
  { screen: "Design", icon: "color-palette-outline" },
  { screen: "Campaigns", icon: "megaphone-outline" },
  { screen: "Translations", icon: "language-outline" },
] as const satisfies { screen: string; icon: IconName }[];

interface MenuActionSheetProps extends SheetProps {
  menu: Menu;
  onDelete?: () => void;
}

export function MenuActionSheet({
  menu,
  onDelete,
  ...sheetProps
}: MenuActionSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const { createId } = useServices();
  const { runWithFeature } = usePaywall();
  const requireCapacity = useCapacityGuard();
  const { openImport } = useMenuNavigation();
  const publishSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const params = { menuId: menu.id };

  async function unpublishMenu(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unpublish ${menu.name}?`,
      message: "Guests stop seeing it at once. Nothing is deleted, and printed codes stay valid.",
      confirmLabel: "Unpublish",
      isDestructive: true,
    });
    if (isConfirmed) await dispatchWithToast(setMenuPublished(menu.id, false), "Menu unpublished");
  }

  async function copyMenu(): Promise<void> {
    if (!requireCapacity("menus")) return;
    const copyName = `${menu.name} (copy)`;
    const name = copyName.length <= LIMITS.nameLength ? copyName : menu.name;
    await dispatchWithToast(
      duplicateMenu(menu.id, { id: createId(), name }),
      "Copy saved as a draft",
    );
  }

  const actions: SheetAction[] = [
    {
      label: "Menu settings",
      subtitle: "Name, languages, schedule and age check",
      icon: "options-outline",
      onPress: () => navigation.navigate("MenuStack", { screen: "MenuForm", params }),
    },
    ...DESIGN_SCREENS.map(({ screen, icon }) => ({
      label: screen,
      icon,
      onPress: () => navigation.navigate("DesignStack", { screen, params }),
    })),
    { label: "Import items", icon: "download-outline", onPress: () => openImport(menu.id) },
    {
      label: "Export as CSV",
      subtitle: "Edit prices and translations in a spreadsheet",
      icon: "share-outline",
      onPress: () => dispatchWithToast(shareMenuCsv(menu)),
    },
    { label: "Duplicate", icon: "copy-outline", onPress: copyMenu },
    menu.published
      ? { label: "Unpublish", icon: "eye-off-outline", onPress: unpublishMenu }
      : {
          label: "Publish",
          icon: "cloud-upload-outline",
          onPress: () => runWithFeature("publishing", publishSheet.open),
        },
    { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: deleteSheet.open },
  ];

  return (
    <>
      <ActionSheet title={menu.name} actions={actions} {...sheetProps} />
      <PublishSheet menu={menu} isOpen={publishSheet.isOpen} onClose={publishSheet.close} />
      <DeleteMenuSheet
        menu={menu}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onDelete={onDelete}
      />
    </>
  );
}
