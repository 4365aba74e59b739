import { mergeFields } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { listChildIds, listChildren } from "@/application/snapshot/collection.queries";
import { putRecord, type VenueDraft } from "@/application/snapshot/overlay.operations";

function updateVenue(draft: VenueDraft, { body }: Mutation<"updateVenue">): void {
  draft.overlay.venue = mergeFields(draft.overlay.venue, body);
  const { currency } = body;
  if (currency === undefined) return;
  const products = listChildIds(draft, "menus", draft.venue.id)
    .flatMap((menuId) => listChildIds(draft, "categories", menuId))
    .flatMap((categoryId) => listChildren(draft, "products", categoryId));
  for (const product of products) {
    if (product.currency !== currency) putRecord(draft, "products", { ...product, currency });
  }
}

export const venueHandlers = { updateVenue };
