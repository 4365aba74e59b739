import { z } from "zod";
import { LIMITS } from "../common/limits";
import {
  createTextSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from "../common/scalar.schema";
import { priceInputSchema, priceSchema } from "../price/price.schema";
import { scheduleSchema, weeklyWindowSchema } from "../schedule/schedule.entity";
import {
  createTranslationsPatchSchema,
  outdatedTranslationsSchema,
  translationsSchema,
} from "../translation/translation.schema";
import { ALLERGENS } from "./allergen.rules";

function createCountSchema(maximum: number): z.ZodInt {
  const message = `Enter a whole number from 0 to ${maximum}`;
  return z.int(message).min(0, message).max(maximum, message);
}

const namesPatchSchema = createTranslationsPatchSchema(LIMITS.nameLength);

const variantSchema = z.object({
  id: idSchema,
  names: translationsSchema,
  price: priceSchema,
});

const plainFields = {
  categoryId: idSchema,
  marketPrice: z.boolean(),
  discountPct: createCountSchema(LIMITS.discountPercent),
  /** In the venue's default language. */
  portion: createTextSchema(LIMITS.portionLength),
  calories: createCountSchema(LIMITS.calories).nullable(),
  prepMin: createCountSchema(LIMITS.prepMinutes).nullable(),
  /** `null` until declared; `[]` declares none of the 14. */
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable(),
  vegan: z.boolean(),
  glutenFree: z.boolean(),
  chefPick: z.boolean(),
  isNew: z.boolean(),
  containsAlcohol: z.boolean(),
  hidden: z.boolean(),
  /** Read through `isSoldOut`, which applies `soldOutUntil`. */
  soldOut: z.boolean(),
  soldOutUntil: timestampSchema.nullable(),
  /** An import could not parse the price. Guests do not see the product until it is confirmed. */
  flagged: z.boolean(),
};

export const productSchema = z.object({
  id: idSchema,
  names: translationsSchema,
  descriptions: translationsSchema,
  portionTranslations: translationsSchema,
  outdatedTranslations: outdatedTranslationsSchema,
  /** Shown only when `marketPrice` is false and `variants` is empty. `null` shows nothing. */
  price: priceSchema.nullable(),
  variants: z.array(variantSchema),
  /** Always the venue's currency. */
  currency: z.string(),
  schedule: scheduleSchema.nullable(),
  position: positionSchema,
  ...plainFields,
});

export const productPatchSchema = z
  .object({
    names: namesPatchSchema,
    descriptions: createTranslationsPatchSchema(LIMITS.descriptionLength),
    portionTranslations: createTranslationsPatchSchema(LIMITS.portionLength),
    price: priceInputSchema.nullable(),
    /** Replaces the list. The names of a variant that already exists merge by language. */
    variants: z
      .array(z.object({ id: idSchema, names: namesPatchSchema, price: priceInputSchema }))
      .max(LIMITS.variantsPerProduct)
      .refine(
        (variants) => new Set(variants.map(({ id }) => id)).size === variants.length,
        "variants must have distinct ids",
      ),
    /** Translates variants by ID without replacing the list. */
    variantNames: z.record(z.uuid(), namesPatchSchema),
    /** Reprices variants by ID without replacing the list. */
    variantPrices: z.record(z.uuid(), priceInputSchema),
    schedule: weeklyWindowSchema.nullable(),
    ...plainFields,
  })
  .partial();

export const availabilitySchema = z.object({
  soldOut: plainFields.soldOut,
  soldOutUntil: plainFields.soldOutUntil.optional(),
});

const PERCENT_RANGE_MESSAGE = "Enter a percentage from -90 to 500";

export const priceChangePercentSchema = z
  .number(PERCENT_RANGE_MESSAGE)
  .min(-90, PERCENT_RANGE_MESSAGE)
  .max(500, PERCENT_RANGE_MESSAGE);

export const bulkActionSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("delete") }),
  z.object({ type: z.literal("adjustPrices"), percent: priceChangePercentSchema }),
  z.object({
    type: z.literal("update"),
    patch: productPatchSchema.pick({
      categoryId: true,
      hidden: true,
      soldOut: true,
      soldOutUntil: true,
      containsAlcohol: true,
      allergens: true,
      flagged: true,
    }),
  }),
]);

export type Variant = z.infer<typeof variantSchema>;
export type Product = z.infer<typeof productSchema>;
export type ProductPatch = z.infer<typeof productPatchSchema>;
export type Availability = z.infer<typeof availabilitySchema>;
export type BulkAction = z.infer<typeof bulkActionSchema>;
