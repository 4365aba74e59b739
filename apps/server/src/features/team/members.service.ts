import { ApiError, type Member, type Role } from "@cloche/domain";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import { users } from "../auth/users.table";
import { members } from "../venues/members.table";
import { getRecord, inVenue } from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";

export async function listMembers(scope: VenueScope, condition?: SQL): Promise<Member[]> {
  return await scope.transaction
    .select({ ...getTableColumns(members), displayName: users.displayName })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(inVenue(scope, members, condition))
    .orderBy(members.createdAt, members.invitedEmail);
}

export function listActiveMembers(scope: VenueScope, condition?: SQL): Promise<Member[]> {
  return listMembers(scope, and(eq(members.status, "active"), condition));
}

/**
 * Runs after each change to the members, under the venue's lock. It rejects, and so rolls back, a
 * change that left no owner, and keeps `ownerId` on one of the owners.
 */
async function ensureOwner(write: VenueWrite): Promise<void> {
  const owners = await listActiveMembers(write, eq(members.role, "owner"));
  if (owners.some(({ userId }) => userId === write.venue.ownerId)) return;
  const ownerId = owners[0]?.userId;
  if (!ownerId) {
    const venueId = write.venue.id;
    throw new ApiError("last_owner", `Venue ${venueId} would have no owner`, { venueId });
  }
  await updateVenueRow(write, { ownerId });
}

export async function changeRole(write: VenueWrite, memberId: string, role: Role): Promise<void> {
  const { id } = await getRecord(write, members, memberId);
  await write.transaction.update(members).set({ role }).where(eq(members.id, id));
  await ensureOwner(write);
}

async function deleteMembers(write: VenueWrite, condition: SQL): Promise<void> {
  await write.transaction.delete(members).where(inVenue(write, members, condition));
  await ensureOwner(write);
}

export function removeMember(write: VenueWrite, memberId: string): Promise<void> {
  return deleteMembers(write, eq(members.id, memberId));
}

export function leaveVenue(write: VenueWrite, userId: string): Promise<void> {
  return deleteMembers(write, eq(members.userId, userId));
}
