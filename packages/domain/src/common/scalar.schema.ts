import { z } from "zod";
import { LIMITS } from "./limits";

/** With the `u` flag, the surrogate range matches unpaired surrogates only. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** PostgreSQL's `text` and `jsonb` can store neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !LONE_SURROGATE.test(text);
}

/** Trimmed user text of at most `maxLength`. Validation messages are shown beside form fields. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorableText, "This text contains a character that can't be saved");
}

export function createRequiredTextSchema(maxLength: number, message: string): z.ZodString {
  return createTextSchema(maxLength).min(1, message);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const positionSchema = z.int().min(0);

/** An ISO 8601 instant with `Z` or an offset, in the years 1900 to 2999. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => /^(19|2\d)/.test(timestamp), "Choose a year from 1900 to 2999");

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, "This e-mail address is too long")
  .regex(z.regexes.email, "Enter an e-mail address, like name@example.com");

/** A `url` returned by `POST /media`. The server checks that the venue owns the upload. */
export const uploadUrlSchema = createTextSchema(LIMITS.urlLength).min(1);
