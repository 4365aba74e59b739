import { randomUUID } from "node:crypto";
import {
  ApiError,
  applyCategoryPatch,
  applyProductPatch,
  type Category,
  createEmptyCategory,
  createEmptyProduct,
  createNameIndex,
  importApi,
  type ImportConfirmation,
  LANGUAGES,
  type Product,
} from "@cloche/domain";
import { count, eq } from "drizzle-orm";
import { idempotencyKeys } from "../../http/idempotency-keys.table";
import { insertRows, updateRows } from "../../infrastructure/bulk-queries";
import { listCategories } from "../categories/categories.service";
import { categories } from "../categories/categories.table";
import { saveMenu } from "../menus/menus.service";
import { menus } from "../menus/menus.table";
import { findProductRows, insertProducts } from "../products/products.repository";
import { assertMenuCapacity, updateProducts } from "../products/products.service";
import { products } from "../products/products.table";
import { assertPremium, assertWithinLimit } from "../venues/limits.service";
import { findRecord, getRecord, inVenue } from "../venues/records.repository";
import type { VenueWrite } from "../venues/venue-scope";
import { enqueuePhotoCopies, type PhotoCopy } from "./photo-copy.queue";

/** Returns whether this is the first confirmation with the ID `key`. */
async function claimConfirmation(
  { transaction, venue, now }: VenueWrite,
  key: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ venueId: venue.id, key, operation: importApi.confirmImport.path, createdAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Creates the menu if asked to, and adds the languages that the imported names are in. */
async function prepareMenu(write: VenueWrite, confirmation: ImportConfirmation): Promise<void> {
  const { menuId, newMenuName } = confirmation;
  if (newMenuName && !(await findRecord(write, menus, menuId)))
    await saveMenu(write, menuId, { name: newMenuName });
  const { languages } = await getRecord(write, menus, menuId);
  const fields = [
    ...confirmation.categories.flatMap((category) => category.products),
    ...confirmation.updates.map(({ patch }) => patch),
  ];
  const addedLanguages = LANGUAGES.filter(
    (language) => !languages.includes(language) && fields.some(({ names }) => names?.[language]),
  );
  if (addedLanguages.length > 0)
    await saveMenu(write, menuId, { languages: [...languages, ...addedLanguages] });
}

/** Returns the ID of each confirmed category: the menu's own of that name, or a new one at the end. */
async function saveCategories(
  write: VenueWrite,
  confirmation: ImportConfirmation,
): Promise<string[]> {
  const { menuId } = confirmation;
  const existingCategories = await listCategories(write, menuId);
  const findByName = createNameIndex(existingCategories);
  const created: Category[] = [];
  const updatedById = new Map<string, Category>();
  const categoryIds = confirmation.categories.map(({ names }) => {
    const existing = findByName(names);
    if (existing) {
      // A single name matched the stored one, whose spelling stays.
      if (Object.keys(names).length > 1)
        updatedById.set(existing.id, applyCategoryPatch(existing, { names }, write.venue));
      return existing.id;
    }
    const category = createEmptyCategory({
      id: randomUUID(),
      menuId,
      position: existingCategories.length + created.length,
    });
    created.push(applyCategoryPatch(category, { names }, write.venue));
    return category.id;
  });
  assertWithinLimit("categoriesPerMenu", existingCategories.length + created.length);

  const toRow = (category: Category): Category & { venueId: string } => ({
    ...category,
    venueId: write.venue.id,
  });
  await insertRows(write.transaction, categories, created.map(toRow));
  await updateRows(write.transaction, categories, [...updatedById.values()].map(toRow), [
    "names",
    "outdatedTranslations",
  ]);
  return categoryIds;
}

async function countProductsByCategory(
  write: VenueWrite,
  menuId: string,
): Promise<Map<string, number>> {
  const rows = await write.transaction
    .select({ categoryId: products.categoryId, productCount: count() })
    .from(products)
    .where(inVenue(write, products, eq(products.menuId, menuId)))
    .groupBy(products.categoryId);
  return new Map(rows.map(({ categoryId, productCount }) => [categoryId, productCount]));
}

async function createProducts(
  write: VenueWrite,
  confirmation: ImportConfirmation,
  categoryIds: string[],
): Promise<void> {
  const { menuId } = confirmation;
  const productCounts = await countProductsByCategory(write, menuId);
  const created: Product[] = [];
  const photoCopies: PhotoCopy[] = [];
  categoryIds.forEach((categoryId, index) => {
    for (const { imageUrl, ...patch } of confirmation.categories[index]?.products ?? []) {
      const position = productCounts.get(categoryId) ?? 0;
      productCounts.set(categoryId, position + 1);
      const product = createEmptyProduct({
        id: randomUUID(),
        categoryId,
        currency: write.venue.currency,
        position,
      });
      created.push(applyProductPatch(product, patch, write.venue));
      if (imageUrl) photoCopies.push({ mediaId: randomUUID(), productId: product.id, imageUrl });
    }
  });
  await assertMenuCapacity(write, menuId, created.length);
  await insertProducts(write, menuId, created);
  await enqueuePhotoCopies(write, photoCopies);
}

async function applyUpdates(
  write: VenueWrite,
  { menuId, updates }: ImportConfirmation,
): Promise<void> {
  const patchesById = new Map(updates.map(({ id, patch }) => [id, patch]));
  const rows = (await findProductRows(write, [...patchesById.keys()])).filter(
    (row) => row.menuId === menuId,
  );
  if (rows.length < patchesById.size) {
    throw new ApiError(
      "not_found",
      `${patchesById.size - rows.length} IDs in updates are not products of menu ${menuId}`,
    );
  }
  await updateProducts(write, rows, ({ id }) => patchesById.get(id) ?? {});
}

/** Writes a reviewed draft. A confirmation whose `id` was already written changes nothing. */
export async function confirmImport(
  write: VenueWrite,
  confirmation: ImportConfirmation,
): Promise<void> {
  if (!(await claimConfirmation(write, confirmation.id))) return;
  assertPremium(write.venue, "import");
  await prepareMenu(write, confirmation);
  await createProducts(write, confirmation, await saveCategories(write, confirmation));
  await applyUpdates(write, confirmation);
}
