import type { PasswordChange, User } from "@cloche/domain";
import { and, eq, ne } from "drizzle-orm";
import type { UserCaller } from "../../http/access-control";
import { runTransaction, type Transaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { enqueueMail } from "../mail/mail.queue";
import { hashPassword, lockVerifiedUser, verifyCredentials } from "./passwords.service";
import { sessions } from "./sessions.table";
import { getUser, updateUser } from "./users.service";
import { revokeVerifications } from "./verifications.service";

interface PasswordReplacement {
  user: User;
  passwordHash: string;
  keptSessionId?: string;
}

/** Also revokes the user's sessions and mailed links, and notifies the user. */
export async function replacePassword(
  { queue }: Services,
  transaction: Transaction,
  { user, passwordHash, keptSessionId }: PasswordReplacement,
): Promise<void> {
  const isOtherSession = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await updateUser(transaction, user.id, { passwordHash });
  await transaction.delete(sessions).where(and(eq(sessions.userId, user.id), isOtherSession));
  await revokeVerifications(transaction, user.email);
  await enqueueMail(queue, transaction, {
    to: user.email,
    subject: "Your Cloche password was changed",
    blocks: [
      "Your account has a new password, and your other phones were signed out.",
      'If this wasn\'t you, open Cloche and tap "Forgot your password?" now.',
    ],
  });
}

export async function changePassword(
  services: Services,
  { userId, sessionId }: UserCaller,
  { currentPassword, newPassword }: PasswordChange,
  clientAddress: string,
): Promise<void> {
  const { email } = await getUser(services.database, userId);
  const credentials = { email, password: currentPassword };
  const user = await verifyCredentials(services, credentials, clientAddress);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(services.database, async (transaction) => {
    await lockVerifiedUser(transaction, user);
    await replacePassword(services, transaction, { user, passwordHash, keptSessionId: sessionId });
  });
}
