import { z } from "zod";
import { idSchema, timestampSchema } from "../common/scalar.schema";
import { GENERATION_SOURCES } from "../plan/plan.rules";
import { SKUS, STORES, SUBSCRIPTION_SKUS, SUBSCRIPTION_STATUSES } from "./billing.rules";

/** Apple's signed transaction holds three certificates, and has about 6,000 characters. */
const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

/** The phone's claim to a purchase. `token` is Apple's signed transaction or Play's token. */
export const receiptSchema = z.object({
  store: z.enum(STORES),
  sku: z.enum(SKUS),
  token: z
    .string()
    .max(MAX_RECEIPT_TOKEN_LENGTH)
    .regex(/^\w[!-~]*$/),
});

export const redemptionSchema = z.object({
  /**
   * `on_hold`: a subscription that grants nothing now, but that its store can still charge for.
   * `unassigned`: the purchase is in effect, but names no venue that exists.
   * `inactive`: it expired, or was refunded or replaced.
   */
  status: z.enum(["granted", "pending", "on_hold", "unassigned", "inactive"]),
  /** The venue that the purchase names, which need not be the caller's. */
  venue: z.object({ id: idSchema, name: z.string() }).nullable(),
});

const subscriptionSchema = z.object({
  store: z.enum(STORES),
  sku: z.enum(SUBSCRIPTION_SKUS),
  status: z.enum(SUBSCRIPTION_STATUSES),
  /** The end of the paid period, or of the grace period. */
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});

const historyFields = { id: idSchema, createdAt: timestampSchema, creditChange: z.int() };

const purchaseEntrySchema = z.object({
  ...historyFields,
  type: z.literal("purchase"),
  kind: z.enum(["charge", "refund", "refund_reversal"]),
  sku: z.enum(SKUS),
  /** `null` where the store does not report the amount. */
  price: z.string().nullable(),
  currency: z.string().nullable(),
});

const generationEntrySchema = z.object({
  ...historyFields,
  type: z.literal("generation"),
  kind: z.enum(["charge", "refund"]),
  source: z.enum(GENERATION_SOURCES),
  /** `null` once the model or its product is deleted. */
  productName: z.string().nullable(),
});

export const billingOverviewSchema = z.object({
  /** The stores whose purchases this server can verify. */
  stores: z.array(z.enum(STORES)),
  subscription: subscriptionSchema.nullable(),
});

export const billingHistoryPageSchema = z.object({
  /** Newest first. */
  entries: z.array(z.discriminatedUnion("type", [purchaseEntrySchema, generationEntrySchema])),
  /** `null` on the last page. */
  nextOffset: z.int().nullable(),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type Redemption = z.infer<typeof redemptionSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type PurchaseEntry = z.infer<typeof purchaseEntrySchema>;
export type GenerationEntry = z.infer<typeof generationEntrySchema>;
export type BillingHistoryEntry = PurchaseEntry | GenerationEntry;
export type BillingHistoryPage = z.infer<typeof billingHistoryPageSchema>;
