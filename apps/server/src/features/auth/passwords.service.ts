import { ApiError, type Credentials } from "@cloche/domain";
import argon2 from "argon2";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { findUserByEmail } from "./users.service";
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
  await rateLimiter.consume(ADDRESS_FAILURE_LIMIT, clientAddress);
  await rateLimiter.consume(ACCOUNT_FAILURE_LIMIT, accountKey);

  const user = await findUserByEmail(database, email);
  const isCorrect = await isPasswordCorrect(user?.passwordHash ?? null, password);
  if (!user || !isCorrect) {
    throw new ApiError("invalid_credentials", "email and password match no account");
  }

  await rateLimiter.refund(ADDRESS_FAILURE_LIMIT, clientAddress);
  await rateLimiter.refund(ACCOUNT_FAILURE_LIMIT, accountKey);
  return user;
}
