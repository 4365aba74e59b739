import { DEFAULT_DESIGN, type Design, type DesignPatch, mergeFields } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { getUploadUrl } from "../uploads/upload-urls";
import { patchUploadId } from "../uploads/uploads.service";
import { getRecord, inVenue } from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { type DesignRow, designs } from "./designs.table";

function toDesign({ publicUrl }: VenueScope, row: DesignRow): Design {
  const { logoUploadId, coverUploadId, darkBgUploadId } = row;
  return {
    ...row,
    logoUrl: logoUploadId && getUploadUrl(publicUrl, logoUploadId),
    coverUrl: coverUploadId && getUploadUrl(publicUrl, coverUploadId),
    darkBgUrl: darkBgUploadId && getUploadUrl(publicUrl, darkBgUploadId),
  };
}

export async function getDesign(scope: VenueScope, id: string): Promise<Design> {
  return toDesign(scope, await getRecord(scope, designs, id));
}

/** Creates the design of the menu `id`, as a copy of `sourceId` or else of the default. */
export async function createDesign(
  write: VenueWrite,
  id: string,
  sourceId?: string,
): Promise<void> {
  const source = sourceId ? await getRecord(write, designs, sourceId) : DEFAULT_DESIGN;
  await write.transaction.insert(designs).values({ ...source, id, venueId: write.venue.id });
}

export async function updateDesign(
  write: VenueWrite,
  id: string,
  { logoUrl, coverUrl, darkBgUrl, ...fields }: DesignPatch,
): Promise<Design> {
  const current = await getRecord(write, designs, id);
  const row = {
    ...mergeFields(current, fields),
    logoUploadId: await patchUploadId(write, current.logoUploadId, logoUrl),
    coverUploadId: await patchUploadId(write, current.coverUploadId, coverUrl),
    darkBgUploadId: await patchUploadId(write, current.darkBgUploadId, darkBgUrl),
  };
  await write.transaction.update(designs).set(row).where(eq(designs.id, id));
  return toDesign(write, row);
}

export async function applyDesignToAllMenus(write: VenueWrite, id: string): Promise<void> {
  const source = await getRecord(write, designs, id);
  await write.transaction
    .update(designs)
    .set({ ...source, id: undefined })
    .where(inVenue(write, designs));
}
