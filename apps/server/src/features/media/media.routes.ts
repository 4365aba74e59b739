import { mediaApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { attachPhoto, deleteMediaSlot, reorderMedia } from "./media.service";

export function registerMediaRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, mediaApi.attachPhoto, (write, { params, body }) =>
    attachPhoto(write, params.id, body),
  );
  registerVenueWrite(app, services, mediaApi.deleteMedia, (write, { params }) =>
    deleteMediaSlot(write, params.id),
  );
  registerVenueWrite(app, services, mediaApi.reorderMedia, (write, { params, body }) =>
    reorderMedia(write, params.id, body.ids),
  );
}
