import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema, idSchema, uploadUrlSchema } from "../common/scalar.schema";
import { orderSchema } from "../order/order.schema";
import { mediaSchema, uploadSchema } from "./media.entity";

export const mediaApi = {
  uploadImage: defineEndpoint({
    method: "POST",
    path: "/media",
    summary: "Upload an image in the multipart field file",
    access: "menu:write",
    response: uploadSchema,
  }),
  attachPhoto: defineEndpoint({
    method: "PUT",
    path: "/media/:id",
    summary: "Add an uploaded photo to a product's next free media slot",
    access: "menu:write",
    params: idParamsSchema,
    body: z.object({ productId: idSchema, url: uploadUrlSchema }),
    response: mediaSchema,
  }),
  deleteMedia: defineEndpoint({
    method: "DELETE",
    path: "/media/:id",
    summary: "Delete a photo or model; later slots move up",
    access: "menu:write",
    params: idParamsSchema,
  }),
  reorderMedia: defineEndpoint({
    method: "PUT",
    path: "/products/:id/media-order",
    summary: "Reorder a product's media",
    access: "menu:write",
    params: idParamsSchema,
    body: orderSchema,
  }),
};
