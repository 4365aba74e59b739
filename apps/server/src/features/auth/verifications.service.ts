import { randomInt } from "node:crypto";
import { ApiError, VERIFICATION, type VerificationRequester } from "@cloche/domain";
import { and, eq, gt, inArray, lt, lte, type SQL, sql } from "drizzle-orm";
import { runTransaction, type Transaction } from "../../infrastructure/database";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { generateToken, hashToken } from "./tokens";
import { type VerificationJob, verificationQueue } from "./verification.queue";
import {
  type VerificationPurpose,
  type VerificationRow,
  verifications,
} from "./verifications.table";

const LIFETIME_SECONDS = VERIFICATION.lifetimeMinutes * 60;

/**
 * The window equals a link's lifetime. While a stranger's requests hold this limit, the owner's
 * inbox therefore holds links that work.
 */
const RECIPIENT_LIMIT: RateLimit = {
  name: "verification-recipient",
  maxCount: 5,
  windowSeconds: LIFETIME_SECONDS,
};
const ADDRESS_LIMIT: RateLimit = { name: "verification-address", maxCount: 60, windowSeconds: 900 };

function hashRequester({ email, requestId = "" }: VerificationRequester): string {
  return hashToken(`${email} ${requestId}`);
}

function isUsableFor(purposes: readonly VerificationPurpose[], now: Date): SQL | undefined {
  return and(inArray(verifications.purpose, purposes), gt(verifications.expiresAt, now));
}

function createInvalidLinkError(): ApiError {
  return new ApiError("invalid_link", "token is unknown, used, expired or for another purpose");
}

/** Does the same work for every address: only the job looks for an account. */
export async function requestVerification(
  { database, queue, rateLimiter }: Services,
  request: VerificationRequester & { purpose: VerificationPurpose },
  clientAddress: string,
): Promise<void> {
  const { email, purpose } = request;
  await rateLimiter.consumeQuota(ADDRESS_LIMIT, clientAddress);
  await rateLimiter.consumeQuota(RECIPIENT_LIMIT, `${purpose} ${email}`);
  const job = { email, purpose, requesterHash: hashRequester(request) };
  await runTransaction(database, (transaction) =>
    queue.enqueueJob(transaction, verificationQueue, job),
  );
}

/** Earlier verifications stay valid, so that a stranger's request cancels nothing. */
export async function createVerification(
  { database, clock }: Services,
  job: VerificationJob,
): Promise<{ token: string; code: string }> {
  const { codeLength } = VERIFICATION;
  const now = clock.now();
  const token = generateToken();
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, "0");
  await database.delete(verifications).where(lte(verifications.expiresAt, now));
  await database.insert(verifications).values({
    ...job,
    tokenHash: hashToken(token),
    codeHash: hashToken(code),
    expiresAt: new Date(now.getTime() + LIFETIME_SECONDS * 1000),
  });
  return { token, code };
}

export async function getVerificationByToken(
  { database, clock }: Services,
  token: string,
  purposes: readonly VerificationPurpose[],
): Promise<VerificationRow> {
  const [verification] = await database
    .select()
    .from(verifications)
    .where(and(eq(verifications.tokenHash, hashToken(token)), isUsableFor(purposes, clock.now())));
  if (!verification) throw createInvalidLinkError();
  return verification;
}

/** The attempt is counted before the comparison, so simultaneous guesses cannot pass the limit. */
export async function getVerificationByCode(
  { database, clock }: Services,
  attempt: VerificationRequester & { code: string },
  purposes: readonly VerificationPurpose[],
): Promise<VerificationRow> {
  const candidates = await database
    .update(verifications)
    .set({ codeAttemptCount: sql`${verifications.codeAttemptCount} + 1` })
    .where(
      and(
        eq(verifications.requesterHash, hashRequester(attempt)),
        lt(verifications.codeAttemptCount, VERIFICATION.maxCodeAttempts),
        isUsableFor(purposes, clock.now()),
      ),
    )
    .returning();
  const verification = candidates.find(({ codeHash }) => codeHash === hashToken(attempt.code));
  if (verification) return verification;
  throw new ApiError("invalid_code", "code is wrong, used, expired or out of attempts");
}

/** Rejects if another request spent it first. A rollback of `transaction` leaves it usable. */
export async function spendVerification(
  transaction: Transaction,
  { tokenHash }: VerificationRow,
): Promise<void> {
  const { rowCount } = await transaction
    .delete(verifications)
    .where(eq(verifications.tokenHash, tokenHash));
  if (rowCount === 0) throw createInvalidLinkError();
}

export async function revokeVerifications(transaction: Transaction, email: string): Promise<void> {
  // Waiting for a row that a simultaneous request is spending could deadlock with that request.
  const unlockedHashes = transaction
    .select({ tokenHash: verifications.tokenHash })
    .from(verifications)
    .where(eq(verifications.email, email))
    .for("update", { skipLocked: true });
  await transaction.delete(verifications).where(inArray(verifications.tokenHash, unlockedHashes));
}
