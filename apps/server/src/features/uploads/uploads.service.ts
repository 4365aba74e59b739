import { ApiError } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../infrastructure/database";
import type { Services } from "../../services";
import { findRecord } from "../venues/records.repository";
import type { VenueWrite } from "../venues/venue-scope";
import { type ProcessedImage, processImage } from "./process-image";
import { getUploadPath, parseUploadId } from "./upload-urls";
import { type UploadRow, uploads } from "./uploads.table";

/** Files go first, so that a failure leaves a row by which they can still be found. */
export async function deleteUpload(
  { database, storage }: Services,
  uploadId: string,
): Promise<void> {
  await storage.deleteDirectory(uploadId);
  await database.delete(uploads).where(eq(uploads.id, uploadId));
}

/** The row comes first, so that no file exists without one. */
async function storeUpload(
  services: Services,
  owner: Pick<UploadRow, "venueId" | "kind">,
  { files, ...measurements }: ProcessedImage,
): Promise<string> {
  const { database, storage, clock } = services;
  const { id } = getOnlyRow(
    await database
      .insert(uploads)
      .values({ ...owner, ...measurements, createdAt: clock.now() })
      .returning({ id: uploads.id }),
  );
  const results = await Promise.allSettled(
    files.map(({ name, bytes }) => storage.writeFile(getUploadPath(id, name), bytes)),
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) {
    await deleteUpload(services, id);
    throw failure.reason;
  }
  return id;
}

/** Validates an image and stores its renditions. Returns the upload's ID. */
export async function storeImage(
  services: Services,
  venueId: string,
  bytes: Uint8Array,
): Promise<string> {
  return storeUpload(services, { venueId, kind: "image" }, await processImage(bytes));
}

export async function storeModel(
  services: Services,
  venueId: string,
  model: Record<"glb" | "usdz" | "poster", Uint8Array>,
): Promise<string> {
  const poster = await processImage(model.poster);
  poster.files.push(
    { name: "model.glb", bytes: model.glb },
    { name: "model.usdz", bytes: model.usdz },
  );
  return storeUpload(services, { venueId, kind: "model" }, poster);
}

/** Resolves a URL from a request body to one of the venue's images. It is never fetched. */
export async function getImageByUrl(write: VenueWrite, url: string): Promise<UploadRow> {
  const uploadId = parseUploadId(url);
  const upload = uploadId ? await findRecord(write, uploads, uploadId) : undefined;
  if (upload?.kind !== "image") {
    throw new ApiError("unknown_upload", "The URL is not one of this venue's uploaded images");
  }
  // The caller is about to refer to the upload, which restarts its time until deletion.
  if (upload.unreferencedSince) {
    const { rowCount } = await write.transaction
      .update(uploads)
      .set({ unreferencedSince: null })
      .where(eq(uploads.id, upload.id));
    if (rowCount === 0) throw new ApiError("unknown_upload", "The upload has just been deleted");
  }
  return upload;
}

/** Applies an optional image field of a patch: `undefined` keeps the image and `null` removes it. */
export async function patchUploadId(
  write: VenueWrite,
  currentUploadId: string | null,
  url: string | null | undefined,
): Promise<string | null> {
  if (url === undefined) return currentUploadId;
  return url === null ? null : (await getImageByUrl(write, url)).id;
}
