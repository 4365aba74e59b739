import { analyticsApi, ApiError, MINUTE_MS } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { getClientAddress } from "../../http/client-address";
import { registerEndpoint } from "../../http/register-endpoint";
import { type RateLimit, RateLimitError } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import type { PublishedVenueCache } from "../guest/published-venue.cache";
import { isCountable, recordEvents } from "./events.service";

const MAX_BATCH_BYTES = 32 * 1024;

/** Counts events in each process's memory, so that not even a digest of an address is stored. */
export const ADDRESS_LIMIT: RateLimit = {
  name: "events-by-address",
  maxCount: 3000,
  windowSeconds: 60,
};

/** Counts batches across all processes. */
const VENUE_LIMIT: RateLimit = {
  name: "event-batches-by-venue",
  maxCount: 10_000,
  windowSeconds: 60,
};

export function registerEventRoutes(
  app: FastifyInstance,
  services: Services,
  venues: PublishedVenueCache,
): void {
  const addressLimiter = new RateLimiterMemory({
    points: ADDRESS_LIMIT.maxCount,
    duration: ADDRESS_LIMIT.windowSeconds,
  });

  registerEndpoint(
    app,
    analyticsApi.sendEvents,
    async ({ body: { events }, request }) => {
      await addressLimiter.consume(getClientAddress(request), events.length).catch(() => {
        throw new RateLimitError(ADDRESS_LIMIT, ADDRESS_LIMIT.windowSeconds);
      });
      const published = events[0] && (await venues.findVenueById(events[0].venueId));
      if (!published) throw new ApiError("not_found", "No venue has the events' venueId");

      // An exact time would link the events of one guest's batch.
      const at = new Date(Math.floor(services.clock.now().getTime() / MINUTE_MS) * MINUTE_MS);
      const batch = events
        .filter((event) => isCountable(published, event))
        .map((event) => ({ ...event, at }));
      if (batch.length > 0) {
        await services.rateLimiter.consumeQuota(VENUE_LIMIT, published.venue.id);
        await recordEvents(services.database, published.venue, batch);
      }
      return { acceptedCount: batch.length };
    },
    { bodyLimit: MAX_BATCH_BYTES },
  );
}
