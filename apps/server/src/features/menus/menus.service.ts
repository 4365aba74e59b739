import { applyMenuPatch, createEmptyMenu, type Menu, type MenuPatch } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { campaigns } from "../campaigns/campaigns.table";
import { deleteCategories } from "../categories/categories.service";
import { categories } from "../categories/categories.table";
import { createDesign } from "../designs/designs.service";
import { redirectTables } from "../tables/tables.service";
import { assertPlanCapacity, assertPremium, assertWithinLimit } from "../venues/limits.service";
import { compactPositions } from "../venues/positions.repository";
import {
  deleteRecords,
  findUndeletedRecord,
  getRecordUnlessDeleted,
  inVenue,
} from "../venues/records.repository";
import { createFieldError, requireField } from "../venues/required-fields";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { type MenuRow, menus } from "./menus.table";

export function toMenu({ venue }: VenueScope, row: MenuRow): Menu {
  return { ...row, designId: row.id, published: row.published && venue.plan === "premium" };
}

export async function listMenus(scope: VenueScope): Promise<Menu[]> {
  const rows = await scope.transaction
    .select()
    .from(menus)
    .where(inVenue(scope, menus))
    .orderBy(menus.position);
  return rows.map((row) => toMenu(scope, row));
}

/** Returns the venue's menus, or rejects if it cannot have one more. */
export async function listMenusForInsert(write: VenueWrite): Promise<Menu[]> {
  await assertPlanCapacity(write, "menus");
  const existingMenus = await listMenus(write);
  assertWithinLimit("menusPerVenue", existingMenus.length + 1);
  return existingMenus;
}

/** A new menu starts with the first menu's design and languages. */
async function createMenu(write: VenueWrite, id: string, patch: MenuPatch): Promise<Menu> {
  requireField(patch, "name");
  const existingMenus = await listMenusForInsert(write);
  const [firstMenu] = existingMenus;
  const emptyMenu = createEmptyMenu({
    id,
    venueId: write.venue.id,
    languages: firstMenu?.languages ?? [],
    position: existingMenus.length,
  });
  const menu = applyMenuPatch(emptyMenu, patch, write.venue);
  await write.transaction.insert(menus).values(menu);
  await createDesign(write, id, firstMenu?.designId);
  return menu;
}

export async function saveMenu(write: VenueWrite, id: string, patch: MenuPatch): Promise<Menu> {
  const row = await findUndeletedRecord(write, menus, id);
  if (patch.published) assertPremium(write.venue, "publishing");
  if (!row) return createMenu(write, id, patch);

  const menu = applyMenuPatch({ ...row, designId: id }, patch, write.venue);
  await write.transaction.update(menus).set(menu).where(eq(menus.id, id));
  return toMenu(write, menu);
}

/** If `replacementMenuId` was deleted in the meantime, the tables open the venue's page. */
export async function deleteMenu(
  write: VenueWrite,
  id: string,
  replacementMenuId?: string,
): Promise<void> {
  if (replacementMenuId === id) throw createFieldError("replacementMenuId", "Choose another menu");
  if (!(await getRecordUnlessDeleted(write, menus, id))) return;
  const replacement = replacementMenuId
    ? await getRecordUnlessDeleted(write, menus, replacementMenuId)
    : null;

  await redirectTables(write, id, replacement?.id ?? null);
  await deleteRecords(write, campaigns, eq(campaigns.menuId, id));
  await deleteCategories(write, eq(categories.menuId, id));
  await deleteRecords(write, menus, eq(menus.id, id));
  await compactPositions(write, menus, menus.venueId, [write.venue.id]);
}
