import { menuApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { NOT_MODIFIED, registerEndpoint } from "../../http/register-endpoint";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { reorderRecords } from "../venues/positions.repository";
import { readVenue } from "../venues/venue-scope";
import { deleteMenu, listMenus, saveMenu } from "./menus.service";
import { menus } from "./menus.table";
import { duplicateMenu, getMenuEtag, readMenuSnapshot } from "./snapshot.service";

export function registerMenuRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(app, menuApi.listMenus, async ({ venueId }) => ({
    menus: await readVenue(services, venueId, listMenus),
  }));

  registerEndpoint(app, menuApi.getMenu, ({ venueId, params, request, reply }) =>
    readVenue(services, venueId, async (scope) => {
      const etag = await getMenuEtag(scope, params.id);
      reply.header("etag", etag);
      return request.headers["if-none-match"]?.includes(etag)
        ? NOT_MODIFIED
        : readMenuSnapshot(scope, params.id);
    }),
  );

  registerVenueWrite(app, services, menuApi.putMenu, (write, { params, body }) =>
    saveMenu(write, params.id, body),
  );
  registerVenueWrite(app, services, menuApi.deleteMenu, (write, { params, query }) =>
    deleteMenu(write, params.id, query.replacementMenuId),
  );
  registerVenueWrite(app, services, menuApi.duplicateMenu, (write, { params, body }) =>
    duplicateMenu(write, params.id, body),
  );
  registerVenueWrite(app, services, menuApi.reorderMenus, (write, { body }) =>
    reorderRecords(write, menus, body.ids),
  );
}
