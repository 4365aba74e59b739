import type { FastifyInstance } from "fastify";
import type { Services } from "../../services";
import { registerEventRoutes } from "../analytics/events.routes";
import { registerGuestPageRoutes } from "./guest-page.routes";
import { PublishedVenueCache } from "./published-venue.cache";

/** Registers the routes that share one cache of published venues. */
export function registerPublishedVenueRoutes(app: FastifyInstance, services: Services): void {
  const venues = new PublishedVenueCache(services);
  app.addHook("onClose", () => venues.close());
  registerGuestPageRoutes(app, services, venues);
  registerEventRoutes(app, services, venues);
}
