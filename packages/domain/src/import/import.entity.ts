import { z } from "zod";
import { LIMITS } from "../common/limits";
import { createTextSchema, idSchema } from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import { menuNameSchema } from "../menu/menu.entity";
import { priceSchema } from "../price/price.schema";
import { productPatchSchema } from "../product/product.entity";
import {
  createTranslationsPatchSchema,
  translationsSchema,
} from "../translation/translation.schema";

const IMPORT_FAILURE_REASONS = [
  "invalid_url",
  "unreachable",
  "not_found",
  "access_denied",
  "timeout",
  "too_large",
  "no_items",
  "script_rendered",
  "scanned_pdf",
  "image",
  "unreadable_file",
  "not_utf8",
  "missing_header",
  "malformed_row",
] as const;

/** `details` of a `no_menu_found` error. */
export const importFailureSchema = z.object({
  reason: z.enum(IMPORT_FAILURE_REASONS),
  suggestedUrls: z.array(z.string()),
  /** The CSV line, from 1, of a `malformed_row`. */
  line: z.int().optional(),
});

// Plain text fields are in the draft's language. Only a CSV file has IDs and translations.
const draftVariantSchema = z.object({
  id: z.string().optional(),
  name: z.string(),
  nameTranslations: translationsSchema.optional(),
  /** `null` if a CSV cell is empty or unparseable. */
  price: priceSchema.nullable(),
});

const draftProductSchema = z.object({
  id: z.string().optional(),
  name: z.string(),
  nameTranslations: translationsSchema.optional(),
  description: z.string(),
  descriptionTranslations: translationsSchema.optional(),
  portion: z.string(),
  portionTranslations: translationsSchema.optional(),
  /** The first price listed: `0.00` when `flagged`, and `null` for a market price. */
  price: priceSchema.nullable(),
  marketPrice: z.boolean(),
  flagged: z.boolean(),
  /** The source text of a price that could not be parsed. */
  unparsedPrice: z.string().optional(),
  variants: z.array(draftVariantSchema),
  /** The photo as the page displays it. */
  imageUrl: z.string().nullable(),
  /** A larger rendition that the page offers, which is the one to copy. */
  largeImageUrl: z.string().optional(),
});

const draftCategorySchema = z.object({
  /** Empty if the source has no heading for these products. */
  name: z.string(),
  nameTranslations: translationsSchema.optional(),
  items: z.array(draftProductSchema),
});

export const importDraftSchema = z.object({
  /** The ISO 4217 code that the source indicates. */
  currency: z.string().nullable(),
  language: languageSchema.nullable(),
  categories: z.array(draftCategorySchema),
  suggestedUrls: z.array(z.string()),
  /** Headers of the CSV columns that are not imported. */
  ignoredColumns: z.array(z.string()),
});

const namesSchema = createTranslationsPatchSchema(LIMITS.nameLength);
const requiredNamesSchema = namesSchema.refine(
  (names) => Object.values(names).some(Boolean),
  "Enter a name",
);

/** The only fields that an import can change: never allergens, diet badges or availability. */
const importedFieldsSchema = productPatchSchema.pick({
  names: true,
  descriptions: true,
  portion: true,
  portionTranslations: true,
  price: true,
  marketPrice: true,
  variants: true,
});

const importedProductSchema = importedFieldsSchema.extend({
  names: requiredNamesSchema,
  flagged: z.boolean().optional(),
  containsAlcohol: z.boolean().optional(),
  imageUrl: createTextSchema(LIMITS.urlLength)
    .pipe(z.url({ protocol: /^https?$/ }))
    .nullish(),
});

export const importConfirmationSchema = z.object({
  /** A client UUID. A repeated request with the same `id` writes nothing. */
  id: idSchema,
  menuId: idSchema,
  /** Creates the menu `menuId` under this name. Without it the menu must exist. */
  newMenuName: menuNameSchema.optional(),
  /** A category that the menu already has by name gets the products and the names sent. */
  categories: z
    .array(
      z.object({
        names: requiredNamesSchema,
        products: z.array(importedProductSchema).max(LIMITS.productsPerMenu),
      }),
    )
    .max(LIMITS.categoriesPerMenu),
  updates: z
    .array(z.object({ id: idSchema, patch: importedFieldsSchema }))
    .max(LIMITS.productsPerMenu)
    .default([]),
});

export type ImportFailureReason = (typeof IMPORT_FAILURE_REASONS)[number];
export type ImportFailure = z.infer<typeof importFailureSchema>;
export type DraftVariant = z.infer<typeof draftVariantSchema>;
export type DraftProduct = z.infer<typeof draftProductSchema>;
export type DraftCategory = z.infer<typeof draftCategorySchema>;
export type ImportDraft = z.infer<typeof importDraftSchema>;
export type ImportedFields = z.infer<typeof importedFieldsSchema>;
export type ImportedProduct = z.infer<typeof importedProductSchema>;
export type ImportConfirmation = z.infer<typeof importConfirmationSchema>;
