import { ApiError, type Invitation, type Member, type NewMember } from "@cloche/domain";
import { and, eq, type SQL } from "drizzle-orm";
import { type Queryable, runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { getUser, lockUser } from "../auth/users.service";
import { assertWithinLimit } from "../venues/limits.service";
import { members } from "../venues/members.table";
import { countRecords, getRecord } from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { venues } from "../venues/venues.table";

export function isOpenInvitationTo(email: string): SQL | undefined {
  return and(eq(members.invitedEmail, email), eq(members.status, "invited"));
}

/** Does not look for an account, so the result says nothing about whether `email` has one. */
export async function addInvitedMember(
  write: VenueWrite,
  { email, role }: NewMember,
): Promise<Member> {
  assertWithinLimit("membersPerVenue", (await countRecords(write, members)) + 1);
  const [member] = await write.transaction
    .insert(members)
    .values({ venueId: write.venue.id, role, invitedEmail: email, status: "invited" })
    .onConflictDoNothing()
    .returning();
  if (!member) throw new ApiError("already_member", "email is already invited or a member");
  return { ...member, displayName: null };
}

export async function getInvitedMember(scope: VenueScope, memberId: string): Promise<Member> {
  const member = await getRecord(scope, members, memberId);
  if (member.status === "invited") return { ...member, displayName: null };
  throw new ApiError("already_member", `Member ${memberId} has already accepted`);
}

export async function listInvitations(database: Queryable, userId: string): Promise<Invitation[]> {
  const { email } = await getUser(database, userId);
  return await database
    .select({ id: members.id, venueId: venues.id, venueName: venues.name, role: members.role })
    .from(members)
    .innerJoin(venues, eq(venues.id, members.venueId))
    .where(isOpenInvitationTo(email))
    .orderBy(members.createdAt);
}

/** Accepting twice succeeds, so that a client can repeat a request whose reply was lost. */
export function acceptInvitation(
  { database }: Services,
  userId: string,
  invitationId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const { rowCount } = await transaction
      .update(members)
      .set({ userId, status: "active" })
      .where(and(eq(members.id, invitationId), eq(members.invitedEmail, email)));
    if (rowCount === 0) {
      throw new ApiError("not_found", `The user has no invitation ${invitationId}`);
    }
  });
}

export async function declineInvitation(
  database: Queryable,
  userId: string,
  invitationId: string,
): Promise<void> {
  const { email } = await getUser(database, userId);
  await database
    .delete(members)
    .where(and(eq(members.id, invitationId), isOpenInvitationTo(email)));
}
