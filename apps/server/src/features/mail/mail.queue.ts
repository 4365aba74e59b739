import { z } from "zod";
import type { Transaction } from "../../infrastructure/database";
import type { MailMessage } from "../../infrastructure/mailer";
import type { Queue, QueueDefinition } from "../../infrastructure/queue";
import { type MailContent, renderMail } from "./mail.template";

/** Twelve doubling retries outlast an SMTP outage of half a day. */
export const mailQueue: QueueDefinition<MailMessage> = {
  name: "mail",
  payload: z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() }),
  retryLimit: 12,
  retryDelaySeconds: 10,
  timeoutSeconds: 60,
  concurrency: 2,
};

/** The mail is sent only if `transaction` commits. */
export function enqueueMail(
  queue: Queue,
  transaction: Transaction,
  content: MailContent,
): Promise<void> {
  return queue.enqueueJob(transaction, mailQueue, renderMail(content));
}
