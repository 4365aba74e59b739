import { tableApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/register-endpoint";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { readVenue } from "../venues/venue-scope";
import { createTables, deleteTable, listTables, saveTable } from "./tables.service";

export function registerTableRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(app, tableApi.listTables, async ({ venueId }) => ({
    tables: await readVenue(services, venueId, listTables),
  }));
  registerVenueWrite(app, services, tableApi.putTable, (write, { params, body }) =>
    saveTable(write, params.id, body),
  );
  registerVenueWrite(app, services, tableApi.createTables, async (write, { body }) => ({
    tables: await createTables(write, body.menuId, body.tables),
  }));
  registerVenueWrite(app, services, tableApi.deleteTable, (write, { params }) =>
    deleteTable(write, params.id),
  );
}
