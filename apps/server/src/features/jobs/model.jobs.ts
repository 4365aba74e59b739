import type { JobErrorCode } from "@cloche/domain";
import { and, eq, lte } from "drizzle-orm";
import { runTransaction } from "../../infrastructure/database";
import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services, WorkerServices } from "../../services";
import { media, type MediaRow } from "../media/media.table";
import { getUploadPath } from "../uploads/upload-urls";
import { deleteUpload, storeModel } from "../uploads/uploads.service";
import { beginVenueWrite, lockVenue } from "../venues/venue-scope";
import { IS_UNFINISHED_JOB, type ModelJobRow, modelJobs } from "./jobs.table";
import { refundGeneration } from "./ledger.service";
import type { ProgressListener } from "./model-generator";
import { failedModelQueue, type JobReference, modelQueue } from "./model.queue";

type Transition =
  | { status: "processing" }
  | { status: "failed"; error: JobErrorCode }
  | ({ status: "ready" } & Pick<MediaRow, "uploadId" | "isTrueSize">);

/** Progress is stored when the stage changes, or when it has grown by this much. */
const MIN_PROGRESS_STEP = 0.02;

/**
 * Moves a job and its media slot to a new status; a failure refunds. Resolves to `undefined`, with
 * nothing changed, if the job has finished or was deleted, so a repeated attempt is harmless.
 */
function transitionJob(
  services: Services,
  { venueId, jobId }: JobReference,
  transition: Transition,
): Promise<ModelJobRow | undefined> {
  return runTransaction(services.database, async (transaction) => {
    await lockVenue(transaction, venueId);
    const [job] = await transaction
      .update(modelJobs)
      .set({ ...transition, stage: null, progress: transition.status === "ready" ? 1 : 0 })
      .where(and(eq(modelJobs.id, jobId), IS_UNFINISHED_JOB))
      .returning();
    if (!job) return undefined;

    const write = await beginVenueWrite(services, transaction, venueId);
    await transaction.update(media).set(transition).where(eq(media.id, job.mediaId));
    if (transition.status === "failed") await refundGeneration(write, jobId);
    return job;
  });
}

function createProgressListener({ database, logger }: Services, jobId: string): ProgressListener {
  let stored: Pick<ModelJobRow, "stage" | "progress"> = { stage: null, progress: 0 };
  return (stage, progress) => {
    if (stage === stored.stage && progress < stored.progress + MIN_PROGRESS_STEP) return;
    stored = { stage, progress };
    database
      .update(modelJobs)
      .set(stored)
      .where(and(eq(modelJobs.id, jobId), IS_UNFINISHED_JOB, lte(modelJobs.progress, progress)))
      .catch((error: unknown) => logger.warn({ err: error, jobId }, "Job progress was not stored"));
  };
}

async function readPhoto({ storage }: Services, uploadId: string): Promise<Buffer> {
  const bytes = await storage.readFile(getUploadPath(uploadId, "source.jpg"));
  if (!bytes) throw new Error(`Upload ${uploadId} has no source.jpg in storage`);
  return bytes;
}

async function failJob(
  services: Services,
  reference: JobReference,
  error: JobErrorCode,
): Promise<void> {
  await transitionJob(services, reference, { status: "failed", error });
  services.logger.info({ ...reference, error }, "Model job failed");
}

/** One attempt. It rejects after a crash, so that the queue retries it. */
export async function runModelJob(
  services: WorkerServices,
  reference: JobReference,
): Promise<void> {
  const job = await transitionJob(services, reference, { status: "processing" });
  if (!job) return;

  const photos = {
    front: await readPhoto(services, job.frontUploadId),
    oblique: await readPhoto(services, job.obliqueUploadId),
    top: await readPhoto(services, job.topUploadId),
  };
  const result = await services.modelGenerator.generateModel(
    { ...reference, photos, capture: job.capture },
    createProgressListener(services, job.id),
  );
  if ("error" in result) return failJob(services, reference, result.error);

  const { isTrueSize } = result.model;
  const uploadId = await storeModel(services, job.venueId, result.model);
  const finishedJob = await transitionJob(services, reference, {
    status: "ready",
    uploadId,
    isTrueSize,
  });
  if (!finishedJob) await deleteUpload(services, uploadId);
}

export function registerModelJobs(worker: QueueWorker, services: WorkerServices): void {
  worker.registerHandler(modelQueue, (reference) => runModelJob(services, reference));
  worker.registerHandler(failedModelQueue, (reference) =>
    failJob(services, reference, "generation_failed"),
  );
}
