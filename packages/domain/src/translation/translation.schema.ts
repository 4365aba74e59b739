import { z } from "zod";
import { createTextSchema } from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import type { Translations } from "./translation.rules";

export const translationsSchema = z.partialRecord(languageSchema, z.string());

/** Text for the languages that changed. An empty string removes that language's text. */
export function createTranslationsPatchSchema(
  maxLength: number,
): z.ZodType<Translations, Translations> {
  return z.partialRecord(languageSchema, createTextSchema(maxLength));
}

export const outdatedTranslationsSchema = z.record(z.string(), z.array(languageSchema));
