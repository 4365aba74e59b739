import {
  ApiError,
  applyProductPatch,
  type Availability,
  createEmptyProduct,
  duplicateProductMedia,
  hasGlutenConflict,
  type Product,
  type ProductPatch,
} from "@cloche/domain";
import { and, eq, getTableColumns, gt, inArray, type SQL, sql } from "drizzle-orm";
import { updateRows } from "../../infrastructure/bulk-queries";
import { getOnlyRow } from "../../infrastructure/database";
import { iterateSlices } from "../../infrastructure/iterate-slices";
import { type CategoryRow, categories } from "../categories/categories.table";
import { deleteMedia, insertMediaCopies, listMedia } from "../media/media.service";
import { media } from "../media/media.table";
import { assertPlanCapacity, assertWithinLimit } from "../venues/limits.service";
import { compactPositions, reorderRecords } from "../venues/positions.repository";
import {
  countRecords,
  deleteRecords,
  findUndeletedRecord,
  getRecord,
  getRecordUnlessDeleted,
  selectIds,
} from "../venues/records.repository";
import { assertHasName, requireField } from "../venues/required-fields";
import type { VenueWrite } from "../venues/venue-scope";
import { insertProducts, toProduct, toProductRow } from "./products.repository";
import { type ProductRow, products } from "./products.table";

const COLUMN_KEYS = Object.keys(getTableColumns(products)) as (keyof ProductRow)[];

function patchProduct(write: VenueWrite, product: Product, patch: ProductPatch): Product {
  if (hasGlutenConflict(product, patch)) {
    throw new ApiError("gluten_conflict", "glutenFree cannot be true while allergens has gluten");
  }
  const patchedProduct = applyProductPatch(product, patch, write.venue);
  assertHasName(patchedProduct.names);
  return patchedProduct;
}

export async function assertMenuCapacity(
  write: VenueWrite,
  menuId: string,
  addedCount: number,
): Promise<void> {
  const productCount = await countRecords(write, products, eq(products.menuId, menuId));
  assertWithinLimit("productsPerMenu", productCount + addedCount);
}

/** Appends to `category` those of `rows` that are elsewhere. Returns all of `rows`, updated. */
async function moveProducts(
  write: VenueWrite,
  rows: ProductRow[],
  { id: categoryId, menuId }: CategoryRow,
): Promise<ProductRow[]> {
  const sourceCategoryIds = rows.map((row) => row.categoryId).filter((id) => id !== categoryId);
  if (sourceCategoryIds.length === 0) return rows;
  await assertMenuCapacity(write, menuId, rows.filter((row) => row.menuId !== menuId).length);

  let position = await countRecords(write, products, eq(products.categoryId, categoryId));
  const movedRows = rows.map((row) =>
    row.categoryId === categoryId ? row : { ...row, menuId, categoryId, position: position++ },
  );
  await updateRows(write.transaction, products, movedRows, ["menuId", "categoryId", "position"]);
  await compactPositions(write, products, products.categoryId, sourceCategoryIds);
  return movedRows;
}

/** Patches any number of products in one statement. The patches must not change `categoryId`. */
export async function updateProducts(
  write: VenueWrite,
  rows: ProductRow[],
  getPatch: (product: Product) => ProductPatch,
): Promise<Product[]> {
  const changedKeys = new Set<keyof ProductRow>();
  function patchRow(row: ProductRow): ProductRow {
    const product = toProduct(write, row);
    const patchedProduct = patchProduct(write, product, getPatch(product));
    const patchedRow = toProductRow(write, row.menuId, patchedProduct);
    for (const key of COLUMN_KEYS) if (patchedRow[key] !== row[key]) changedKeys.add(key);
    return patchedRow;
  }

  const patchedRows: ProductRow[] = [];
  for await (const slice of iterateSlices(rows)) patchedRows.push(...slice.map(patchRow));
  await updateRows(write.transaction, products, patchedRows, [...changedKeys]);
  return patchedRows.map((row) => toProduct(write, row));
}

async function createProduct(write: VenueWrite, id: string, patch: ProductPatch): Promise<Product> {
  const { id: categoryId, menuId } = await getRecord(
    write,
    categories,
    requireField(patch, "categoryId"),
  );
  await assertPlanCapacity(write, "products");
  await assertMenuCapacity(write, menuId, 1);

  const position = await countRecords(write, products, eq(products.categoryId, categoryId));
  const emptyProduct = createEmptyProduct({
    id,
    categoryId,
    currency: write.venue.currency,
    position,
  });
  const product = patchProduct(write, emptyProduct, patch);
  await insertProducts(write, menuId, [product]);
  return product;
}

export async function saveProduct(
  write: VenueWrite,
  id: string,
  patch: ProductPatch,
): Promise<Product> {
  const row = await findUndeletedRecord(write, products, id);
  if (!row) return createProduct(write, id, patch);
  return getOnlyRow(await patchProducts(write, [row], patch));
}

/** Applies one patch, with its move, to all of `rows`. */
export async function patchProducts(
  write: VenueWrite,
  rows: ProductRow[],
  patch: ProductPatch,
): Promise<Product[]> {
  const movedRows = patch.categoryId
    ? await moveProducts(write, rows, await getRecord(write, categories, patch.categoryId))
    : rows;
  return updateProducts(write, movedRows, () => patch);
}

export async function setAvailability(
  write: VenueWrite,
  id: string,
  availability: Availability,
): Promise<Product> {
  const row = await getRecord(write, products, id);
  return getOnlyRow(await patchProducts(write, [row], availability));
}

export async function duplicateProduct(
  write: VenueWrite,
  sourceId: string,
  id: string,
): Promise<Product> {
  const source = await getRecord(write, products, sourceId);
  if (await findUndeletedRecord(write, products, id))
    throw new ApiError("conflict", `Product ${id} already exists`);
  await assertPlanCapacity(write, "products");
  await assertMenuCapacity(write, source.menuId, 1);

  await write.transaction
    .update(products)
    .set({ position: sql`${products.position} + 1` })
    .where(and(eq(products.categoryId, source.categoryId), gt(products.position, source.position)));
  const copy = { ...toProduct(write, source), id, position: source.position + 1 };
  await insertProducts(write, source.menuId, [copy]);
  const sourceMedia = await listMedia(write, eq(media.productId, sourceId));
  await insertMediaCopies(write, duplicateProductMedia(sourceMedia, id));
  return copy;
}

/** Leaves gaps in the positions of the categories that remain. */
export async function deleteProducts(write: VenueWrite, condition: SQL): Promise<void> {
  await deleteMedia(write, inArray(media.productId, selectIds(write, products, condition)));
  await deleteRecords(write, products, condition);
}

export async function deleteProduct(write: VenueWrite, id: string): Promise<void> {
  const product = await getRecordUnlessDeleted(write, products, id);
  if (!product) return;
  await deleteProducts(write, eq(products.id, id));
  await compactPositions(write, products, products.categoryId, [product.categoryId]);
}

export async function reorderProducts(
  write: VenueWrite,
  categoryId: string,
  ids: string[],
): Promise<void> {
  await getRecord(write, categories, categoryId);
  await reorderRecords(write, products, ids, eq(products.categoryId, categoryId));
}
