import {
  members,
  registerEndpoint,
  revokeUserSessions,
  updateVenueRow,
  writeVenue,
} from "@cloche/server";
import { and, eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { controlApi } from "./control.api";
import { createVenueAccounts } from "./create-venue-accounts";
import { waitUntilJobFinished } from "./job-polling";
import type { TestServices } from "./test-services";

export function registerControlRoutes(
  app: FastifyInstance,
  { services, clock, mailer, modelGenerator }: TestServices,
): void {
  const { database } = services;

  registerEndpoint(app, controlApi.createVenue, ({ body }) => createVenueAccounts(services, body));

  registerEndpoint(app, controlApi.updatePlan, ({ params, body }) =>
    writeVenue(services, params.id, (write) => updateVenueRow(write, body)),
  );

  registerEndpoint(app, controlApi.removeMember, async ({ params }) => {
    await database
      .delete(members)
      .where(and(eq(members.venueId, params.id), eq(members.userId, params.userId)));
  });

  registerEndpoint(app, controlApi.revokeSessions, ({ params }) =>
    revokeUserSessions(database, params.id),
  );

  registerEndpoint(app, controlApi.failNextJob, ({ params, body }) =>
    modelGenerator.failNextJob(params.id, body.error),
  );

  registerEndpoint(app, controlApi.finishJob, ({ params, body }) => {
    modelGenerator.finishJob(params.id, body.error);
    return waitUntilJobFinished(database, params.id);
  });

  registerEndpoint(app, controlApi.setClock, ({ body }) => clock.setTime(body.time));

  registerEndpoint(app, controlApi.listMail, ({ query }) => ({
    messages: mailer.getMessages(query.to),
  }));
}
