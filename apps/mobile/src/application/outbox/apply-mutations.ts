import { mergeFields, type Venue } from "@cloche/domain";
import { createNextState } from "@reduxjs/toolkit";
import { campaignHandlers } from "@/application/campaigns/campaigns.overlay";
import { categoryHandlers } from "@/application/categories/categories.overlay";
import { designHandlers } from "@/application/designs/designs.overlay";
import { mediaHandlers } from "@/application/media/media.overlay";
import { menuHandlers } from "@/application/menus/menus.overlay";
import { productHandlers } from "@/application/products/products.overlay";
import type { Overlay, Snapshot } from "@/application/snapshot/collection.types";
import type { VenueDraft } from "@/application/snapshot/overlay.operations";
import { tableHandlers } from "@/application/tables/tables.overlay";
import { venueHandlers } from "@/application/venue/venue.overlay";
import type { Mutation, MutationType } from "./mutation.types";

/**
 * A handler predicts the server's result. It ignores a mutation whose record is gone, and is
 * idempotent, because a snapshot may already contain a mutation whose reply was lost.
 */
type MutationHandlers = {
  [Type in MutationType]: (draft: VenueDraft, mutation: Mutation<Type>) => void;
};

const HANDLERS: MutationHandlers = {
  ...venueHandlers,
  ...menuHandlers,
  ...categoryHandlers,
  ...productHandlers,
  ...mediaHandlers,
  ...designHandlers,
  ...campaignHandlers,
  ...tableHandlers,
};

function applyMutation<Type extends MutationType>(
  draft: VenueDraft,
  type: Type,
  mutation: Mutation<Type>,
): void {
  HANDLERS[type](draft, mutation);
}

/** Returns `base.overlay` with `mutations` applied in order. */
export function applyMutations(
  base: { venue: Venue; snapshot: Snapshot; overlay: Overlay },
  mutations: Mutation[],
): Overlay {
  return createNextState(base.overlay, (overlay) => {
    for (const mutation of mutations) {
      const venue = mergeFields(base.venue, overlay.venue);
      applyMutation({ snapshot: base.snapshot, overlay, venue }, mutation.type, mutation);
    }
  });
}
