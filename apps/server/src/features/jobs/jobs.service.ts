import { randomUUID } from "node:crypto";
import {
  ApiError,
  type CaptureAngle,
  CAPTURE_ANGLES,
  type JobRequest,
  MIN_CAPTURE_SHORT_SIDE_PX,
  MIN_SHARPNESS,
  type ModelJob,
} from "@cloche/domain";
import { eq } from "drizzle-orm";
import { deleteMedia, getFreeMediaPosition } from "../media/media.service";
import { media } from "../media/media.table";
import { products } from "../products/products.table";
import { getUploadUrl } from "../uploads/upload-urls";
import { getImageByUrl } from "../uploads/uploads.service";
import { assertPremium } from "../venues/limits.service";
import {
  findUndeletedRecord,
  getRecord,
  getRecordUnlessDeleted,
} from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { modelJobs } from "./jobs.table";
import { chargeGeneration } from "./ledger.service";
import { modelQueue } from "./model.queue";

export async function getJob(scope: VenueScope, id: string): Promise<ModelJob> {
  const job = await getRecord(scope, modelJobs, id);
  const { productId, uploadId } = await getRecord(scope, media, job.mediaId);
  const photoUploadIds = [job.frontUploadId, job.obliqueUploadId, job.topUploadId];
  return {
    ...job,
    productId,
    photoUrls: photoUploadIds.map((photoUploadId) => getUploadUrl(scope.publicUrl, photoUploadId)),
    modelUrl: uploadId && getUploadUrl(scope.publicUrl, uploadId, "model.glb"),
    createdAt: job.createdAt.toISOString(),
  };
}

/** Repeats the app's size and blur checks on what the upload measured. */
async function getCapturePhotoId(
  write: VenueWrite,
  { photoUrls }: JobRequest,
  angle: CaptureAngle,
): Promise<string> {
  const url = photoUrls[CAPTURE_ANGLES.indexOf(angle)] ?? "";
  const { id, widthPx, heightPx, sharpness } = await getImageByUrl(write, url);
  if (Math.min(widthPx, heightPx) < MIN_CAPTURE_SHORT_SIDE_PX) {
    const message = `The ${angle} photo is ${widthPx} x ${heightPx} px; the minimum side is ${MIN_CAPTURE_SHORT_SIDE_PX} px`;
    throw new ApiError("photo_too_small", message, { angle });
  }
  if (sharpness < MIN_SHARPNESS) {
    const message = `The ${angle} photo has a sharpness of ${sharpness.toFixed(1)}; the minimum is ${MIN_SHARPNESS}`;
    throw new ApiError("photo_blurry", message, { angle });
  }
  return id;
}

/** Frees and returns the position of the failed model that the job replaces, or else a free one. */
async function claimMediaPosition(
  write: VenueWrite,
  { productId, replacesMediaId }: JobRequest,
): Promise<number> {
  const replaced = replacesMediaId && (await getRecordUnlessDeleted(write, media, replacesMediaId));
  if (!replaced) return getFreeMediaPosition(write, productId);
  if (replaced.productId !== productId || replaced.status !== "failed") {
    throw new ApiError("conflict", `replacesMediaId is not a failed model of product ${productId}`);
  }
  await deleteMedia(write, eq(media.id, replaced.id));
  return replaced.position;
}

/** Takes a media slot, charges and enqueues in one transaction. A known `id` returns its job. */
export async function createJob(write: VenueWrite, request: JobRequest): Promise<ModelJob> {
  const { id, productId, capture } = request;
  if (await findUndeletedRecord(write, modelJobs, id)) return getJob(write, id);

  assertPremium(write.venue, "generation");
  const { venueId } = await getRecord(write, products, productId);
  const photoIds = {
    frontUploadId: await getCapturePhotoId(write, request, "front"),
    obliqueUploadId: await getCapturePhotoId(write, request, "oblique"),
    topUploadId: await getCapturePhotoId(write, request, "top"),
  };
  const source = await chargeGeneration(write, id);
  const position = await claimMediaPosition(write, request);

  const { transaction, queue, now } = write;
  const mediaId = randomUUID();
  await transaction.insert(media).values({
    id: mediaId,
    venueId,
    productId,
    kind: "model",
    status: "pending",
    position,
    jobId: id,
  });
  await transaction
    .insert(modelJobs)
    .values({ id, venueId, mediaId, ...photoIds, capture, source, createdAt: now });
  await queue.enqueueJob(transaction, modelQueue, { venueId, jobId: id });
  return getJob(write, id);
}
