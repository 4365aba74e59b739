import { randomUUID } from "node:crypto";
import { teamApi } from "@cloche/domain";
import { getUser } from "../features/auth/users.service";
import { addInvitedMember } from "../features/team/invitations.service";
import { listMembers } from "../features/team/members.service";
import type { VenueWrite } from "../features/venues/venue-scope";
import { createVenue } from "../features/venues/venues.service";

/** Returns an active member, an invited one, and the owner's invitation to the manager's venue. */
export async function createTeamRecords(write: VenueWrite, text: string) {
  const { transaction, venue } = write;
  const members = await listMembers(write);
  const owner = members.find(({ role }) => role === "owner");
  const manager = members.find(({ role }) => role === "manager");
  const invitedMember = await addInvitedMember(write, { email: "new@example.com", role: "staff" });
  const managerVenue = await createVenue(transaction, await getUser(transaction, manager.userId), {
    ...venue,
    id: randomUUID(),
    name: text,
  });
  const invitation = await addInvitedMember(
    { ...write, venue: managerVenue },
    { email: owner.invitedEmail, role: "staff" },
  );
  return { memberId: manager.id, invitedMemberId: invitedMember.id, invitationId: invitation.id };
}

/** `loginName` is a key of `venue.logins`. */
export async function getMemberId(venue, loginName) {
  const { members } = await venue.owner.callEndpoint(teamApi.listMembers);
  return members.find(({ userId }) => userId === venue.logins[loginName].userId).id;
}

export async function setRole(venue, loginName, role) {
  const params = { id: await getMemberId(venue, loginName) };
  await venue.owner.callEndpoint(teamApi.changeRole, { params, body: { role } });
}
