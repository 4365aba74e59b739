import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";

const jobReferenceSchema = z.object({ venueId: z.string(), jobId: z.string() });

export type JobReference = z.infer<typeof jobReferenceSchema>;

/** Jobs whose every attempt crashed or timed out, and which must still be failed and refunded. */
export const failedModelQueue: QueueDefinition<JobReference> = {
  name: "failed-model",
  payload: jobReferenceSchema,
  retryLimit: 2,
  retryDelaySeconds: 0,
  timeoutSeconds: 60,
};

export const modelQueue: QueueDefinition<JobReference> = {
  name: "model",
  payload: jobReferenceSchema,
  retryLimit: 2,
  retryDelaySeconds: 0,
  timeoutSeconds: 300,
  deadLetter: failedModelQueue,
};
