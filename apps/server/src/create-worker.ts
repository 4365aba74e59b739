import { QueueWorker, type QueueWorkerOptions } from "./infrastructure/queue-worker";
import { JOBS } from "./registry";
import type { WorkerServices } from "./services";

/** Builds the consumer of every queue. It takes jobs after `startPolling`. */
export function createWorker(services: WorkerServices, options?: QueueWorkerOptions): QueueWorker {
  const worker = new QueueWorker(services.database, services.logger, options);
  for (const registerJobs of JOBS) registerJobs(worker, services);
  return worker;
}
