import { AUTH_PURPOSES, type AuthPurpose, type VerificationProof } from "@cloche/domain";
import { getOnlyRow, runTransaction } from "../../infrastructure/database";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { replacePassword } from "./password-change.service";
import { hashPassword } from "./passwords.service";
import { createSession } from "./sessions.service";
import { users } from "./users.table";
import {
  getVerificationByCode,
  getVerificationByToken,
  spendVerification,
} from "./verifications.service";
import type { VerificationRow } from "./verifications.table";

const PASSWORD_PURPOSES: AuthPurpose[] = ["sign_up", "reset_password"];

const FAILURE_LIMIT: RateLimit = {
  name: "verification-failure",
  maxCount: 100,
  windowSeconds: 900,
};

async function checkProof(
  services: Services,
  proof: VerificationProof,
  clientAddress: string,
): Promise<VerificationRow> {
  const purposes = proof.password === undefined ? AUTH_PURPOSES : PASSWORD_PURPOSES;
  await services.rateLimiter.consumeQuota(FAILURE_LIMIT, clientAddress);
  const verification =
    "token" in proof
      ? await getVerificationByToken(services, proof.token, purposes)
      : await getVerificationByCode(services, proof, purposes);
  await services.rateLimiter.refundQuota(FAILURE_LIMIT, clientAddress);
  return verification;
}

/** Creates or updates the account of the proven address, and returns a new bearer token. */
export async function signInWithProof(
  services: Services,
  proof: VerificationProof,
  clientAddress: string,
): Promise<string> {
  const verification = await checkProof(services, proof, clientAddress);
  const { email } = verification;
  const { displayName, password } = proof;
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const localPart = email.slice(0, email.indexOf("@"));

  return runTransaction(services.database, async (transaction) => {
    await spendVerification(transaction, verification);
    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email, displayName: displayName ?? localPart, passwordHash })
        .onConflictDoUpdate({ target: users.email, set: { email, displayName } })
        .returning(),
    );
    // Only an account that existed before this request can have a different hash.
    if (passwordHash !== null && user.passwordHash !== passwordHash) {
      await replacePassword(services, transaction, { user, passwordHash });
    }
    return createSession(transaction, user.id);
  });
}
