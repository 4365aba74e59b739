import { normalizePrice, type Product } from "@cloche/domain";
import { eq, getTableColumns } from "drizzle-orm";
import { insertRows, isAnyId } from "../../infrastructure/bulk-queries";
import { categories } from "../categories/categories.table";
import { inVenue } from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { type ProductRow, products } from "./products.table";

export function toProduct({ venue }: VenueScope, row: ProductRow): Product {
  return {
    ...row,
    currency: venue.currency,
    price: row.price && normalizePrice(row.price),
    soldOutUntil: row.soldOutUntil?.toISOString() ?? null,
  };
}

export function toProductRow({ venue }: VenueScope, menuId: string, product: Product): ProductRow {
  const soldOutUntil = product.soldOutUntil === null ? null : new Date(product.soldOutUntil);
  return { ...product, venueId: venue.id, menuId, soldOutUntil };
}

/** In the order that guests see. */
export async function listProducts(scope: VenueScope, menuId: string): Promise<Product[]> {
  const rows = await scope.transaction
    .select(getTableColumns(products))
    .from(products)
    .innerJoin(categories, eq(categories.id, products.categoryId))
    .where(inVenue(scope, products, eq(products.menuId, menuId)))
    .orderBy(categories.position, products.position);
  return rows.map((row) => toProduct(scope, row));
}

/** Returns those of `ids` that the venue has, once each, in the order of `ids`. */
export async function findProductRows(scope: VenueScope, ids: string[]): Promise<ProductRow[]> {
  const rows = await scope.transaction
    .select()
    .from(products)
    .where(inVenue(scope, products, isAnyId(products.id, ids)));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...new Set(ids)].flatMap((id) => rowsById.get(id) ?? []);
}

/** The caller has checked the limits and set each `position`. */
export function insertProducts(
  write: VenueWrite,
  menuId: string,
  newProducts: Product[],
): Promise<void> {
  const rows = newProducts.map((product) => toProductRow(write, menuId, product));
  return insertRows(write.transaction, products, rows);
}
