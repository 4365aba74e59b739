import { ApiError, LIMITS } from "@cloche/domain";
import { MenuImportError } from "@cloche/menu-import/error";
import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services } from "../../services";
import { attachPhoto } from "../media/media.service";
import { media } from "../media/media.table";
import { products } from "../products/products.table";
import { toUpload } from "../uploads/upload-urls";
import { storeImage } from "../uploads/uploads.service";
import { findUndeletedRecord, getRecord } from "../venues/records.repository";
import { readVenue, writeVenue } from "../venues/venue-scope";
import { type PhotoCopy, photoCopyQueue } from "./photo-copy.queue";
import { getOriginalPhotoUrl } from "./photo-rendition";

/** Stores the original of a resized photo if the site has it, else the photo at `imageUrl`. */
async function storeBestRendition(
  services: Services,
  venueId: string,
  imageUrl: string,
): Promise<string> {
  async function storeRendition(url: string): Promise<string> {
    const { bytes } = await services.fetcher.fetchResource(url, LIMITS.uploadBytes);
    return storeImage(services, venueId, bytes);
  }

  const originalUrl = getOriginalPhotoUrl(imageUrl);
  return originalUrl
    ? storeRendition(originalUrl).catch(() => storeRendition(imageUrl))
    : storeRendition(imageUrl);
}

async function copyPhoto(
  services: Services,
  venueId: string,
  { mediaId, productId, imageUrl }: PhotoCopy,
): Promise<void> {
  const earlierCopy = await readVenue(services, venueId, async (scope) => {
    await getRecord(scope, products, productId);
    return findUndeletedRecord(scope, media, mediaId);
  });
  if (earlierCopy) return;
  const { url } = toUpload(
    services.publicUrl,
    await storeBestRendition(services, venueId, imageUrl),
  );
  await writeVenue(services, venueId, (write) => attachPhoto(write, mediaId, { productId, url }));
}

/** A missing or undecodable photo, or a deleted or full product, stays so on a retry. */
function isPermanentFailure(error: unknown): boolean {
  if (error instanceof MenuImportError)
    return !["unreachable", "timeout"].includes(error.failure.reason);
  return error instanceof ApiError && error.status < 500;
}

/** Copies every photo that it can, then rejects if a retry might copy more. */
export async function copyPhotos(
  services: Services,
  venueId: string,
  photos: PhotoCopy[],
): Promise<void> {
  const transientErrors: unknown[] = [];
  for (const photo of photos) {
    await copyPhoto(services, venueId, photo).catch((error: unknown) => {
      if (isPermanentFailure(error))
        services.logger.info({ err: error, productId: photo.productId }, "Imported photo skipped");
      else transientErrors.push(error);
    });
  }
  if (transientErrors.length > 0) {
    throw new AggregateError(
      transientErrors,
      `${transientErrors.length} of ${photos.length} photos were not copied`,
    );
  }
}

export function registerPhotoCopyJobs(worker: QueueWorker, services: Services): void {
  worker.registerHandler(photoCopyQueue, ({ venueId, photos }) =>
    copyPhotos(services, venueId, photos),
  );
}
