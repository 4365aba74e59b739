import { accountApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { getClientAddress } from "../../http/client-address";
import { registerEndpoint } from "../../http/register-endpoint";
import { runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { changePassword } from "../auth/password-change.service";
import { updateUser } from "../auth/users.service";
import { deleteAccount, listSoleOwnedVenues } from "./account-deletion.service";

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  registerEndpoint(app, accountApi.updateUser, ({ userId, body }) =>
    updateUser(database, userId, body),
  );
  registerEndpoint(app, accountApi.changePassword, ({ body, request, ...caller }) =>
    changePassword(services, caller, body, getClientAddress(request)),
  );
  registerEndpoint(app, accountApi.listSoleOwnedVenues, async ({ userId }) => ({
    venues: await listSoleOwnedVenues(services, userId),
  }));
  registerEndpoint(app, accountApi.deleteAccount, ({ userId, body }) =>
    runTransaction(database, (transaction) =>
      deleteAccount(services, transaction, userId, body.decisions),
    ),
  );
}
