/** The 14 allergens of Regulation (EU) No 1169/2011, Annex II, in its order. */
export const ALLERGENS = [
  "gluten",
  "crustaceans",
  "eggs",
  "fish",
  "peanuts",
  "soybeans",
  "milk",
  "nuts",
  "celery",
  "mustard",
  "sesame",
  "sulphites",
  "lupin",
  "molluscs",
] as const;

export type Allergen = (typeof ALLERGENS)[number];

/** `allergens` is `null` when undeclared, which never passes a non-empty filter. */
export function isFreeOfAllergens(allergens: Allergen[] | null, avoided: Allergen[]): boolean {
  return avoided.every((allergen) => allergens !== null && !allergens.includes(allergen));
}
