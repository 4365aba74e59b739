import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { WorkerServices } from "../../services";
import { fileDeletionQueue } from "./file-deletion.queue";

export function registerFileDeletionJobs(worker: QueueWorker, { storage }: WorkerServices): void {
  worker.registerHandler(fileDeletionQueue, async ({ uploadIds }) => {
    for (const uploadId of uploadIds) await storage.deleteDirectory(uploadId);
  });
}
