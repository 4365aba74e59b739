import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { WorkerServices } from "../../services";
import { mailQueue } from "./mail.queue";

export function registerMailJobs(worker: QueueWorker, { mailer }: WorkerServices): void {
  worker.registerHandler(mailQueue, (message) => mailer.sendMail(message));
}
