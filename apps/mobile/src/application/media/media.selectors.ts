import type { Media } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { CaptureSubmission } from "@/application/jobs/capture.types";
import { selectCaptures } from "@/application/jobs/jobs.selectors";
import { findRecord, listChildren } from "@/application/snapshot/collection.queries";
import { createChildrenSelector } from "@/application/snapshot/collection.selectors";
import type { RootState } from "@/application/store/store.types";
import type { QueuedUpload } from "@/application/uploads/upload.types";
import { selectUploads } from "@/application/uploads/uploads.selectors";

/** What fills one of a product's media slots. */
export type MediaSlot =
  | { kind: "photo"; id: string; media: Media }
  | { kind: "upload"; id: string; upload: QueuedUpload }
  | ModelSlot;

/** A 3D model in any state; `capture` is one whose job the server has not accepted yet. */
export type ModelSlot =
  | { kind: "model"; id: string; media: Media }
  | { kind: "capture"; id: string; capture: CaptureSubmission };

/** Takes `(state, productId)`. */
export const selectProductMedia = createChildrenSelector("media");

export function selectMediaById(state: RootState, mediaId: string): Media | undefined {
  return findRecord(state, "media", mediaId);
}

function createCaptureSlot(capture: CaptureSubmission): MediaSlot {
  return { kind: "capture", id: capture.id, capture };
}

/** Takes `(state, productId)`. Queued photos and captures hold slots after the stored media. */
export const selectMediaSlots = createSelector(
  [
    selectProductMedia,
    selectUploads,
    selectCaptures,
    (_state: RootState, productId: string) => productId,
  ],
  (productMedia, uploads, allCaptures, productId): MediaSlot[] => {
    const captures = allCaptures
      .filter((capture) => capture.productId === productId)
      .filter((capture) => !productMedia.some(({ jobId }) => jobId === capture.id));
    const storedSlots = productMedia.map((media): MediaSlot => {
      const replacement = captures.find(({ replacesMediaId }) => replacesMediaId === media.id);
      return replacement
        ? createCaptureSlot(replacement)
        : { kind: media.kind, id: media.id, media };
    });
    const uploadSlots = uploads
      .filter(({ target }) => target.type === "product" && target.id === productId)
      .map((upload): MediaSlot => ({ kind: "upload", id: upload.id, upload }));
    const captureSlots = captures
      .filter(({ replacesMediaId }) => !productMedia.some(({ id }) => id === replacesMediaId))
      .map(createCaptureSlot);
    return [...storedSlots, ...uploadSlots, ...captureSlots];
  },
);

/** From the status that needs the user's attention most. */
const MODEL_STATUS_ORDER: Media["status"][] = ["failed", "pending", "processing", "ready"];

/** Summarises a product's 3D models, including captures that the server has not accepted yet. */
export function selectModelStatus(
  state: RootState,
  productId: string,
): Media["status"] | undefined {
  const statuses = selectMediaSlots(state, productId).flatMap((slot) => {
    if (slot.kind === "capture") return slot.capture.failure ? "failed" : "pending";
    return slot.kind === "model" ? slot.media.status : [];
  });
  return MODEL_STATUS_ORDER.find((status) => statuses.includes(status));
}

export function selectProductThumbnailUrl(state: RootState, productId: string): string | undefined {
  return (
    listChildren(state, "media", productId).find(({ thumbUrl }) => thumbUrl)?.thumbUrl ?? undefined
  );
}
