import { z } from "zod";
import { LIMITS } from "../common/limits";
import { createTextSchema, idSchema } from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import { EVENT_LIMITS, normalizeQuery } from "./event.rules";

/** A guest opened a product, its 3D model loaded, or they opened the model in AR. */
const PRODUCT_EVENT_TYPES = ["item_view", "model_view", "ar_view"] as const;

const baseEventSchema = z.object({ venueId: idSchema, menuId: idSchema, lang: languageSchema });

/** The server sets `at` from its own clock, and ignores a value that is sent. */
const guestEventSchema = z.discriminatedUnion("type", [
  baseEventSchema.extend({ type: z.literal("view") }),
  baseEventSchema.extend({ type: z.enum(PRODUCT_EVENT_TYPES), productId: idSchema }),
  baseEventSchema.extend({
    type: z.literal("search"),
    query: createTextSchema(EVENT_LIMITS.queryLength).min(1).overwrite(normalizeQuery),
    resultCount: z.int().min(0).max(LIMITS.productsPerMenu),
  }),
]);

const eventBatchSchema = z.object({
  events: z
    .array(guestEventSchema)
    .min(1)
    .max(EVENT_LIMITS.batchSize)
    .refine(
      (events) => new Set(events.map(({ venueId }) => venueId)).size <= 1,
      "All events of a batch must have the same venueId",
    ),
});

function wrapInBatch(body: unknown): unknown {
  const isBatch = typeof body === "object" && body !== null && "events" in body;
  return isBatch ? body : { events: [body].flat() };
}

export const eventsBodySchema = z
  .preprocess<unknown, typeof eventBatchSchema, z.input<typeof eventBatchSchema>>(
    wrapInBatch,
    eventBatchSchema,
  )
  .describe("A batch. One event alone, or an array of events, is also accepted.");

export type GuestEvent = z.infer<typeof guestEventSchema>;
export type ProductEventType = (typeof PRODUCT_EVENT_TYPES)[number];
