import {
  type BulkAction,
  createPriceAdjustmentPatch,
  type Product,
  type ProductPatch,
  productPatchSchema,
} from "@cloche/domain";
import { isAnyId } from "../../infrastructure/bulk-queries";
import { compactPositions } from "../venues/positions.repository";
import { createFieldError } from "../venues/required-fields";
import type { VenueWrite } from "../venues/venue-scope";
import { findProductRows } from "./products.repository";
import { deleteProducts, patchProducts, updateProducts } from "./products.service";
import { products } from "./products.table";

function createValidPricePatch(product: Product, percent: number): ProductPatch {
  const result = productPatchSchema.safeParse(createPriceAdjustmentPatch(product, percent));
  if (result.success) return result.data;
  throw createFieldError("action.percent", `A price of product ${product.id} would be too large`);
}

/** IDs that the venue does not have are skipped. Moved products keep the order of `productIds`. */
export async function applyBulkAction(
  write: VenueWrite,
  productIds: string[],
  action: BulkAction,
): Promise<void> {
  const rows = await findProductRows(write, productIds);
  switch (action.type) {
    case "update":
      await patchProducts(write, rows, action.patch);
      return;
    case "adjustPrices":
      await updateProducts(write, rows, (product) =>
        createValidPricePatch(product, action.percent),
      );
      return;
    case "delete": {
      const categoryIds = rows.map(({ categoryId }) => categoryId);
      await deleteProducts(write, isAnyId(products.id, productIds));
      await compactPositions(write, products, products.categoryId, categoryIds);
    }
  }
}
