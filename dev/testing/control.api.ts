import {
  defineEndpoint,
  idParamsSchema,
  idSchema,
  JOB_ERROR_CODES,
  PLANS,
  ROLES,
  timestampSchema,
  venuePatchSchema,
} from "@cloche/domain";
import { z } from "zod";

const planFieldsSchema = z
  .object({ plan: z.enum(PLANS), genUsed: z.int(), credits: z.int() })
  .partial();
const testVenueOptionsSchema = venuePatchSchema.extend(planFieldsSchema.shape);

const testVenueSchema = z.object({
  id: idSchema,
  slug: z.string(),
  password: z.string(),
  logins: z.record(
    z.enum(ROLES),
    z.object({ userId: idSchema, email: z.string(), token: z.string() }),
  ),
});

export type TestVenueOptions = z.infer<typeof testVenueOptionsSchema>;
export type TestVenueAccounts = z.infer<typeof testVenueSchema>;

/** Routes that only the test server has. */
export const controlApi = {
  createVenue: defineEndpoint({
    method: "POST",
    path: "/dev/venues",
    summary: "Create an empty venue, Premium by default, with a signed-in user for each role",
    access: "public",
    body: testVenueOptionsSchema,
    response: testVenueSchema,
  }),
  updatePlan: defineEndpoint({
    method: "PUT",
    path: "/dev/venues/:id",
    summary: "Set a venue's plan, genUsed or credits",
    access: "public",
    params: idParamsSchema,
    body: planFieldsSchema,
  }),
  removeMember: defineEndpoint({
    method: "DELETE",
    path: "/dev/venues/:id/members/:userId",
    summary: "Remove a user from a venue",
    access: "public",
    params: idParamsSchema.extend({ userId: idSchema }),
  }),
  revokeSessions: defineEndpoint({
    method: "DELETE",
    path: "/dev/users/:id/sessions",
    summary: "Revoke every token of a user",
    access: "public",
    params: idParamsSchema,
  }),
  failNextJob: defineEndpoint({
    method: "POST",
    path: "/dev/venues/:id/fail-next-job",
    summary: "Make the venue's next job fail after its second poll",
    access: "public",
    params: idParamsSchema,
    body: z.object({ error: z.enum(JOB_ERROR_CODES) }),
  }),
  finishJob: defineEndpoint({
    method: "POST",
    path: "/dev/jobs/:id/finish",
    summary: "Finish a job now, as ready or with an error, and wait until that is stored",
    access: "public",
    params: idParamsSchema,
    body: z.object({ error: z.enum(JOB_ERROR_CODES).optional() }),
  }),
  setClock: defineEndpoint({
    method: "PUT",
    path: "/dev/clock",
    summary: "Fix the time of the whole server; null returns to the system time",
    access: "public",
    body: z.object({ time: timestampSchema.nullable() }),
  }),
  listMail: defineEndpoint({
    method: "GET",
    path: "/dev/mail",
    summary: "List the mail sent to an address",
    access: "public",
    query: z.object({ to: z.string() }),
    response: z.object({
      messages: z.array(z.object({ subject: z.string(), text: z.string(), html: z.string() })),
    }),
  }),
};
