import { and, isNotNull, isNull, lte, not, sql } from "drizzle-orm";
import { isAnyId } from "../../infrastructure/bulk-queries";
import { runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { campaigns } from "../campaigns/campaigns.table";
import { designs } from "../designs/designs.table";
import { modelJobs } from "../jobs/jobs.table";
import { media } from "../media/media.table";
import { fileDeletionQueue } from "../uploads/file-deletion.queue";
import { uploads } from "../uploads/uploads.table";

const RETENTION = sql`interval '30 days'`;

/** Every foreign key to `uploads`. A test compares this list with the schema. */
export const UPLOAD_REFERENCES = [
  campaigns.uploadId,
  designs.coverUploadId,
  designs.darkBgUploadId,
  designs.logoUploadId,
  media.uploadId,
  modelJobs.frontUploadId,
  modelJobs.obliqueUploadId,
  modelJobs.topUploadId,
];

const IS_UNREFERENCED = sql`(${sql.join(
  UPLOAD_REFERENCES.map(
    (column) => sql`not exists (select from ${column.table} where ${column} = ${uploads.id})`,
  ),
  sql` and `,
)})`;

/** Marks uploads that nothing refers to, and deletes those that were marked 30 days ago. */
export async function deleteUnreferencedUploads(
  { database, queue, clock }: Services,
  venueIds: string[],
): Promise<void> {
  const now = clock.now();
  const isInBatch = isAnyId(uploads.venueId, venueIds);
  await database
    .update(uploads)
    .set({ unreferencedSince: now })
    .where(and(isInBatch, isNull(uploads.unreferencedSince), IS_UNREFERENCED));
  await database
    .update(uploads)
    .set({ unreferencedSince: null })
    .where(and(isInBatch, isNotNull(uploads.unreferencedSince), not(IS_UNREFERENCED)));

  const isExpired = lte(uploads.unreferencedSince, sql`${now}::timestamptz - ${RETENTION}`);
  await runTransaction(database, async (transaction) => {
    const rows = await transaction
      .delete(uploads)
      .where(and(isInBatch, isExpired, IS_UNREFERENCED))
      .returning({ id: uploads.id });
    const uploadIds = rows.map(({ id }) => id);
    if (uploadIds.length > 0) await queue.enqueueJob(transaction, fileDeletionQueue, { uploadIds });
  });
}
