import { DEFAULT_DESIGN, type DesignSettings } from "@cloche/domain";
import { selectDesignById } from "@/application/designs/designs.selectors";
import { selectMenus } from "@/application/menus/menus.selectors";
import type { RootState } from "@/application/store/store.types";

/** Printed codes take the design of the first published menu, or else of the first menu. */
export function selectCardDesign(state: RootState): DesignSettings {
  const menus = selectMenus(state);
  const menu = menus.find(({ published }) => published) ?? menus[0];
  return (menu && selectDesignById(state, menu.designId)) ?? DEFAULT_DESIGN;
}

/** Whether a code for `menuId` shows its menu to guests. `null` is the venue's page. */
export function selectIsCodePublished(state: RootState, menuId: string | null): boolean {
  return selectMenus(state).some(
    (menu) => menu.published && (menuId === null ? !menu.unlisted : menu.id === menuId),
  );
}
