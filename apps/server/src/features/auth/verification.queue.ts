import { AUTH_PURPOSES } from "@cloche/domain";
import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";
import type { VerificationRow } from "./verifications.table";

export type VerificationJob = Pick<VerificationRow, "email" | "purpose" | "requesterHash">;

/**
 * Separate from the mail queue, which stores each message: this job generates its token while it
 * runs, so the database never holds one. Nobody waits longer for a code than these retries last.
 */
export const verificationQueue: QueueDefinition<VerificationJob> = {
  name: "verification-mail",
  payload: z.object({
    email: z.string(),
    purpose: z.enum([...AUTH_PURPOSES, "delete_account"]),
    requesterHash: z.string(),
  }),
  retryLimit: 8,
  retryDelaySeconds: 5,
  timeoutSeconds: 60,
  concurrency: 2,
};
