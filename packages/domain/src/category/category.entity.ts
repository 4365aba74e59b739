import { z } from "zod";
import { LIMITS } from "../common/limits";
import { idSchema, positionSchema } from "../common/scalar.schema";
import { scheduleSchema, weeklyWindowSchema } from "../schedule/schedule.entity";
import {
  createTranslationsPatchSchema,
  outdatedTranslationsSchema,
  translationsSchema,
} from "../translation/translation.schema";

export const categorySchema = z.object({
  id: idSchema,
  menuId: idSchema,
  names: translationsSchema,
  outdatedTranslations: outdatedTranslationsSchema,
  schedule: scheduleSchema.nullable(),
  position: positionSchema,
});

export const categoryPatchSchema = z
  .object({
    /** Read on creation only: a category stays in its menu. */
    menuId: idSchema,
    names: createTranslationsPatchSchema(LIMITS.nameLength),
    schedule: weeklyWindowSchema.nullable(),
  })
  .partial();

export type Category = z.infer<typeof categorySchema>;
export type CategoryPatch = z.infer<typeof categoryPatchSchema>;
