import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { WorkerServices } from "../../services";
import { type MailContent, renderMail } from "../mail/mail.template";
import { findUserByEmail } from "./users.service";
import { createAuthMail, createDeletionMail, createNoAccountMail } from "./verification.mail";
import { type VerificationJob, verificationQueue } from "./verification.queue";
import { createVerification } from "./verifications.service";

async function prepareMail(services: WorkerServices, job: VerificationJob): Promise<MailContent> {
  const { email, purpose } = job;
  const { database, publicUrl } = services;
  const hasAccount = (await findUserByEmail(database, email)) !== undefined;
  const needsAccount = purpose === "reset_password" || purpose === "delete_account";
  if (needsAccount && !hasAccount) return createNoAccountMail(email);

  const { token, code } = await createVerification(services, job);
  return purpose === "delete_account"
    ? createDeletionMail(email, publicUrl, token)
    : createAuthMail(email, publicUrl, { purpose, token, code, hasAccount });
}

export function registerVerificationJobs(worker: QueueWorker, services: WorkerServices): void {
  worker.registerHandler(verificationQueue, async (job) => {
    await services.mailer.sendMail(renderMail(await prepareMail(services, job)));
  });
}
