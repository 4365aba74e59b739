import { defineEndpoint, idParamsSchema, idSchema, receiptSchema, type Sku } from "@cloche/domain";
import { z } from "zod";

export const FAKE_STORE_CURRENCY = "EUR";

export const FAKE_STORE_PRICES: Record<Sku, string> = {
  premium_yearly: "189.99",
  premium_monthly: "19.99",
  credits_5: "9.99",
  credits_15: "24.99",
  credits_40: "54.99",
};

/** `cancel` turns renewal off, `fail_payment` starts the grace period, and `hold` ends it unpaid. */
const eventSchema = z.enum([
  "approve",
  "renew",
  "cancel",
  "fail_payment",
  "hold",
  "expire",
  "refund",
  "reverse_refund",
]);

const orderSchema = receiptSchema.omit({ token: true }).extend({
  venueId: idSchema,
  isPending: z.boolean().optional(),
  replacedToken: z.string().optional(),
});

export type FakeStoreEvent = z.infer<typeof eventSchema>;
export type FakeOrder = z.infer<typeof orderSchema>;

/** The fake store's side of a purchase. Only the development and test servers have these routes. */
export const fakeStoreApi = {
  createPurchase: defineEndpoint({
    method: "POST",
    path: "/dev/store/purchases",
    summary: "Pay for a product, without telling the server",
    access: "public",
    body: orderSchema,
    response: receiptSchema,
  }),
  getPurchase: defineEndpoint({
    method: "GET",
    path: "/dev/store/purchases/:id",
    summary: "Get whether the purchase with this token is a subscription that has not expired",
    access: "public",
    params: idParamsSchema,
    response: z.object({ isEntitled: z.boolean() }),
  }),
  sendEvent: defineEndpoint({
    method: "POST",
    path: "/dev/store/purchases/:id/events",
    summary: "Change the purchase with this token, and wait until the server has followed",
    access: "public",
    params: idParamsSchema,
    body: z.object({ event: eventSchema }),
  }),
};
