import type { FastifyInstance } from "fastify";
import type { Services } from "../../services";
import { CACHING_HEADERS, createPageHeaders } from "./guest-headers";
import { GuestPageService } from "./guest-page.service";
import { type GuestRoute, parseGuestRequest } from "./guest-request";
import type { PublishedVenueCache } from "./published-venue.cache";

const PAGE_ROUTES = [
  { kind: "slug", url: "/m/:slug", summary: "Get a venue's guest page" },
  { kind: "code", url: "/t/:code", summary: "Get a table's guest page" },
] as const;

/** A poll is a request for the page with `If-None-Match`. */
export function registerGuestPageRoutes(
  app: FastifyInstance,
  services: Services,
  venues: PublishedVenueCache,
): void {
  const pages = new GuestPageService(services, venues);
  const pageHeaders = createPageHeaders(services.publicUrl);

  for (const { kind, url, summary } of PAGE_ROUTES) {
    app.get<GuestRoute>(
      url,
      { config: { access: "public" }, schema: { summary } },
      async (request, reply) => {
        const guestRequest = parseGuestRequest(request, kind);
        const { status, etag, body } = await pages.getPage(guestRequest);
        reply.header("etag", etag);
        if (!body || guestRequest.ifNoneMatch?.includes(etag)) {
          return reply.status(304).headers(CACHING_HEADERS).send();
        }
        return body.sendReply(reply.status(status).headers(pageHeaders), guestRequest.negotiator);
      },
    );
  }
}
