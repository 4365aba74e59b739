import { z } from "zod";
import { LIMITS } from "../common/limits";
import {
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
  uploadUrlSchema,
} from "../common/scalar.schema";
import {
  createTranslationsPatchSchema,
  outdatedTranslationsSchema,
  translationsSchema,
} from "../translation/translation.schema";

export const campaignSchema = z.object({
  id: idSchema,
  menuId: idSchema,
  /** In the venue's default language. */
  title: createRequiredTextSchema(LIMITS.nameLength, "Enter a title"),
  titleTranslations: translationsSchema,
  outdatedTranslations: outdatedTranslationsSchema,
  imageUrl: uploadUrlSchema.nullable(),
  endsAt: timestampSchema,
  categoryId: idSchema.nullable(),
});

/** `menuId` is read on creation only. */
export const campaignPatchSchema = campaignSchema
  .omit({ id: true, outdatedTranslations: true })
  .extend({ titleTranslations: createTranslationsPatchSchema(LIMITS.nameLength) })
  .partial();

export type Campaign = z.infer<typeof campaignSchema>;
export type CampaignPatch = z.infer<typeof campaignPatchSchema>;
