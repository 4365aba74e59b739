import {
  createPriceAdjustmentPatch,
  type Availability,
  type BulkAction,
  type ProductPatch,
} from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { enqueueDeletion } from "@/application/uploads/deletion.thunks";
import { selectProductById } from "./products.selectors";

/** Creates the product `id` from `{ categoryId, names, price }`, or changes the fields of `patch`. */
export function saveProduct(id: string, patch: ProductPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "putProduct", params: { id }, body: patch });
}

export function setProductAvailability(
  id: string,
  availability: Availability,
): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "setAvailability", params: { id }, body: availability });
}

export function deleteProduct(id: string): AppThunk<Promise<void>> {
  return enqueueDeletion({ type: "deleteProduct", params: { id } });
}

export function duplicateProduct(sourceId: string, copyId: string): AppThunk<Promise<void>> {
  return enqueueMutation({
    type: "duplicateProduct",
    params: { id: sourceId },
    body: { id: copyId },
  });
}

export function reorderProducts(categoryId: string, ids: string[]): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "reorderProducts", params: { id: categoryId }, body: { ids } });
}

/** Moves a product to `categoryId`, whose products then have the order of `ids`. */
export function moveProduct(
  id: string,
  categoryId: string,
  ids: string[],
): AppThunk<Promise<void>> {
  return enqueueMutation(
    { type: "putProduct", params: { id }, body: { categoryId } },
    { type: "reorderProducts", params: { id: categoryId }, body: { ids } },
  );
}

/** Queues `action` for all of `productIds` as one entry. */
export function applyBulkAction(productIds: string[], action: BulkAction): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const mutation = { type: "applyBulkAction", body: { productIds, action } } as const;
    if (action.type === "delete") return dispatch(enqueueDeletion(mutation));
    if (action.type === "update") return dispatch(enqueueMutation(mutation));

    const pricePatches: Record<string, ProductPatch> = {};
    for (const id of productIds) {
      const product = selectProductById(getState(), id);
      if (product) pricePatches[id] = createPriceAdjustmentPatch(product, action.percent);
    }
    return dispatch(enqueueMutation({ ...mutation, pricePatches }));
  };
}
