import { venueApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { updateVenue } from "./venues.service";

export function registerVenueRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, venueApi.updateVenue, (write, { body }) =>
    updateVenue(write, body),
  );
}
