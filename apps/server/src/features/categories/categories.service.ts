import {
  applyCategoryPatch,
  type Category,
  type CategoryPatch,
  createEmptyCategory,
} from "@cloche/domain";
import { eq, inArray, type SQL } from "drizzle-orm";
import { menus } from "../menus/menus.table";
import { deleteProducts } from "../products/products.service";
import { products } from "../products/products.table";
import { assertPlanCapacity, assertWithinLimit } from "../venues/limits.service";
import { compactPositions, reorderRecords } from "../venues/positions.repository";
import {
  countRecords,
  deleteRecords,
  findUndeletedRecord,
  getRecord,
  getRecordUnlessDeleted,
  inVenue,
  selectIds,
} from "../venues/records.repository";
import { assertHasName, requireField } from "../venues/required-fields";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { categories } from "./categories.table";

export function listCategories(scope: VenueScope, menuId: string): Promise<Category[]> {
  return scope.transaction
    .select()
    .from(categories)
    .where(inVenue(scope, categories, eq(categories.menuId, menuId)))
    .orderBy(categories.position);
}

async function createCategory(
  write: VenueWrite,
  id: string,
  patch: CategoryPatch,
): Promise<Category> {
  const { id: menuId, venueId } = await getRecord(write, menus, requireField(patch, "menuId"));
  await assertPlanCapacity(write, "categories");
  const position = await countRecords(write, categories, eq(categories.menuId, menuId));
  assertWithinLimit("categoriesPerMenu", position + 1);

  const category = applyCategoryPatch(
    createEmptyCategory({ id, menuId, position }),
    patch,
    write.venue,
  );
  assertHasName(category.names);
  await write.transaction.insert(categories).values({ ...category, venueId });
  return category;
}

export async function saveCategory(
  write: VenueWrite,
  id: string,
  patch: CategoryPatch,
): Promise<Category> {
  const row = await findUndeletedRecord(write, categories, id);
  if (!row) return createCategory(write, id, patch);

  const category = applyCategoryPatch(row, patch, write.venue);
  assertHasName(category.names);
  await write.transaction.update(categories).set(category).where(eq(categories.id, id));
  return category;
}

export async function deleteCategories(write: VenueWrite, condition: SQL): Promise<void> {
  await deleteProducts(
    write,
    inArray(products.categoryId, selectIds(write, categories, condition)),
  );
  await deleteRecords(write, categories, condition);
}

export async function deleteCategory(write: VenueWrite, id: string): Promise<void> {
  const category = await getRecordUnlessDeleted(write, categories, id);
  if (!category) return;
  await deleteCategories(write, eq(categories.id, id));
  await compactPositions(write, categories, categories.menuId, [category.menuId]);
}

export async function reorderCategories(
  write: VenueWrite,
  menuId: string,
  ids: string[],
): Promise<void> {
  await getRecord(write, menus, menuId);
  await reorderRecords(write, categories, ids, eq(categories.menuId, menuId));
}
