import { ApiError, LIMITS, type Media } from "@cloche/domain";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { insertRows } from "../../infrastructure/bulk-queries";
import { getOnlyRow } from "../../infrastructure/database";
import { IS_UNFINISHED_JOB, modelJobs } from "../jobs/jobs.table";
import { refundGeneration } from "../jobs/ledger.service";
import { products } from "../products/products.table";
import { getUploadUrl, parseUploadId, toUpload } from "../uploads/upload-urls";
import { getImageByUrl } from "../uploads/uploads.service";
import { compactPositions, reorderRecords } from "../venues/positions.repository";
import {
  countRecords,
  deleteRecords,
  findUndeletedRecord,
  getRecord,
  getRecordUnlessDeleted,
  inVenue,
  selectIds,
} from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { media, type MediaRow } from "./media.table";

function toMedia({ publicUrl }: VenueScope, row: MediaRow): Media {
  const { uploadId } = row;
  if (!uploadId) return { ...row, url: null, thumbUrl: null, usdzUrl: null };
  if (row.kind === "photo") return { ...row, ...toUpload(publicUrl, uploadId), usdzUrl: null };
  return {
    ...row,
    url: getUploadUrl(publicUrl, uploadId, "model.glb"),
    thumbUrl: getUploadUrl(publicUrl, uploadId, "medium.webp"),
    usdzUrl: getUploadUrl(publicUrl, uploadId, "model.usdz"),
  };
}

export async function listMedia(scope: VenueScope, condition: SQL): Promise<Media[]> {
  const rows = await scope.transaction
    .select()
    .from(media)
    .where(inVenue(scope, media, condition))
    .orderBy(media.productId, media.position);
  return rows.map((row) => toMedia(scope, row));
}

/** Inserts copies of entries that `listMedia` returned. They share their sources' uploads. */
export function insertMediaCopies(write: VenueWrite, copies: Media[]): Promise<void> {
  const rows = copies.map((copy) => ({
    ...copy,
    venueId: write.venue.id,
    uploadId: parseUploadId(copy.url ?? "") ?? null,
  }));
  return insertRows(write.transaction, media, rows);
}

/** A pending or failed model holds its slot too. */
export async function getFreeMediaPosition(write: VenueWrite, productId: string): Promise<number> {
  const mediaCount = await countRecords(write, media, eq(media.productId, productId));
  if (mediaCount >= LIMITS.mediaPerProduct) {
    throw new ApiError(
      "media_limit_exceeded",
      `Product ${productId} has ${mediaCount} media, the limit`,
    );
  }
  return mediaCount;
}

/** Repeating it changes nothing. A slot's photo cannot be replaced. */
export async function attachPhoto(
  write: VenueWrite,
  id: string,
  { productId, url }: { productId: string; url: string },
): Promise<Media> {
  const existingRow = await findUndeletedRecord(write, media, id);
  await getRecord(write, products, productId);
  const { id: uploadId, venueId } = await getImageByUrl(write, url);
  if (existingRow?.productId === productId && existingRow.uploadId === uploadId)
    return toMedia(write, existingRow);
  if (existingRow) throw new ApiError("conflict", `Media ${id} has another productId or url`);

  const position = await getFreeMediaPosition(write, productId);
  const rows = await write.transaction
    .insert(media)
    .values({ id, venueId, productId, kind: "photo", uploadId, status: "ready", position })
    .returning();
  return toMedia(write, getOnlyRow(rows));
}

/** Deletes media with their jobs, and refunds the jobs that had not finished. */
export async function deleteMedia(write: VenueWrite, condition: SQL): Promise<void> {
  const isJobOfMedia = inArray(modelJobs.mediaId, selectIds(write, media, condition));
  const unfinishedJobs = await write.transaction
    .select({ id: modelJobs.id })
    .from(modelJobs)
    .where(and(isJobOfMedia, IS_UNFINISHED_JOB));
  for (const job of unfinishedJobs) await refundGeneration(write, job.id);
  await deleteRecords(write, modelJobs, isJobOfMedia);
  await deleteRecords(write, media, condition);
}

export async function deleteMediaSlot(write: VenueWrite, id: string): Promise<void> {
  const row = await getRecordUnlessDeleted(write, media, id);
  if (!row) return;
  await deleteMedia(write, eq(media.id, id));
  await compactPositions(write, media, media.productId, [row.productId]);
}

export async function reorderMedia(
  write: VenueWrite,
  productId: string,
  ids: string[],
): Promise<void> {
  await getRecord(write, products, productId);
  await reorderRecords(write, media, ids, eq(media.productId, productId));
}
