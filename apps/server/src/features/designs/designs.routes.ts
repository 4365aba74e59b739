import { designApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { applyDesignToAllMenus, updateDesign } from "./designs.service";

export function registerDesignRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, designApi.updateDesign, (write, { params, body }) =>
    updateDesign(write, params.id, body),
  );
  registerVenueWrite(app, services, designApi.applyDesignToAllMenus, (write, { params }) =>
    applyDesignToAllMenus(write, params.id),
  );
}
