import { LIMITS } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord, listChildIds } from "@/application/snapshot/collection.queries";
import {
  deleteRecord,
  putRecord,
  reorderRecords,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

function attachPhoto(draft: VenueDraft, { params, body, thumbUrl }: Mutation<"attachPhoto">): void {
  const mediaIds = listChildIds(draft, "media", body.productId);
  if (!findRecord(draft, "products", body.productId)) return;
  if (mediaIds.includes(params.id) || mediaIds.length >= LIMITS.mediaPerProduct) return;
  putRecord(draft, "media", {
    ...params,
    ...body,
    kind: "photo",
    thumbUrl,
    status: "ready",
    position: mediaIds.length,
    usdzUrl: null,
    isTrueSize: false,
    jobId: null,
    error: null,
  });
}

function deleteMedia(draft: VenueDraft, { params }: Mutation<"deleteMedia">): void {
  deleteRecord(draft, "media", params.id);
}

function reorderMedia(draft: VenueDraft, { params, body }: Mutation<"reorderMedia">): void {
  reorderRecords(draft, "media", params.id, body.ids);
}

export const mediaHandlers = { attachPhoto, deleteMedia, reorderMedia };
