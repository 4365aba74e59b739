import { z } from "zod";
import { normalizePrice } from "./price.rules";

/** A decimal string with at most 10 integer digits and 3 decimals. */
export const priceSchema = z.string().regex(/^\d{1,10}(\.\d{1,3})?$/, "Enter a price, like 9.50");

/** A price in a request: a decimal string or a JSON number. */
export const priceInputSchema = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(priceSchema)
  .transform((price) => normalizePrice(price));

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, "Choose a currency");
