import { discardCapture } from "@/application/jobs/captures.thunks";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { discardUpload } from "@/application/uploads/uploads.thunks";
import type { MediaSlot } from "./media.selectors";

function deleteMedia(id: string): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "deleteMedia", params: { id } });
}

/** Empties `slot`, whether it holds stored media or something that is still queued. */
export function deleteMediaSlot(slot: MediaSlot): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (slot.kind === "upload") return dispatch(discardUpload(slot.id));
    if (slot.kind !== "capture") return dispatch(deleteMedia(slot.id));
    if (slot.capture.replacesMediaId) await dispatch(deleteMedia(slot.capture.replacesMediaId));
    return dispatch(discardCapture(slot.id));
  };
}

export function reorderMedia(productId: string, ids: string[]): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "reorderMedia", params: { id: productId }, body: { ids } });
}
