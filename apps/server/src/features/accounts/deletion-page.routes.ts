import { ApiError, emailSchema, type VenueDecision, venueDecisionSchema } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { PUBLIC_ROUTE } from "../../http/access-control";
import { getClientAddress } from "../../http/client-address";
import { toApiError } from "../../http/error-handler";
import { sendHtmlPage } from "../../http/html-page";
import { runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { findUserByEmail } from "../auth/users.service";
import {
  getVerificationByToken,
  requestVerification,
  spendVerification,
} from "../auth/verifications.service";
import type { VerificationRow } from "../auth/verifications.table";
import { deleteAccount, listSoleOwnedVenues } from "./account-deletion.service";
import {
  DELETE_VENUE_VALUE,
  DELETED_PAGE,
  DELETION_PATHS,
  renderConfirmationPage,
  renderErrorPage,
  renderMailSentPage,
  renderRequestPage,
} from "./deletion.page";

const fieldsSchema = z.record(z.string(), z.string()).catch({});

function parseDecisions(valuesByVenueId: Record<string, string>): VenueDecision[] {
  return Object.entries(valuesByVenueId).map(([venueId, value]) => {
    const successorMemberId = value === DELETE_VENUE_VALUE ? null : value;
    const decision = venueDecisionSchema.safeParse({ venueId, successorMemberId }).data;
    if (!decision) throw new ApiError("bad_request", "A form field is not a venue's decision");
    return decision;
  });
}

async function resolveToken(
  services: Services,
  token: string,
): Promise<{ verification: VerificationRow; userId: string }> {
  const verification = await getVerificationByToken(services, token, ["delete_account"]);
  const user = await findUserByEmail(services.database, verification.email);
  if (!user) throw new ApiError("invalid_link", "The token's account is already deleted");
  return { verification, userId: user.id };
}

function registerPages(app: FastifyInstance, services: Services): void {
  app.get(DELETION_PATHS.request, PUBLIC_ROUTE, (_request, reply) =>
    sendHtmlPage(reply, renderRequestPage()),
  );

  app.post(DELETION_PATHS.request, PUBLIC_ROUTE, async (request, reply) => {
    const { email: typedEmail = "" } = fieldsSchema.parse(request.body);
    const { data: email, error } = emailSchema.safeParse(typedEmail);
    if (error) {
      const page = renderRequestPage(typedEmail, error.issues[0]?.message);
      return sendHtmlPage(reply.status(422), page);
    }
    const clientAddress = getClientAddress(request);
    await requestVerification(services, { email, purpose: "delete_account" }, clientAddress);
    return sendHtmlPage(reply, renderMailSentPage(email));
  });

  app.get(DELETION_PATHS.confirm, PUBLIC_ROUTE, async (request, reply) => {
    const { token = "" } = fieldsSchema.parse(request.query);
    const { verification, userId } = await resolveToken(services, token);
    const venues = await listSoleOwnedVenues(services, userId);
    return sendHtmlPage(reply, renderConfirmationPage(verification.email, token, venues));
  });

  app.post(DELETION_PATHS.confirm, PUBLIC_ROUTE, async (request, reply) => {
    const { token = "", ...valuesByVenueId } = fieldsSchema.parse(request.body);
    const { verification, userId } = await resolveToken(services, token);
    await runTransaction(services.database, async (transaction) => {
      await spendVerification(transaction, verification);
      await deleteAccount(services, transaction, userId, parseDecisions(valuesByVenueId));
    });
    return sendHtmlPage(reply, DELETED_PAGE);
  });
}

/** Account deletion without the app. Only this scope reads forms and answers errors in HTML. */
export async function registerDeletionPageRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  await app.register((scope, _options, done) => {
    scope.addContentTypeParser<string>(
      "application/x-www-form-urlencoded",
      { parseAs: "string" },
      (_request, body, onParsed) => onParsed(null, Object.fromEntries(new URLSearchParams(body))),
    );
    scope.setErrorHandler((error, request, reply) => {
      const { status, code } = toApiError(error);
      if (status >= 500) request.log.error({ err: error, req: request }, "Request failed");
      return sendHtmlPage(reply.status(status), renderErrorPage(code));
    });
    registerPages(scope, services);
    done();
  });
}
