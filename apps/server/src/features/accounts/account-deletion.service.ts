import {
  getRenewingStore,
  type SoleOwnedVenue,
  SUBSCRIBER_WARNING,
  type VenueDecision,
} from "@cloche/domain";
import { eq } from "drizzle-orm";
import type { Queryable, Transaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { lockUser } from "../auth/users.service";
import { users } from "../auth/users.table";
import { revokeVerifications } from "../auth/verifications.service";
import { findCurrentSubscription } from "../billing/subscriptions.service";
import { enqueueMail } from "../mail/mail.queue";
import { isOpenInvitationTo } from "../team/invitations.service";
import { changeRole, leaveVenue, listActiveMembers } from "../team/members.service";
import { members } from "../venues/members.table";
import { deleteVenue } from "../venues/venue-deletion.service";
import {
  beginVenueWrite,
  readVenue,
  type VenueScope,
  type VenueWrite,
} from "../venues/venue-scope";

/** Ordered, so that two transactions lock their common venues in the same order. */
async function listVenueIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database
    .select({ venueId: members.venueId })
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.venueId);
  return rows.map(({ venueId }) => venueId);
}

async function findSoleOwnedVenue(
  scope: VenueScope,
  userId: string,
): Promise<SoleOwnedVenue | undefined> {
  const activeMembers = await listActiveMembers(scope);
  const otherMembers = activeMembers.filter((member) => member.userId !== userId);
  if (otherMembers.some(({ role }) => role === "owner")) return undefined;
  const renewingStore = getRenewingStore(await findCurrentSubscription(scope));
  return { id: scope.venue.id, name: scope.venue.name, renewingStore, otherMembers };
}

export async function listSoleOwnedVenues(
  services: Services,
  userId: string,
): Promise<SoleOwnedVenue[]> {
  const soleOwnedVenues: SoleOwnedVenue[] = [];
  for (const venueId of await listVenueIds(services.database, userId)) {
    const venue = await readVenue(services, venueId, (scope) => findSoleOwnedVenue(scope, userId));
    if (venue) soleOwnedVenues.push(venue);
  }
  return soleOwnedVenues;
}

/** `decision` is ignored if the venue has gained another owner since the user made it. */
async function endMembership(
  write: VenueWrite,
  userId: string,
  decision: VenueDecision | undefined,
): Promise<void> {
  if (decision && (await findSoleOwnedVenue(write, userId))) {
    if (decision.successorMemberId === null) return deleteVenue(write);
    await changeRole(write, decision.successorMemberId, "owner");
  }
  return leaveVenue(write, userId);
}

/** Rejects with `last_owner` unless `decisions` cover every venue that only this user owns. */
export async function deleteAccount(
  services: Services,
  transaction: Transaction,
  userId: string,
  decisions: VenueDecision[],
): Promise<void> {
  const { email } = await lockUser(transaction, userId);
  for (const venueId of await listVenueIds(transaction, userId)) {
    const write = await beginVenueWrite(services, transaction, venueId);
    const decision = decisions.find((candidate) => candidate.venueId === venueId);
    await endMembership(write, userId, decision);
  }
  await transaction.delete(members).where(isOpenInvitationTo(email));
  await revokeVerifications(transaction, email);
  await transaction.delete(users).where(eq(users.id, userId));
  await enqueueMail(services.queue, transaction, {
    to: email,
    subject: "Your Cloche account was deleted",
    blocks: ["Your account is deleted, and you are signed out on every phone.", SUBSCRIBER_WARNING],
  });
}
