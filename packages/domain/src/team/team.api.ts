import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema } from "../common/scalar.schema";
import { invitationSchema, memberSchema, newMemberSchema } from "./team.entity";

export const teamApi = {
  listMembers: defineEndpoint({
    method: "GET",
    path: "/members",
    summary: "List the venue's members, invited ones included",
    access: "team:manage",
    response: z.object({ members: z.array(memberSchema) }),
  }),
  inviteMember: defineEndpoint({
    method: "POST",
    path: "/members",
    summary: "Invite an e-mail address with a role",
    access: "team:manage",
    body: newMemberSchema,
    response: memberSchema,
  }),
  resendInvitation: defineEndpoint({
    method: "POST",
    path: "/members/:id/invitation",
    summary: "Mail an open invitation again",
    access: "team:manage",
    params: idParamsSchema,
  }),
  changeRole: defineEndpoint({
    method: "PUT",
    path: "/members/:id",
    summary: "Change a member's role",
    access: "team:manage",
    params: idParamsSchema,
    body: memberSchema.pick({ role: true }),
  }),
  removeMember: defineEndpoint({
    method: "DELETE",
    path: "/members/:id",
    summary: "Remove a member, or revoke an invitation",
    access: "team:manage",
    params: idParamsSchema,
  }),
  leaveVenue: defineEndpoint({
    method: "DELETE",
    path: "/venue/membership",
    summary: "Remove the caller from the venue",
    // Every role has this permission.
    access: "menu:read",
  }),
};

export const invitationApi = {
  listInvitations: defineEndpoint({
    method: "GET",
    path: "/me/invitations",
    summary: "List the open invitations to the user's e-mail address",
    access: "user",
    response: z.object({ invitations: z.array(invitationSchema) }),
  }),
  acceptInvitation: defineEndpoint({
    method: "POST",
    path: "/me/invitations/:id/acceptance",
    summary: "Join the invitation's venue",
    access: "user",
    params: idParamsSchema,
  }),
  declineInvitation: defineEndpoint({
    method: "DELETE",
    path: "/me/invitations/:id",
    summary: "Decline an invitation",
    access: "user",
    params: idParamsSchema,
  }),
};
