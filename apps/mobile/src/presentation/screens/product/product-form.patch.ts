import {
  getCurrencyDecimalCount,
  LANGUAGES,
  mergeTranslations,
  normalizeDigits,
  parsePrice,
  type PriceParseResult,
  type ProductPatch,
  type Translations,
  type Variant,
} from "@cloche/domain";
import type { ProductFormValues } from "./product-form.values";

type ProductFields = Required<Omit<ProductPatch, "variantNames" | "variantPrices">>;

export function parseTypedPrice(text: string, currency: string): PriceParseResult {
  return parsePrice(text, { fractionDigits: getCurrencyDecimalCount(currency) });
}

function convertPrice(text: string, currency: string): string {
  const result = parseTypedPrice(text, currency);
  return result.status === "valid" ? result.price : "";
}

function convertCount(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** react-hook-form stores `undefined` for a displayed field that has no text yet. */
function omitEmptyTexts(translations: Translations): Translations {
  return mergeTranslations({}, translations);
}

/** Unreadable prices become "" and unreadable counts `NaN`; `productPatchSchema` rejects both. */
export function convertFormValues(
  { pricing, ...values }: ProductFormValues,
  currency: string,
): ProductFields {
  const hasPrice = pricing === "single" && values.price.trim() !== "";
  const variants = pricing === "variants" ? values.variants : [];
  return {
    ...values,
    names: omitEmptyTexts(values.names),
    descriptions: omitEmptyTexts(values.descriptions),
    portionTranslations: omitEmptyTexts(values.portionTranslations),
    price: hasPrice ? convertPrice(values.price, currency) : null,
    variants: variants.map((variant) => ({
      id: variant.id,
      names: omitEmptyTexts(variant.names),
      price: convertPrice(variant.price, currency),
    })),
    marketPrice: pricing === "market",
    discountPct: pricing === "market" ? 0 : (convertCount(values.discountPct) ?? 0),
    calories: convertCount(values.calories),
    prepMin: convertCount(values.prepMin),
    soldOutUntil: values.soldOut ? values.soldOutUntil : null,
  };
}

function isEqual(first: unknown, second: unknown): boolean {
  const areObjects = typeof first === "object" && typeof second === "object";
  return areObjects ? JSON.stringify(first) === JSON.stringify(second) : first === second;
}

function diffTranslations(
  saved: Translations | undefined,
  current: Translations,
): Translations | undefined {
  const entries = LANGUAGES.map(
    (language) => [language, current[language]?.trim() ?? ""] as const,
  ).filter(([language, text]) => text !== (saved?.[language]?.trim() ?? ""));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Sends the whole list only if variants were added or removed, and otherwise each changed value. */
function diffVariants(saved: Variant[], current: Variant[]): ProductPatch {
  const variants = current.map(({ id, names, price }) => ({
    id,
    names: diffTranslations(saved.find((variant) => variant.id === id)?.names, names) ?? {},
    price,
  }));
  const isListChanged =
    saved.length !== current.length || current.some(({ id }, index) => id !== saved[index]?.id);
  if (isListChanged) return { variants };

  const renamed = variants.filter(({ names }) => Object.keys(names).length > 0);
  const repriced = variants.filter(({ price }, index) => price !== saved[index]?.price);
  return {
    ...(renamed.length > 0 && {
      variantNames: Object.fromEntries(renamed.map(({ id, names }) => [id, names])),
    }),
    ...(repriced.length > 0 && {
      variantPrices: Object.fromEntries(repriced.map(({ id, price }) => [id, price])),
    }),
  };
}

/** Returns only the fields, and the languages of each text, that differ from `savedValues`. */
export function createProductPatch(
  savedValues: ProductFormValues,
  values: ProductFormValues,
  currency: string,
): ProductPatch {
  const saved = convertFormValues(savedValues, currency);
  const { names, descriptions, portionTranslations, variants, ...plainFields } = convertFormValues(
    values,
    currency,
  );
  const changedFields = Object.entries(plainFields).filter(
    ([field, value]) => !isEqual(value, saved[field as keyof ProductFields]),
  );
  const changedTexts = Object.entries({
    names: diffTranslations(saved.names, names),
    descriptions: diffTranslations(saved.descriptions, descriptions),
    portionTranslations: diffTranslations(saved.portionTranslations, portionTranslations),
  }).filter(([, translations]) => translations !== undefined);
  // A product can store a price and a discount that its previous pricing did not display.
  const { price, discountPct } = plainFields;
  return {
    ...(values.pricing !== savedValues.pricing && { price, discountPct }),
    ...Object.fromEntries(changedFields),
    ...Object.fromEntries(changedTexts),
    ...diffVariants(saved.variants, variants),
  };
}
