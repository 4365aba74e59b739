import type { CampaignPatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { enqueueDeletion } from "@/application/uploads/deletion.thunks";

/** Creates the campaign `id` from `{ menuId, title, endsAt }`, or changes the fields of `patch`. */
export function saveCampaign(id: string, patch: CampaignPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "putCampaign", params: { id }, body: patch });
}

export function deleteCampaign(id: string): AppThunk<Promise<void>> {
  return enqueueDeletion({ type: "deleteCampaign", params: { id } });
}
