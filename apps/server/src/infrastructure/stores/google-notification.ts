import { hash, timingSafeEqual } from "node:crypto";
import { ApiError } from "@cloche/domain";
import { z } from "zod";
import type { StoreNotification } from "../../features/billing/store-verifier";

const eventSchema = z.object({ purchaseToken: z.string() }).optional();

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: eventSchema,
  oneTimeProductNotification: eventSchema,
  voidedPurchaseNotification: eventSchema,
});

export function assertNotificationSecret(secret: string, expectedSecret: string): void {
  if (timingSafeEqual(hash("sha256", secret, "buffer"), hash("sha256", expectedSecret, "buffer"))) {
    return;
  }
  throw new ApiError("forbidden", "The secret query parameter is wrong");
}

function decodeNotification(base64Data: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64Data, "base64").toString()));
  } catch {
    throw new ApiError("bad_request", "message.data is not a developer notification");
  }
}

/** Reads the `message.data` of a Pub/Sub push request. */
export function parseNotification(base64Data: string, packageName: string): StoreNotification {
  const notification = decodeNotification(base64Data);
  const { subscriptionNotification: subscription, oneTimeProductNotification: pack } = notification;
  if (notification.packageName !== packageName) return { type: "ignored" };
  if (subscription) return { type: "subscription", id: subscription.purchaseToken };
  if (pack) return { type: "credit_pack", id: pack.purchaseToken };
  return notification.voidedPurchaseNotification ? { type: "refunds" } : { type: "ignored" };
}
