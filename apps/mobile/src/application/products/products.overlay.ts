import {
  applyProductPatch,
  createEmptyProduct,
  duplicateProductMedia,
  type Product,
  type ProductPatch,
} from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord, listChildIds, listChildren } from "@/application/snapshot/collection.queries";
import {
  deleteRecord,
  putRecord,
  reorderRecords,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

function createProduct(
  draft: VenueDraft,
  id: string,
  { categoryId, names }: ProductPatch,
): Product | undefined {
  if (!categoryId || !names) return undefined;
  const position = listChildIds(draft, "products", categoryId).length;
  return createEmptyProduct({ id, categoryId, currency: draft.venue.currency, position });
}

function patchProduct(draft: VenueDraft, id: string, patch: ProductPatch): void {
  if (patch.categoryId && !findRecord(draft, "categories", patch.categoryId)) return;
  const product = findRecord(draft, "products", id) ?? createProduct(draft, id, patch);
  if (product) putRecord(draft, "products", applyProductPatch(product, patch, draft.venue));
}

function putProduct(
  draft: VenueDraft,
  { params, body }: Mutation<"putProduct" | "setAvailability">,
): void {
  patchProduct(draft, params.id, body);
}

function deleteProduct(draft: VenueDraft, { params }: Mutation<"deleteProduct">): void {
  deleteRecord(draft, "products", params.id);
}

function duplicateProduct(draft: VenueDraft, { params, body }: Mutation<"duplicateProduct">): void {
  const source = findRecord(draft, "products", params.id);
  if (!source || findRecord(draft, "products", body.id)) return;
  const orderedIds = listChildIds(draft, "products", source.categoryId).flatMap((id) =>
    id === source.id ? [id, body.id] : [id],
  );
  putRecord(draft, "products", { ...source, id: body.id, position: source.position + 1 });
  reorderRecords(draft, "products", source.categoryId, orderedIds);
  for (const media of duplicateProductMedia(listChildren(draft, "media", source.id), body.id)) {
    putRecord(draft, "media", media);
  }
}

function applyBulkAction(
  draft: VenueDraft,
  { body, pricePatches }: Mutation<"applyBulkAction">,
): void {
  const { action, productIds } = body;
  for (const id of productIds) {
    if (action.type === "delete") deleteRecord(draft, "products", id);
    else if (action.type === "update") patchProduct(draft, id, action.patch);
    else patchProduct(draft, id, pricePatches?.[id] ?? {});
  }
}

function reorderProducts(draft: VenueDraft, { params, body }: Mutation<"reorderProducts">): void {
  reorderRecords(draft, "products", params.id, body.ids);
}

export const productHandlers = {
  putProduct,
  setAvailability: putProduct,
  deleteProduct,
  duplicateProduct,
  applyBulkAction,
  reorderProducts,
};
