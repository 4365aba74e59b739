import {
  adjustPrice,
  getCurrencyDecimalCount,
  getLocalizedText,
  isSoldOut,
  type Product,
  type Translations,
  type VenueLocale,
  type WeeklyWindow,
} from "@cloche/domain";

export type Pricing = "single" | "variants" | "market";

type UnconvertedField =
  | "categoryId"
  | "names"
  | "descriptions"
  | "portion"
  | "portionTranslations"
  | "allergens"
  | "vegan"
  | "glutenFree"
  | "chefPick"
  | "isNew"
  | "containsAlcohol"
  | "hidden"
  | "soldOut"
  | "soldOutUntil"
  | "flagged";

/** Fields have the paths of `ProductPatch`, so its errors map onto them. Numbers are typed text. */
export interface ProductFormValues extends Pick<Product, UnconvertedField> {
  pricing: Pricing;
  price: string;
  variants: { id: string; names: Translations; price: string }[];
  discountPct: string;
  calories: string;
  prepMin: string;
  schedule: WeeklyWindow | null;
}

function getPricing({ marketPrice, variants }: Product): Pricing {
  if (marketPrice) return "market";
  return variants.length > 0 ? "variants" : "single";
}

function formatPriceInput(price: string, currency: string): string {
  return Number(adjustPrice(price, 0, currency)).toFixed(getCurrencyDecimalCount(currency));
}

/** After a venue changes its default language, the required name starts as the one guests see. */
function fillDefaultName(names: Translations, { defaultLang }: VenueLocale): Translations {
  return { ...names, [defaultLang]: getLocalizedText(names, defaultLang) };
}

export function createFormValues(
  product: Product,
  venue: VenueLocale,
  now: Date,
): ProductFormValues {
  const soldOut = isSoldOut(product, now);
  const hasPlaceholderPrice = product.flagged && Number(product.price) === 0;
  return {
    categoryId: product.categoryId,
    names: fillDefaultName(product.names, venue),
    descriptions: product.descriptions,
    portion: product.portion,
    portionTranslations: product.portionTranslations,
    pricing: getPricing(product),
    price:
      product.price === null || hasPlaceholderPrice
        ? ""
        : formatPriceInput(product.price, venue.currency),
    variants: product.variants.map(({ id, names, price }) => ({
      id,
      names: fillDefaultName(names, venue),
      price: formatPriceInput(price, venue.currency),
    })),
    discountPct: product.discountPct === 0 ? "" : String(product.discountPct),
    calories: String(product.calories ?? ""),
    prepMin: String(product.prepMin ?? ""),
    allergens: product.allergens,
    vegan: product.vegan,
    glutenFree: product.glutenFree,
    chefPick: product.chefPick,
    isNew: product.isNew,
    containsAlcohol: product.containsAlcohol,
    hidden: product.hidden,
    soldOut,
    soldOutUntil: soldOut ? product.soldOutUntil : null,
    flagged: product.flagged,
    schedule: product.schedule,
  };
}
