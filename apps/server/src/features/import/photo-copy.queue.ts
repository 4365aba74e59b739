import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";
import type { VenueWrite } from "../venues/venue-scope";

const photoCopySchema = z.object({
  mediaId: z.string(),
  productId: z.string(),
  imageUrl: z.string(),
});

export type PhotoCopy = z.infer<typeof photoCopySchema>;

const PHOTOS_PER_JOB = 10;

/** The timeout allows two renditions of every photo in a job to time out. */
export const photoCopyQueue: QueueDefinition<{ venueId: string; photos: PhotoCopy[] }> = {
  name: "import-photo-copy",
  payload: z.object({ venueId: z.string(), photos: z.array(photoCopySchema) }),
  retryLimit: 3,
  retryDelaySeconds: 60,
  timeoutSeconds: 420,
  concurrency: 4,
};

export async function enqueuePhotoCopies(
  { queue, transaction, venue }: VenueWrite,
  photoCopies: PhotoCopy[],
): Promise<void> {
  for (let start = 0; start < photoCopies.length; start += PHOTOS_PER_JOB) {
    const photos = photoCopies.slice(start, start + PHOTOS_PER_JOB);
    await queue.enqueueJob(transaction, photoCopyQueue, { venueId: venue.id, photos });
  }
}
