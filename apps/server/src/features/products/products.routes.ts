import { productApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { applyBulkAction } from "./bulk-actions.service";
import {
  deleteProduct,
  duplicateProduct,
  reorderProducts,
  saveProduct,
  setAvailability,
} from "./products.service";

export function registerProductRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, productApi.putProduct, (write, { params, body }) =>
    saveProduct(write, params.id, body),
  );
  registerVenueWrite(app, services, productApi.setAvailability, (write, { params, body }) =>
    setAvailability(write, params.id, body),
  );
  registerVenueWrite(app, services, productApi.deleteProduct, (write, { params }) =>
    deleteProduct(write, params.id),
  );
  registerVenueWrite(app, services, productApi.duplicateProduct, (write, { params, body }) =>
    duplicateProduct(write, params.id, body.id),
  );
  registerVenueWrite(app, services, productApi.applyBulkAction, (write, { body }) =>
    applyBulkAction(write, body.productIds, body.action),
  );
  registerVenueWrite(app, services, productApi.reorderProducts, (write, { params, body }) =>
    reorderProducts(write, params.id, body.ids),
  );
}
