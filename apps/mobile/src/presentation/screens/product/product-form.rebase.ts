import {
  ALLERGENS,
  type Allergen,
  type Product,
  type ProductPatch,
  type Variant,
} from "@cloche/domain";

type ListFields = Pick<Product, "allergens" | "variants">;

/** Adds to `edited` the allergens that `latest` has gained since the user saw `base`. */
export function rebaseAllergens<Edited extends Allergen[] | null>(
  edited: Edited,
  base: Allergen[] | null,
  latest: Allergen[] | null,
): Edited | Allergen[] {
  const added = (latest ?? []).filter((allergen) => !base?.includes(allergen));
  if (added.length === 0) return edited;
  return ALLERGENS.filter((allergen) => added.includes(allergen) || edited?.includes(allergen));
}

function findVariant(variants: Variant[], id: string): Variant | undefined {
  return variants.find((variant) => variant.id === id);
}

function rebaseVariants(edited: Variant[], base: Variant[], latest: Variant[]): Variant[] {
  const remaining = edited.flatMap((variant) => {
    const baseVariant = findVariant(base, variant.id);
    const latestVariant = findVariant(latest, variant.id);
    if (!baseVariant) return variant;
    if (variant.price === baseVariant.price) {
      return latestVariant ? { ...variant, price: latestVariant.price } : [];
    }
    // A patch holds only the changed names, and a deleted variant needs all of them to return.
    return latestVariant
      ? variant
      : { ...variant, names: { ...baseVariant.names, ...variant.names } };
  });
  const added = latest.filter(({ id }) => !findVariant([...base, ...edited], id));
  return [...remaining, ...added];
}

/**
 * A patch replaces the allergens and the variants as whole lists. This keeps in them what someone
 * else changed between `base`, which the form displayed, and `latest`.
 */
export function rebaseProductPatch(
  patch: ProductPatch,
  base: ListFields,
  latest: ListFields,
): ProductPatch {
  const { allergens, variants } = patch;
  return {
    ...patch,
    ...(allergens !== undefined && {
      allergens: rebaseAllergens(allergens, base.allergens, latest.allergens),
    }),
    // An empty list is a change to another kind of pricing.
    ...(variants &&
      variants.length > 0 && {
        variants: rebaseVariants(variants, base.variants, latest.variants),
      }),
  };
}
