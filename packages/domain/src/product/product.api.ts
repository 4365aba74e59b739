import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { LIMITS } from "../common/limits";
import { idParamsSchema, idSchema } from "../common/scalar.schema";
import { orderSchema } from "../order/order.schema";
import {
  availabilitySchema,
  bulkActionSchema,
  productPatchSchema,
  productSchema,
} from "./product.entity";

export const productApi = {
  putProduct: defineEndpoint({
    method: "PUT",
    path: "/products/:id",
    summary: "Create a product from { categoryId, names, price }, or update the fields sent",
    access: "menu:write",
    params: idParamsSchema,
    body: productPatchSchema,
    response: productSchema,
  }),
  setAvailability: defineEndpoint({
    method: "PUT",
    path: "/products/:id/availability",
    summary: "Mark a product as sold out or available",
    access: "availability:write",
    params: idParamsSchema,
    body: availabilitySchema,
    response: productSchema,
  }),
  deleteProduct: defineEndpoint({
    method: "DELETE",
    path: "/products/:id",
    summary: "Delete a product and its media",
    access: "menu:write",
    params: idParamsSchema,
  }),
  duplicateProduct: defineEndpoint({
    method: "POST",
    path: "/products/:id/duplicate",
    summary: "Copy a product under a new ID, directly after its source",
    access: "menu:write",
    params: idParamsSchema,
    body: z.object({ id: idSchema }),
    response: productSchema,
  }),
  applyBulkAction: defineEndpoint({
    method: "POST",
    path: "/products/bulk",
    summary: "Apply one action to many products; deleted IDs are skipped",
    access: "menu:write",
    body: z.object({
      productIds: z.array(idSchema).min(1).max(LIMITS.productsPerMenu),
      action: bulkActionSchema,
    }),
  }),
  reorderProducts: defineEndpoint({
    method: "PUT",
    path: "/categories/:id/product-order",
    summary: "Reorder a category's products",
    access: "menu:write",
    params: idParamsSchema,
    body: orderSchema,
  }),
};
