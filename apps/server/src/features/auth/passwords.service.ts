import { ApiError, type Credentials } from "@cloche/domain";
import argon2 from "argon2";
import { runTransaction, type Transaction } from "../../infrastructure/database";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { createSession } from "./sessions.service";
import { findUserByEmail, lockUser } from "./users.service";
import type { UserRow } from "./users.table";

/** OWASP's recommended minimum for Argon2id: 19 MiB, 2 passes, 1 lane. */
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Both limits include the client's address, so a stranger's failures never lock the owner out.
const ACCOUNT_FAILURE_LIMIT: RateLimit = {
  name: "password-account",
  maxCount: 10,
  windowSeconds: 900,
};
const ADDRESS_FAILURE_LIMIT: RateLimit = {
  name: "password-address",
  maxCount: 100,
  windowSeconds: 900,
};

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize("NFKC"), ARGON2_OPTIONS);
}

/** Takes as long without a hash as with one, so that timing does not reveal an account. */
async function isPasswordCorrect(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}

/** Attempts are counted before the check, so that simultaneous guesses cannot pass the limits. */
export async function verifyCredentials(
  { database, rateLimiter }: Services,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<UserRow> {
  const accountKey = `${clientAddress} ${email}`;
  await rateLimiter.consumeQuota(ADDRESS_FAILURE_LIMIT, clientAddress);
  await rateLimiter.consumeQuota(ACCOUNT_FAILURE_LIMIT, accountKey);

  const user = await findUserByEmail(database, email);
  const isCorrect = await isPasswordCorrect(user?.passwordHash ?? null, password);
  if (!user || !isCorrect) {
    throw new ApiError("invalid_credentials", "email and password match no account");
  }

  await rateLimiter.refundQuota(ADDRESS_FAILURE_LIMIT, clientAddress);
  await rateLimiter.refundQuota(ACCOUNT_FAILURE_LIMIT, accountKey);
  return user;
}

/**
 * Rejects if the password was replaced after `verifyCredentials` returned `user`. The lock makes a
 * later replacement wait for `transaction`, and so revoke the session that it creates.
 */
export async function lockVerifiedUser(transaction: Transaction, user: UserRow): Promise<void> {
  const { passwordHash } = await lockUser(transaction, user.id);
  if (passwordHash === user.passwordHash) return;
  throw new ApiError("invalid_credentials", "The password was replaced during this request");
}

/** Returns the bearer token of a new session. */
export async function signInWithPassword(
  services: Services,
  credentials: Credentials,
  clientAddress: string,
): Promise<string> {
  const user = await verifyCredentials(services, credentials, clientAddress);
  return runTransaction(services.database, async (transaction) => {
    await lockVerifiedUser(transaction, user);
    return createSession(transaction, user.id);
  });
}
