import { LANGUAGES, type Language } from "../language/language.rules";
import type { Product, Variant } from "../product/product.entity";
import type { Translations } from "../translation/translation.rules";
import type { DraftProduct, DraftVariant, ImportedFields, ImportedProduct } from "./import.entity";

/** The stored price of a product whose own could not be parsed. */
export const FLAGGED_PRICE = "0.00";

export interface ImportContext {
  /** The language of the draft's plain text fields. */
  language: Language;
  defaultLang: Language;
  /** Returns a UUID for a new variant. */
  createId: () => string;
}

/** Ignores case, accents, punctuation and a leading product number such as `12.`. */
export function getNameKey(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/^\d+[a-z]?[.)] /, "")
    .replace(/[\u0300-\u036f]|[\s!-/:-@[-`’“”–—]/g, "");
}

/** Returns a function that finds the first of `records` with one of the given names. */
export function createNameIndex<Named extends { names: Translations }>(
  records: readonly Named[],
): (names: Translations) => Named | undefined {
  const recordsByKey = new Map<string, Named>();
  for (const record of records) {
    for (const key of Object.values(record.names).map(getNameKey)) {
      if (key && !recordsByKey.has(key)) recordsByKey.set(key, record);
    }
  }
  return (names) => {
    const name = Object.values(names).find((candidate) => recordsByKey.has(getNameKey(candidate)));
    return name === undefined ? undefined : recordsByKey.get(getNameKey(name));
  };
}

/** Adds a draft's plain `text` to its translations, leaving it out if it is empty. */
export function combineDraftText(
  text: string,
  translations: Translations | undefined,
  language: Language,
): Translations {
  const plainText = text.trim() ? { [language]: text.trim() } : {};
  // The plain text comes first, so that name lookups try it first, and it also wins.
  return { ...plainText, ...translations, ...plainText };
}

/** Returns the texts in `imported` that differ from `stored`, or `undefined` if none does. */
export function findChangedTexts(
  stored: Translations,
  imported: Translations,
): Translations | undefined {
  const languages = LANGUAGES.filter(
    (language) => imported[language] && imported[language] !== stored[language],
  );
  return languages.length > 0
    ? Object.fromEntries(languages.map((language) => [language, imported[language]]))
    : undefined;
}

function splitPortion(portions: Translations | undefined, defaultLang: Language): ImportedFields {
  const { [defaultLang]: portion, ...portionTranslations } = portions ?? {};
  return {
    ...(portion && { portion }),
    ...(Object.keys(portionTranslations).length > 0 && { portionTranslations }),
  };
}

/** Returns the fields that create a product from `draft`. */
export function createImportedProduct(
  draft: DraftProduct,
  { language, defaultLang, createId }: ImportContext,
): ImportedProduct {
  return {
    names: combineDraftText(draft.name, draft.nameTranslations, language),
    descriptions: combineDraftText(draft.description, draft.descriptionTranslations, language),
    ...splitPortion(
      combineDraftText(draft.portion, draft.portionTranslations, language),
      defaultLang,
    ),
    price: draft.price,
    marketPrice: draft.marketPrice,
    flagged: draft.flagged,
    variants: draft.variants.flatMap(({ name, nameTranslations, price }) =>
      price === null
        ? []
        : { id: createId(), names: combineDraftText(name, nameTranslations, language), price },
    ),
    imageUrl: draft.largeImageUrl ?? draft.imageUrl,
  };
}

/**
 * Returns the whole variant list if `drafts` changes or adds any; it never removes one. Each stored
 * variant matches one draft, by ID or else by name.
 */
function createVariantsPatch(
  product: Product,
  drafts: DraftVariant[],
  { language, createId }: ImportContext,
): Variant[] | undefined {
  const variantsById = new Map(
    product.variants.map(({ id, price }) => [id, { id, names: {}, price }]),
  );
  let unmatched = product.variants;
  let hasChanges = false;
  for (const draft of drafts) {
    const draftNames = combineDraftText(draft.name, draft.nameTranslations, language);
    const stored =
      unmatched.find(({ id }) => id === draft.id) ?? createNameIndex(unmatched)(draftNames);
    unmatched = unmatched.filter((variant) => variant !== stored);
    const names = findChangedTexts(stored?.names ?? {}, draftNames);
    const price = draft.price ?? stored?.price;
    if (price === undefined || (!names && price === stored?.price)) continue;
    const id = stored?.id ?? createId();
    variantsById.set(id, { id, names: names ?? {}, price });
    hasChanges = true;
  }
  return hasChanges ? [...variantsById.values()] : undefined;
}

function createPricePatch(product: Product, draft: DraftProduct): ImportedFields {
  if (draft.flagged || draft.variants.length > 0 || product.variants.length > 0) return {};
  if (draft.marketPrice) return product.marketPrice ? {} : { marketPrice: true };
  if (product.marketPrice) return { marketPrice: false, price: draft.price };
  return draft.price === product.price ? {} : { price: draft.price };
}

/** Returns the fields of `product` that `draft` changes. An empty or unparsed value changes nothing. */
export function createImportPatch(
  product: Product,
  draft: DraftProduct,
  context: ImportContext,
): ImportedFields {
  const { language, defaultLang } = context;
  const names = findChangedTexts(
    product.names,
    combineDraftText(draft.name, draft.nameTranslations, language),
  );
  const descriptions = findChangedTexts(
    product.descriptions,
    combineDraftText(draft.description, draft.descriptionTranslations, language),
  );
  const portions = findChangedTexts(
    { ...product.portionTranslations, [defaultLang]: product.portion },
    combineDraftText(draft.portion, draft.portionTranslations, language),
  );
  const variants = createVariantsPatch(product, draft.variants, context);
  return {
    ...(names && { names }),
    ...(descriptions && { descriptions }),
    ...splitPortion(portions, defaultLang),
    ...createPricePatch(product, draft),
    ...(variants && { variants }),
  };
}
