import { reservationApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { getClientAddress } from "../../http/client-address";
import { registerEndpoint } from "../../http/register-endpoint";
import type { Services } from "../../services";
import { readVenue, runVenueTransaction } from "../venues/venue-scope";
import { listReservations, readReservationSummary } from "./lists.service";
import { requestReservation } from "./requests.service";
import { getStatusUrl } from "./reservations.repository";
import { answerReservation } from "./status.service";

const MAX_REQUEST_BYTES = 8 * 1024;

export function registerReservationRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(
    app,
    reservationApi.requestReservation,
    async ({ body, request }) => {
      await requestReservation(services, body, getClientAddress(request));
      return { statusUrl: getStatusUrl(services.publicUrl, body.token) };
    },
    { bodyLimit: MAX_REQUEST_BYTES },
  );

  registerEndpoint(app, reservationApi.listReservations, ({ venueId, query }) =>
    readVenue(services, venueId, (scope) =>
      listReservations(scope, query.list, query.afterReservationId),
    ),
  );

  registerEndpoint(app, reservationApi.getSummary, ({ venueId }) =>
    readVenue(services, venueId, readReservationSummary),
  );

  registerEndpoint(app, reservationApi.answerReservation, ({ venueId, params, body }) =>
    runVenueTransaction(services, venueId, (scope) =>
      answerReservation(services.queue, scope, params.id, body),
    ),
  );
}
