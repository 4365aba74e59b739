import { DEFAULT_DESIGN, reservationTokenSchema } from "@cloche/domain";
import { embedEtag, renderReservationNotice, renderReservationPage } from "@cloche/guest-menu";
import compress from "@fastify/compress";
import type { FastifyInstance, FastifyReply } from "fastify";
import { toApiError } from "../../http/error-handler";
import type { Services } from "../../services";
import { getDesign } from "../designs/designs.service";
import { ASSET_URLS } from "../guest/asset-urls";
import { createEtag, createPageHeaders } from "../guest/guest-headers";
import { getBrowserLanguages } from "../guest/guest-request";
import { selectLanguage } from "../guest/page-selection.service";
import { listMenus } from "../menus/menus.service";
import { readVenue, runVenueTransaction, type VenueScope } from "../venues/venue-scope";
import { toVenue } from "../venues/venues.service";
import { findReservationByToken, readReservation } from "./reservations.repository";
import type { ReservationRow } from "./reservations.table";
import { cancelReservation, isCancellable } from "./status.service";

interface StatusRoute {
  Params: { token: string };
}

async function renderStatusPage(scope: VenueScope, row: ReservationRow): Promise<string> {
  const menu = (await listMenus(scope)).find(({ published, unlisted }) => published && !unlisted);
  return renderReservationPage({
    reservation: await readReservation(scope, row.id),
    isCancellable: isCancellable(row, scope.now),
    venue: toVenue(scope),
    design: menu ? await getDesign(scope, menu.designId) : DEFAULT_DESIGN,
    language: row.lang,
    now: scope.now,
    assets: ASSET_URLS,
  });
}

/** The guest's private link. Mail scanners follow links, so only a POST cancels. */
export async function registerStatusPageRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const headers = { ...createPageHeaders(services.publicUrl), "cache-control": "no-store" };
  // These pages are not cached, so each response is compressed with the faster encoding.
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });

  async function findReservation(token: string): Promise<ReservationRow | undefined> {
    if (!reservationTokenSchema.safeParse(token).success) return undefined;
    return findReservationByToken(services.database, token);
  }

  function sendPage(reply: FastifyReply, status: number, html: string): FastifyReply {
    const etag = createEtag(html);
    reply.headers({ ...headers, etag });
    if (reply.request.headers["if-none-match"]?.includes(etag)) return reply.status(304).send();
    return reply.status(status).send(embedEtag(html, etag));
  }

  function sendNotice(reply: FastifyReply, status: number): FastifyReply {
    const browserLanguages = getBrowserLanguages(reply.request);
    const html = renderReservationNotice({
      reason: status === 404 ? "unknown" : "unavailable",
      language: selectLanguage({ language: undefined, browserLanguages }, []),
      now: services.clock.now(),
      assets: ASSET_URLS,
    });
    return sendPage(reply, status, html);
  }

  app.setErrorHandler((error, request, reply) => {
    const { status } = toApiError(error);
    if (status >= 500) request.log.error({ err: error }, "Reservation page failed");
    return sendNotice(reply, status);
  });

  app.get<StatusRoute>(
    "/r/:token",
    { config: { access: "public" }, schema: { summary: "Get a reservation's status page" } },
    async ({ params }, reply) => {
      const row = await findReservation(params.token);
      if (!row) return sendNotice(reply, 404);
      const html = await readVenue(services, row.venueId, (scope) => renderStatusPage(scope, row));
      return sendPage(reply, 200, html);
    },
  );

  app.post<StatusRoute>(
    "/r/:token",
    { config: { access: "public" }, schema: { summary: "Cancel a reservation as its guest" } },
    async ({ params }, reply) => {
      const row = await findReservation(params.token);
      if (!row) return sendNotice(reply, 404);
      await runVenueTransaction(services, row.venueId, (scope) =>
        cancelReservation(services.queue, scope, row.id),
      );
      return reply.redirect(`/r/${row.token}`, 303);
    },
  );
}
