import { z } from "zod";
import { campaignSchema } from "../campaign/campaign.entity";
import { categorySchema } from "../category/category.entity";
import { LIMITS } from "../common/limits";
import { createRequiredTextSchema, idSchema, positionSchema } from "../common/scalar.schema";
import { designSchema } from "../design/design.entity";
import { LANGUAGES } from "../language/language.rules";
import { languageSchema } from "../language/language.schema";
import { mediaSchema } from "../media/media.entity";
import { productSchema } from "../product/product.entity";
import { scheduleSchema, weeklyWindowSchema } from "../schedule/schedule.entity";
import {
  createTranslationsPatchSchema,
  outdatedTranslationsSchema,
  translationsSchema,
} from "../translation/translation.schema";

export const menuNameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter a name");

export const menuSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  designId: idSchema,
  /** In the venue's default language. */
  name: z.string(),
  nameTranslations: translationsSchema,
  outdatedTranslations: outdatedTranslationsSchema,
  languages: z.array(languageSchema).max(LANGUAGES.length),
  ageGate: z.boolean(),
  published: z.boolean(),
  /** An unlisted menu opens from its own tables' codes and has no tab on other menus. */
  unlisted: z.boolean(),
  schedule: scheduleSchema.nullable(),
  position: positionSchema,
});

export const menuPatchSchema = menuSchema
  .pick({ languages: true, ageGate: true, published: true, unlisted: true })
  .extend({
    name: menuNameSchema,
    nameTranslations: createTranslationsPatchSchema(LIMITS.nameLength),
    schedule: weeklyWindowSchema.nullable(),
  })
  .partial();

/** A menu with all of its records. Siblings are in position order. */
export const menuSnapshotSchema = z.object({
  menu: menuSchema,
  design: designSchema,
  categories: z.array(categorySchema),
  products: z.array(productSchema),
  media: z.array(mediaSchema),
  campaigns: z.array(campaignSchema),
});

export type Menu = z.infer<typeof menuSchema>;
export type MenuPatch = z.infer<typeof menuPatchSchema>;
export type MenuSnapshot = z.infer<typeof menuSnapshotSchema>;
