import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { STORES } from "../billing/billing.rules";
import { idSchema } from "../common/scalar.schema";
import { memberSchema } from "../team/team.entity";
import { displayNameSchema, newPasswordSchema } from "./account.schema";
import { credentialsSchema } from "./session.api";

export const userPatchSchema = z.object({ displayName: displayNameSchema });

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});

/** A venue that would have no owner without the user. */
const soleOwnedVenueSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The store that will charge for the venue again, if any. */
  renewingStore: z.enum(STORES).nullable(),
  otherMembers: z.array(memberSchema),
});

/** Names the venue's next owner. `null` deletes the venue instead. */
export const venueDecisionSchema = z.object({
  venueId: idSchema,
  successorMemberId: idSchema.nullable(),
});

export type UserPatch = z.infer<typeof userPatchSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SoleOwnedVenue = z.infer<typeof soleOwnedVenueSchema>;
export type VenueDecision = z.infer<typeof venueDecisionSchema>;

export const accountApi = {
  updateUser: defineEndpoint({
    method: "PUT",
    path: "/me",
    summary: "Change the user's name",
    access: "user",
    body: userPatchSchema,
  }),
  changePassword: defineEndpoint({
    method: "PUT",
    path: "/me/password",
    summary: "Change the password, and revoke the user's other tokens",
    access: "user",
    body: passwordChangeSchema,
  }),
  listSoleOwnedVenues: defineEndpoint({
    method: "GET",
    path: "/me/sole-owned-venues",
    summary: "List the venues that need a decision before the account is deleted",
    access: "user",
    response: z.object({ venues: z.array(soleOwnedVenueSchema) }),
  }),
  deleteAccount: defineEndpoint({
    method: "POST",
    path: "/me/deletion",
    summary: "Delete the account, after handing over or deleting each venue that only it owns",
    access: "user",
    body: z.object({ decisions: z.array(venueDecisionSchema) }),
  }),
};
