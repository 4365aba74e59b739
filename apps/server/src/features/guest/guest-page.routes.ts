import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { FastifyBaseLogger, FastifyInstance, FastifyReply } from "fastify";
import type { Services } from "../../services";
import { sendEncodedBody } from "./compression";
import { CACHING_HEADERS, createPageHeaders } from "./guest-headers";
import { GuestPageService } from "./guest-page.service";
import { type GuestRequest, type GuestRoute, parseGuestRequest } from "./guest-request";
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

  async function sendPage(guestRequest: GuestRequest, reply: FastifyReply): Promise<void> {
    const { status, etag, body } = await pages.getPage(guestRequest);
    // Reading all waiting requests before answering any wakes a proxy on this machine once for the
    // batch, instead of once for each response. Under load, that saves a third of a poll's CPU time.
    await yieldToEventLoop();
    reply.header("etag", etag);
    if (!body || guestRequest.ifNoneMatch?.includes(etag)) {
      reply.status(304).headers(CACHING_HEADERS).send();
    } else {
      sendEncodedBody(reply.status(status).headers(pageHeaders), body);
    }
  }

  // These requests are not logged, so they share one logger instead of creating one each.
  let sharedLogger: FastifyBaseLogger | undefined;

  for (const { kind, url, summary } of PAGE_ROUTES) {
    app.get<GuestRoute>(
      url,
      {
        config: { access: "public" },
        schema: { summary },
        childLoggerFactory: (logger, _bindings, options) =>
          (sharedLogger ??= logger.child({}, options)),
      },
      // An async handler would have to await `reply`, which adds stream listeners to each response.
      (request, reply) => {
        sendPage(parseGuestRequest(request, kind), reply).catch((error: unknown) =>
          reply.send(error),
        );
      },
    );
  }
}
