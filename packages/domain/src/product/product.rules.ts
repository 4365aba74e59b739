import { mergeFields } from "../common/patch.rules";
import { adjustPrice } from "../price/price.rules";
import { mergeSchedule } from "../schedule/schedule.rules";
import {
  mergeTranslations,
  updateOutdatedTranslations,
  type TranslationChange,
} from "../translation/translation.rules";
import type { VenueLocale } from "../venue/venue.entity";
import { ALLERGENS } from "./allergen.rules";
import type { Product, ProductPatch, Variant } from "./product.entity";

/** Returns the record that the first patch of a new product is applied to. */
export function createEmptyProduct(
  fields: Pick<Product, "id" | "categoryId" | "currency" | "position">,
): Product {
  return {
    ...fields,
    names: {},
    descriptions: {},
    portion: "",
    portionTranslations: {},
    outdatedTranslations: {},
    price: null,
    marketPrice: false,
    variants: [],
    discountPct: 0,
    calories: null,
    prepMin: null,
    allergens: null,
    vegan: false,
    glutenFree: false,
    chefPick: false,
    isNew: false,
    containsAlcohol: false,
    hidden: false,
    soldOut: false,
    soldOutUntil: null,
    flagged: false,
    schedule: null,
  };
}

/** Whether `patch` sets `glutenFree` on a product that has gluten. The server refuses it. */
export function hasGlutenConflict(
  product: Pick<Product, "allergens">,
  patch: ProductPatch,
): boolean {
  const allergens = patch.allergens === undefined ? product.allergens : patch.allergens;
  return patch.glutenFree === true && allergens?.includes("gluten") === true;
}

function getVariantNameChange(
  product: Product,
  patch: ProductPatch,
  variantId: string,
): TranslationChange {
  return {
    field: variantId,
    current: product.variants.find(({ id }) => id === variantId)?.names ?? {},
    patch: {
      ...patch.variants?.find(({ id }) => id === variantId)?.names,
      ...patch.variantNames?.[variantId],
    },
  };
}

function mergeVariants(product: Product, patch: ProductPatch): Variant[] {
  return (patch.variants ?? product.variants).map(({ id, price }) => {
    const change = getVariantNameChange(product, patch, id);
    const names = mergeTranslations(change.current, change.patch);
    return { id, names, price: patch.variantPrices?.[id] ?? price };
  });
}

function listTranslationChanges(
  product: Product,
  patch: ProductPatch,
  { defaultLang }: VenueLocale,
): TranslationChange[] {
  return [
    { field: "names", current: product.names, patch: patch.names },
    { field: "descriptions", current: product.descriptions, patch: patch.descriptions },
    {
      field: "portionTranslations",
      current: { ...product.portionTranslations, [defaultLang]: product.portion },
      patch: { ...patch.portionTranslations, [defaultLang]: patch.portion ?? product.portion },
    },
    ...(patch.variants ?? product.variants).map(({ id }) =>
      getVariantNameChange(product, patch, id),
    ),
  ];
}

/**
 * A flagged product is confirmed by `flagged: false` or by any pricing. Confirmation removes the
 * import's placeholder price of 0, unless the patch sets a price.
 */
function resolveFlag(product: Product, patch: ProductPatch): Partial<Product> {
  const setsPricing =
    patch.price !== undefined ||
    patch.marketPrice === true ||
    patch.variantPrices !== undefined ||
    Boolean(patch.variants?.length);
  const remainsFlagged = patch.flagged ?? !setsPricing;
  if (!product.flagged || remainsFlagged) return {};
  const hasPlaceholderPrice = patch.price === undefined && Number(product.price) === 0;
  return hasPlaceholderPrice ? { flagged: false, price: null } : { flagged: false };
}

/** Merges by field, and translations by language. The caller sets `position` after a move. */
export function applyProductPatch(
  product: Product,
  patch: ProductPatch,
  venue: VenueLocale,
): Product {
  const {
    names,
    descriptions,
    portionTranslations,
    variants,
    variantNames,
    variantPrices,
    schedule,
    ...fields
  } = patch;
  const merged = mergeFields(product, fields);
  const soldOutUntil =
    patch.soldOut === undefined ? merged.soldOutUntil : (patch.soldOutUntil ?? null);
  return {
    ...merged,
    ...resolveFlag(product, patch),
    names: mergeTranslations(product.names, names),
    descriptions: mergeTranslations(product.descriptions, descriptions),
    portionTranslations: mergeTranslations(product.portionTranslations, portionTranslations),
    variants:
      variants || variantNames || variantPrices ? mergeVariants(product, patch) : product.variants,
    outdatedTranslations: updateOutdatedTranslations(
      product.outdatedTranslations,
      listTranslationChanges(product, patch, venue),
      venue.defaultLang,
    ),
    schedule: mergeSchedule(product.schedule, schedule, venue.timeZone),
    allergens:
      merged.allergens && ALLERGENS.filter((allergen) => merged.allergens?.includes(allergen)),
    glutenFree: merged.glutenFree && !merged.allergens?.includes("gluten"),
    soldOutUntil: merged.soldOut ? soldOutUntil : null,
  };
}

/** Returns the patch that changes every price of `product` by `percent`; flagged ones have none. */
export function createPriceAdjustmentPatch(product: Product, percent: number): ProductPatch {
  if (product.flagged) return {};
  return {
    price: product.price && adjustPrice(product.price, percent, product.currency),
    variants: product.variants.map(({ id, price }) => ({
      id,
      names: {},
      price: adjustPrice(price, percent, product.currency),
    })),
  };
}
