import { categoryApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { deleteCategory, reorderCategories, saveCategory } from "./categories.service";

export function registerCategoryRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, categoryApi.putCategory, (write, { params, body }) =>
    saveCategory(write, params.id, body),
  );
  registerVenueWrite(app, services, categoryApi.deleteCategory, (write, { params }) =>
    deleteCategory(write, params.id),
  );
  registerVenueWrite(app, services, categoryApi.reorderCategories, (write, { params, body }) =>
    reorderCategories(write, params.id, body.ids),
  );
}
