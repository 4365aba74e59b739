import type { FastifyInstance } from "fastify";
import type { Services } from "../../services";
import { CACHING_HEADERS, createPageHeaders } from "./guest-headers";
import { GuestPageService } from "./guest-page.service";
import { type GuestRoute, parseGuestRequest } from "./guest-request";

const PAGE_ROUTES = [
  { kind: "slug", url: "/m/:slug", summary: "Get a venue's guest page" },
  { kind: "code", url: "/t/:code", summary: "Get a table's guest page" },
] as const;

/** A poll is a request for the page with `If-None-Match`. */
export function registerGuestPageRoutes(app: FastifyInstance, services: Services): void {
  const pages = new GuestPageService(services);
  const pageHeaders = createPageHeaders(services.publicUrl);
  app.addHook("onClose", () => pages.close());

  for (const { kind, url, summary } of PAGE_ROUTES) {
    app.get<GuestRoute>(
      url,
      { config: { access: "public" }, schema: { summary } },
      async (request, reply) => {
        const guestRequest = parseGuestRequest(request, kind);
        const { status, etag, body } = await pages.getPage(guestRequest);
        reply.header("etag", etag);
        if (request.headers["if-none-match"]?.includes(etag)) {
          return reply.status(304).headers(CACHING_HEADERS).send();
        }
        return body.sendReply(reply.status(status).headers(pageHeaders), guestRequest.negotiator);
      },
    );
  }
}
