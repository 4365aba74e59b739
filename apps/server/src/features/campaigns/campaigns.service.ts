import {
  applyCampaignPatch,
  type Campaign,
  type CampaignPatch,
  createEmptyCampaign,
} from "@cloche/domain";
import { eq } from "drizzle-orm";
import { insertRows } from "../../infrastructure/bulk-queries";
import { categories } from "../categories/categories.table";
import { menus } from "../menus/menus.table";
import { getUploadUrl, parseUploadId } from "../uploads/upload-urls";
import { getImageByUrl } from "../uploads/uploads.service";
import { assertWithinLimit } from "../venues/limits.service";
import {
  countRecords,
  deleteRecord,
  findUndeletedRecord,
  getRecord,
  inVenue,
} from "../venues/records.repository";
import { createFieldError, requireField } from "../venues/required-fields";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { type CampaignRow, campaigns } from "./campaigns.table";

function toCampaign({ publicUrl }: VenueScope, row: CampaignRow): Campaign {
  const imageUrl = row.uploadId && getUploadUrl(publicUrl, row.uploadId);
  return { ...row, imageUrl, endsAt: row.endsAt.toISOString() };
}

function toCampaignRow({ venue }: VenueScope, campaign: Campaign): CampaignRow {
  const uploadId = parseUploadId(campaign.imageUrl ?? "") ?? null;
  return { ...campaign, venueId: venue.id, uploadId, endsAt: new Date(campaign.endsAt) };
}

export async function listCampaigns(scope: VenueScope, menuId: string): Promise<Campaign[]> {
  const rows = await scope.transaction
    .select()
    .from(campaigns)
    .where(inVenue(scope, campaigns, eq(campaigns.menuId, menuId)))
    .orderBy(campaigns.endsAt, campaigns.id);
  return rows.map((row) => toCampaign(scope, row));
}

/** The caller has checked that the venue owns each `imageUrl` and `categoryId`. */
export function insertCampaigns(write: VenueWrite, newCampaigns: Campaign[]): Promise<void> {
  const rows = newCampaigns.map((campaign) => toCampaignRow(write, campaign));
  return insertRows(write.transaction, campaigns, rows);
}

async function patchCampaign(
  write: VenueWrite,
  campaign: Campaign,
  patch: CampaignPatch,
): Promise<CampaignRow> {
  if (patch.imageUrl) await getImageByUrl(write, patch.imageUrl);
  if (patch.categoryId) {
    const { menuId } = await getRecord(write, categories, patch.categoryId);
    if (menuId !== campaign.menuId)
      throw createFieldError("categoryId", "Choose a category of this menu");
  }
  return toCampaignRow(write, applyCampaignPatch(campaign, patch, write.venue));
}

async function createCampaign(
  write: VenueWrite,
  id: string,
  patch: CampaignPatch,
): Promise<Campaign> {
  requireField(patch, "title");
  const endsAt = requireField(patch, "endsAt");
  const { id: menuId } = await getRecord(write, menus, requireField(patch, "menuId"));
  const campaignCount = await countRecords(write, campaigns, eq(campaigns.menuId, menuId));
  assertWithinLimit("campaignsPerMenu", campaignCount + 1);

  const row = await patchCampaign(write, createEmptyCampaign({ id, menuId, endsAt }), patch);
  await write.transaction.insert(campaigns).values(row);
  return toCampaign(write, row);
}

export async function saveCampaign(
  write: VenueWrite,
  id: string,
  patch: CampaignPatch,
): Promise<Campaign> {
  const current = await findUndeletedRecord(write, campaigns, id);
  if (!current) return createCampaign(write, id, patch);

  const row = await patchCampaign(write, toCampaign(write, current), patch);
  await write.transaction.update(campaigns).set(row).where(eq(campaigns.id, id));
  return toCampaign(write, row);
}

export function deleteCampaign(write: VenueWrite, id: string): Promise<void> {
  return deleteRecord(write, campaigns, id);
}
