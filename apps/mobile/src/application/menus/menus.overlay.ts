import {
  applyMenuPatch,
  createEmptyMenu,
  DEFAULT_DESIGN,
  duplicateMenuSnapshot,
  type Menu,
} from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import {
  buildMenuSnapshot,
  findRecord,
  listChildIds,
  listChildren,
} from "@/application/snapshot/collection.queries";
import {
  deleteRecord,
  putRecord,
  reorderRecords,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

/** A new menu starts with the first menu's design and languages. */
function createMenu(draft: VenueDraft, id: string): Menu {
  const menus = listChildren(draft, "menus", draft.venue.id);
  const [firstMenu] = menus;
  const firstDesign = firstMenu && findRecord(draft, "designs", firstMenu.designId);
  putRecord(draft, "designs", { ...(firstDesign ?? DEFAULT_DESIGN), id });
  const languages = firstMenu?.languages ?? [draft.venue.defaultLang];
  return createEmptyMenu({ id, venueId: draft.venue.id, languages, position: menus.length });
}

function putMenu(draft: VenueDraft, { params, body, isCreation }: Mutation<"putMenu">): void {
  const menu =
    findRecord(draft, "menus", params.id) ?? (isCreation && createMenu(draft, params.id));
  if (menu) putRecord(draft, "menus", applyMenuPatch(menu, body, draft.venue));
}

function deleteMenu(draft: VenueDraft, { params, query }: Mutation<"deleteMenu">): void {
  deleteRecord(draft, "menus", params.id);
  for (const table of listChildren(draft, "tables", draft.venue.id)) {
    if (table.menuId !== params.id) continue;
    putRecord(draft, "tables", { ...table, menuId: query.replacementMenuId ?? null });
  }
}

function duplicateMenu(draft: VenueDraft, { params, body }: Mutation<"duplicateMenu">): void {
  const source = buildMenuSnapshot(draft, params.id);
  if (!source || findRecord(draft, "menus", body.id)) return;
  const position = listChildIds(draft, "menus", draft.venue.id).length;
  const copy = duplicateMenuSnapshot(source, { ...body, position });
  putRecord(draft, "menus", copy.menu);
  putRecord(draft, "designs", copy.design);
  for (const name of ["categories", "products", "media", "campaigns"] as const) {
    for (const record of copy[name]) putRecord(draft, name, record);
  }
}

function reorderMenus(draft: VenueDraft, { body }: Mutation<"reorderMenus">): void {
  reorderRecords(draft, "menus", draft.venue.id, body.ids);
}

export const menuHandlers = { putMenu, deleteMenu, duplicateMenu, reorderMenus };
