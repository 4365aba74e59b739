import { invitationApi, type Member, teamApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import type { MemberCaller } from "../../http/access-control";
import { registerEndpoint } from "../../http/register-endpoint";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { getUser } from "../auth/users.service";
import { readVenue, type VenueWrite, writeVenue } from "../venues/venue-scope";
import { enqueueInvitationMail } from "./invitation.mail";
import {
  acceptInvitation,
  addInvitedMember,
  declineInvitation,
  getInvitedMember,
  listInvitations,
} from "./invitations.service";
import { changeRole, leaveVenue, listMembers, removeMember } from "./members.service";

const SENDER_LIMIT: RateLimit = { name: "invitation-sender", maxCount: 100, windowSeconds: 86_400 };
const RECIPIENT_LIMIT: RateLimit = {
  name: "invitation-recipient",
  maxCount: 3,
  windowSeconds: 600,
};

async function sendInvitation(
  services: Services,
  { userId, venueId }: MemberCaller,
  recipientKey: string,
  resolveMember: (write: VenueWrite) => Promise<Member>,
): Promise<Member> {
  await services.rateLimiter.consumeQuota(RECIPIENT_LIMIT, `${venueId} ${recipientKey}`);
  await services.rateLimiter.consumeQuota(SENDER_LIMIT, userId);
  const sender = await getUser(services.database, userId);
  return writeVenue(services, venueId, async (write) => {
    const member = await resolveMember(write);
    await enqueueInvitationMail(write, member, sender, services.appLinks);
    return member;
  });
}

export function registerTeamRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  registerEndpoint(app, teamApi.listMembers, async ({ venueId }) => ({
    members: await readVenue(services, venueId, listMembers),
  }));
  registerEndpoint(app, teamApi.inviteMember, ({ body, ...caller }) =>
    sendInvitation(services, caller, body.email, (write) => addInvitedMember(write, body)),
  );
  registerEndpoint(app, teamApi.resendInvitation, async ({ params: { id }, ...caller }) => {
    await sendInvitation(services, caller, id, (write) => getInvitedMember(write, id));
  });
  registerVenueWrite(app, services, teamApi.changeRole, (write, { params, body }) =>
    changeRole(write, params.id, body.role),
  );
  registerVenueWrite(app, services, teamApi.removeMember, (write, { params }) =>
    removeMember(write, params.id),
  );
  registerVenueWrite(app, services, teamApi.leaveVenue, (write, { userId }) =>
    leaveVenue(write, userId),
  );

  registerEndpoint(app, invitationApi.listInvitations, async ({ userId }) => ({
    invitations: await listInvitations(database, userId),
  }));
  registerEndpoint(app, invitationApi.acceptInvitation, ({ userId, params }) =>
    acceptInvitation(services, userId, params.id),
  );
  registerEndpoint(app, invitationApi.declineInvitation, ({ userId, params }) =>
    declineInvitation(database, userId, params.id),
  );
}
