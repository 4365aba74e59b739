import { venueApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/register-endpoint";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { createOwnVenue } from "./venue-creation.service";
import { deleteVenue } from "./venue-deletion.service";
import { writeVenue } from "./venue-scope";
import { updateVenue } from "./venues.service";

export function registerVenueRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(app, venueApi.createVenue, ({ userId, body }) =>
    createOwnVenue(services, userId, body),
  );
  registerVenueWrite(app, services, venueApi.updateVenue, (write, { body }) =>
    updateVenue(write, body),
  );
  registerEndpoint(app, venueApi.deleteVenue, ({ venueId }) =>
    writeVenue(services, venueId, deleteVenue),
  );
}
