import type { CampaignPatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { enqueueDeletion } from "@/application/uploads/deletion.thunks";
import type { ImageChange } from "@/application/uploads/upload.types";
import { applyImageChange } from "@/application/uploads/uploads.thunks";

/** Creates the campaign `id` from `{ menuId, title, endsAt }`, or changes the fields of `patch`. */
export function saveCampaign(id: string, patch: CampaignPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "putCampaign", params: { id }, body: patch });
}

export function saveCampaignChanges(
  id: string,
  patch: CampaignPatch,
  imageChange: ImageChange,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (Object.keys(patch).length > 0) await dispatch(saveCampaign(id, patch));
    await dispatch(applyImageChange({ type: "campaign", id }, imageChange));
    if (imageChange === null) await dispatch(saveCampaign(id, { imageUrl: null }));
  };
}

export function deleteCampaign(id: string): AppThunk<Promise<void>> {
  return enqueueDeletion({ type: "deleteCampaign", params: { id } });
}
