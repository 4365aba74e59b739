import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import {
  billingHistoryPageSchema,
  billingOverviewSchema,
  receiptSchema,
  redemptionSchema,
} from "./billing.entity";

export const billingApi = {
  getOverview: defineEndpoint({
    method: "GET",
    path: "/billing",
    summary: "Get the venue's subscription, and the stores that the server can verify",
    access: "billing:manage",
    response: billingOverviewSchema,
  }),
  listHistory: defineEndpoint({
    method: "GET",
    path: "/billing/history",
    summary: "List one page of the venue's charges and refunds",
    access: "billing:manage",
    query: z.object({ offset: z.coerce.number<number>().int().min(0).default(0) }),
    response: billingHistoryPageSchema,
  }),
  redeemReceipt: defineEndpoint({
    method: "POST",
    path: "/billing/receipts",
    summary: "Verify a purchase with its store, and grant it once to the venue that it names",
    // A charged purchase is granted even if its buyer has since changed venue or role.
    access: "user",
    body: receiptSchema,
    response: redemptionSchema,
  }),
  receiveAppleNotification: defineEndpoint({
    method: "POST",
    path: "/billing/notifications/apple",
    summary: "Receive an App Store Server Notification, version 2",
    access: "public",
    body: z.object({ signedPayload: z.string() }),
  }),
  receiveGoogleNotification: defineEndpoint({
    method: "POST",
    path: "/billing/notifications/google",
    summary: "Receive a Google Play real-time developer notification from Pub/Sub",
    access: "public",
    query: z.object({ secret: z.string() }),
    body: z.object({ message: z.object({ data: z.string() }) }),
  }),
};
