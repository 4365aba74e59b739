import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { emailSchema, idSchema } from "../common/scalar.schema";
import { displayNameSchema, newPasswordSchema } from "./account.schema";
import { sessionTokenSchema } from "./session.api";

/** A verification is a mailed link and code, either of which proves control of an address. */
export const VERIFICATION = {
  linkPath: "/auth/link",
  lifetimeMinutes: 15,
  codeLength: 8,
  maxCodeAttempts: 5,
} as const;

export const AUTH_PURPOSES = ["sign_in", "sign_up", "reset_password"] as const;

const verificationTokenSchema = z.string().min(1).max(100);

export const verificationCodeSchema = z
  .string()
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(
    new RegExp(`^\\d{${VERIFICATION.codeLength}}$`),
    `Enter the ${VERIFICATION.codeLength} digits from the e-mail`,
  );

/** The query of a mailed link. */
export const verificationLinkSchema = z.object({
  purpose: z.enum(AUTH_PURPOSES),
  token: verificationTokenSchema,
});

const requesterSchema = z.object({
  email: emailSchema,
  /** A random client ID. The code works only with it, so nobody else can spend its attempts. */
  requestId: idSchema.optional(),
});

const verificationRequestSchema = requesterSchema.extend({
  purpose: z.enum(AUTH_PURPOSES).default("sign_in"),
});

/** A password is accepted only together with the proof, never before it. */
const accountFields = {
  displayName: displayNameSchema.optional(),
  password: newPasswordSchema.optional(),
};

const verificationProofSchema = z.union([
  z.object({ token: verificationTokenSchema, ...accountFields }),
  requesterSchema.extend({ code: verificationCodeSchema, ...accountFields }),
]);

export type AuthPurpose = (typeof AUTH_PURPOSES)[number];
export type VerificationLink = z.infer<typeof verificationLinkSchema>;
export type VerificationRequester = z.infer<typeof requesterSchema>;
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;
export type VerificationProof = z.infer<typeof verificationProofSchema>;

export const verificationApi = {
  requestVerification: defineEndpoint({
    method: "POST",
    path: "/auth/magic",
    summary: "Mail a single-use link and code, to sign in, sign up or reset the password",
    access: "public",
    body: verificationRequestSchema,
  }),
  verifyEmail: defineEndpoint({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a link's token or its code for a bearer token, creating the account if new",
    access: "public",
    body: verificationProofSchema,
    response: sessionTokenSchema,
  }),
};
