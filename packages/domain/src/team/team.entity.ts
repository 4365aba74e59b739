import { z } from "zod";
import { emailSchema, idSchema } from "../common/scalar.schema";
import { ROLES } from "../permission/permission.rules";

const roleSchema = z.enum(ROLES);

export const memberSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  /** `null` until the invitation is accepted, as is `displayName`. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
  role: roleSchema,
  invitedEmail: z.string(),
  status: z.enum(["invited", "active"]),
});

export const newMemberSchema = z.object({ email: emailSchema, role: roleSchema });

/** A member with the status `invited`, as the invited user sees it. */
export const invitationSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  venueName: z.string(),
  role: roleSchema,
});

export type Member = z.infer<typeof memberSchema>;
export type NewMember = z.infer<typeof newMemberSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
