import type { Role } from "@cloche/domain";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Queryable } from "../../infrastructure/database";
import { members } from "../venues/members.table";
import { sessions } from "./sessions.table";
import { generateToken, hashToken } from "./tokens";

export interface Session {
  sessionId: string;
  userId: string;
  /** In the requested venue; `null` without an active membership. */
  role: Role | null;
}

/** A session ends 90 days after its last use, which is recorded at most once a day. */
const NEW_EXPIRY = sql`now() + interval '90 days'`;
const IS_RENEWAL_DUE = sql<boolean>`${sessions.expiresAt} < ${NEW_EXPIRY} - interval '1 day'`;

/** Returns the bearer token of a new session. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  await database
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), expiresAt: NEW_EXPIRY });
  return token;
}

export async function findSession(
  database: Queryable,
  token: string,
  venueId: string | undefined,
): Promise<Session | undefined> {
  const isMembership = venueId
    ? and(
        eq(members.userId, sessions.userId),
        eq(members.venueId, venueId),
        eq(members.status, "active"),
      )
    : sql`false`;
  const [session] = await database
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      role: members.role,
      isRenewalDue: IS_RENEWAL_DUE,
    })
    .from(sessions)
    .leftJoin(members, isMembership)
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, sql`now()`)));
  if (session?.isRenewalDue) {
    await database
      .update(sessions)
      .set({ expiresAt: NEW_EXPIRY })
      .where(eq(sessions.id, session.sessionId));
  }
  return session;
}

export async function revokeSession(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function revokeUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}
