import type { ProductPatch } from "@cloche/domain";
import type { Mutation, OutboxEntry } from "./mutation.types";

/** A stale value in one of these fields misinforms a guest. */
const GUEST_CRITICAL_FIELDS = [
  "price",
  "marketPrice",
  "discountPct",
  "allergens",
  "glutenFree",
  "vegan",
  "containsAlcohol",
  "hidden",
  "soldOut",
] as const;

function getTargetId(mutation: Mutation): string | undefined {
  if (mutation.type === "duplicateMenu" || mutation.type === "duplicateProduct") {
    return mutation.body.id;
  }
  return "params" in mutation ? mutation.params.id : undefined;
}

function listReferencedIds(mutation: Mutation): (string | null | undefined)[] {
  if (mutation.type === "applyBulkAction") {
    const { action, productIds } = mutation.body;
    return action.type === "update" ? [...productIds, action.patch.categoryId] : productIds;
  }
  const ids: (string | null | undefined)[] = "params" in mutation ? [mutation.params.id] : [];
  if (!("body" in mutation)) return ids;
  if ("menuId" in mutation.body) ids.push(mutation.body.menuId);
  if ("categoryId" in mutation.body) ids.push(mutation.body.categoryId);
  if ("productId" in mutation.body) ids.push(mutation.body.productId);
  return ids;
}

/**
 * Returns `entryIds` with the later of `failedEntries` that correct or depend on the same records.
 * Retried alone, a creation would show guests the values that its corrections replaced.
 */
export function listRetriedEntryIds(failedEntries: OutboxEntry[], entryIds: string[]): string[] {
  const targetIds = new Set<string>();
  const retriedIds: string[] = [];
  for (const { id, mutation } of failedEntries) {
    const isDependent = listReferencedIds(mutation).some(
      (recordId) => recordId && targetIds.has(recordId),
    );
    if (!isDependent && !entryIds.includes(id)) continue;
    retriedIds.push(id);
    const targetId = getTargetId(mutation);
    if (targetId) targetIds.add(targetId);
  }
  return retriedIds;
}

function findProductPatch(mutation: Mutation, productId: string): ProductPatch | undefined {
  if (mutation.type === "putProduct" || mutation.type === "setAvailability") {
    return mutation.params.id === productId ? mutation.body : undefined;
  }
  if (mutation.type !== "applyBulkAction") return undefined;
  const { action, productIds } = mutation.body;
  return action.type === "update" && productIds.includes(productId) ? action.patch : undefined;
}

/** Returns `null` if `laterPatch` has overwritten every field of `patch`. */
function omitOverwrittenFields(
  patch: ProductPatch,
  laterPatch: ProductPatch | undefined,
): ProductPatch | null {
  if (!laterPatch) return patch;
  const overwrittenFields = new Set<string>(
    GUEST_CRITICAL_FIELDS.filter((field) => laterPatch[field] !== undefined),
  );
  if (overwrittenFields.has("soldOut")) overwrittenFields.add("soldOutUntil");
  const entries = Object.entries(patch).filter(([field]) => !overwrittenFields.has(field));
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** The server accepts a bulk action and skips the products that it does not have. */
function mergeSkippedAction(
  creation: Mutation<"putProduct">,
  { body: { action, productIds }, pricePatches }: Mutation<"applyBulkAction">,
): Mutation | null {
  if (!productIds.includes(creation.params.id)) return creation;
  if (action.type === "delete") return null;
  if (action.type === "update") return { ...creation, body: { ...creation.body, ...action.patch } };

  const adjusted = pricePatches?.[creation.params.id];
  const price = adjusted?.price ?? creation.body.price;
  const variants = creation.body.variants?.map((variant) => ({
    ...variant,
    price: adjusted?.variants?.find(({ id }) => id === variant.id)?.price ?? variant.price,
  }));
  return { ...creation, body: { ...creation.body, price, variants } };
}

/**
 * Returns what a retry of `failed` must send now that the server has accepted `later`, so that it
 * does not undo `later`. Returns `null` if nothing remains to be sent.
 */
export function rebaseFailedMutation(failed: Mutation, later: Mutation): Mutation | null {
  if (failed.type === "putProduct") {
    const isCreation = failed.body.categoryId !== undefined && failed.body.names !== undefined;
    if (isCreation && later.type === "applyBulkAction") return mergeSkippedAction(failed, later);
    const body = omitOverwrittenFields(failed.body, findProductPatch(later, failed.params.id));
    return body && { ...failed, body };
  }
  if (failed.type === "setAvailability") {
    return omitOverwrittenFields(failed.body, findProductPatch(later, failed.params.id)) && failed;
  }
  if (failed.type !== "applyBulkAction" || failed.body.action.type !== "update") return failed;
  const { action } = failed.body;
  const productIds = failed.body.productIds.filter((id) =>
    omitOverwrittenFields(action.patch, findProductPatch(later, id)),
  );
  return productIds.length > 0 ? { ...failed, body: { action, productIds } } : null;
}
