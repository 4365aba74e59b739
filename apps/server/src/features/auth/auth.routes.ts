import { sessionApi, verificationApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { getClientAddress } from "../../http/client-address";
import { registerEndpoint } from "../../http/register-endpoint";
import type { Services } from "../../services";
import { listUserVenues } from "../venues/venues.service";
import { signInWithProof } from "./email-sign-in.service";
import { signInWithPassword } from "./passwords.service";
import { revokeSession, revokeUserSessions } from "./sessions.service";
import { getUser, toUser } from "./users.service";
import { requestVerification } from "./verifications.service";

export function registerAuthRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  registerEndpoint(app, sessionApi.signInWithPassword, async ({ body, request }) => ({
    token: await signInWithPassword(services, body, getClientAddress(request)),
  }));

  registerEndpoint(app, verificationApi.requestVerification, ({ body, request }) =>
    requestVerification(services, body, getClientAddress(request)),
  );

  registerEndpoint(app, verificationApi.verifyEmail, async ({ body, request }) => ({
    token: await signInWithProof(services, body, getClientAddress(request)),
  }));

  registerEndpoint(app, sessionApi.signOut, ({ body, userId, sessionId }) =>
    body.everywhere ? revokeUserSessions(database, userId) : revokeSession(database, sessionId),
  );

  registerEndpoint(app, sessionApi.getCurrentUser, async ({ userId }) => ({
    user: toUser(await getUser(database, userId)),
    venues: await listUserVenues(services, userId),
  }));
}
