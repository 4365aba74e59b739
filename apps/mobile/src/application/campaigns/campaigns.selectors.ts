import type { Campaign } from "@cloche/domain";
import { findRecord } from "@/application/snapshot/collection.queries";
import { createChildrenSelector } from "@/application/snapshot/collection.selectors";
import type { RootState } from "@/application/store/store.types";

/** Takes `(state, menuId)`. */
export const selectCampaigns = createChildrenSelector("campaigns");

export function selectCampaignById(state: RootState, campaignId: string): Campaign | undefined {
  return findRecord(state, "campaigns", campaignId);
}
