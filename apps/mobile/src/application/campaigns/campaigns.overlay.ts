import {
  applyCampaignPatch,
  createEmptyCampaign,
  type Campaign,
  type CampaignPatch,
} from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord } from "@/application/snapshot/collection.queries";
import {
  deleteRecord,
  putRecord,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

function createCampaign(
  draft: VenueDraft,
  id: string,
  { menuId, endsAt }: CampaignPatch,
): Campaign | undefined {
  if (!menuId || !endsAt || !findRecord(draft, "menus", menuId)) return undefined;
  return createEmptyCampaign({ id, menuId, endsAt });
}

function putCampaign(draft: VenueDraft, { params: { id }, body }: Mutation<"putCampaign">): void {
  const campaign = findRecord(draft, "campaigns", id) ?? createCampaign(draft, id, body);
  if (campaign) putRecord(draft, "campaigns", applyCampaignPatch(campaign, body, draft.venue));
}

function deleteCampaign(draft: VenueDraft, { params }: Mutation<"deleteCampaign">): void {
  deleteRecord(draft, "campaigns", params.id);
}

export const campaignHandlers = { putCampaign, deleteCampaign };
