import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { LIMITS } from "../common/limits";
import { emailSchema } from "../common/scalar.schema";
import { userVenueSchema } from "../venue/venue.entity";
import { userSchema } from "./user.entity";

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, "Enter your password")
    .max(LIMITS.passwordLength, "This password is too long"),
});

export const sessionTokenSchema = z.object({ token: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionApi = {
  signInWithPassword: defineEndpoint({
    method: "POST",
    path: "/auth/password",
    summary: "Exchange an e-mail address and password for a bearer token",
    access: "public",
    body: credentialsSchema,
    response: sessionTokenSchema,
  }),
  signOut: defineEndpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke this bearer token, or all of the user's",
    access: "user",
    body: z.object({ everywhere: z.boolean().default(false) }),
  }),
  getCurrentUser: defineEndpoint({
    method: "GET",
    path: "/me",
    summary: "Get the signed-in user and their venues",
    access: "user",
    response: z.object({ user: userSchema, venues: z.array(userVenueSchema) }),
  }),
};
