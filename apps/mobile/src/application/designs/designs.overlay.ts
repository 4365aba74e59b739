import { mergeFields } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord, listChildren } from "@/application/snapshot/collection.queries";
import { putRecord, type VenueDraft } from "@/application/snapshot/overlay.operations";

function updateDesign(draft: VenueDraft, { params, body }: Mutation<"updateDesign">): void {
  const design = findRecord(draft, "designs", params.id);
  if (design) putRecord(draft, "designs", mergeFields(design, body));
}

function applyDesignToAllMenus(
  draft: VenueDraft,
  { params }: Mutation<"applyDesignToAllMenus">,
): void {
  const design = findRecord(draft, "designs", params.id);
  if (!design) return;
  for (const { designId } of listChildren(draft, "menus", draft.venue.id)) {
    putRecord(draft, "designs", { ...design, id: designId });
  }
}

export const designHandlers = { updateDesign, applyDesignToAllMenus };
