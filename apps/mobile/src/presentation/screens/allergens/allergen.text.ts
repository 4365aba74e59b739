import type { Allergen } from "@cloche/domain";

export const NO_ALLERGENS_LABEL = "None of the 14";

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  gluten: "Gluten",
  crustaceans: "Crustaceans",
  eggs: "Eggs",
  fish: "Fish",
  peanuts: "Peanuts",
  soybeans: "Soya",
  milk: "Milk",
  nuts: "Tree nuts",
  celery: "Celery",
  mustard: "Mustard",
  sesame: "Sesame",
  sulphites: "Sulphites",
  lupin: "Lupin",
  molluscs: "Molluscs",
};

export function formatAllergens(allergens: Allergen[] | null): string {
  if (allergens === null) return "Not declared";
  if (allergens.length === 0) return NO_ALLERGENS_LABEL;
  return allergens.map((allergen) => ALLERGEN_LABELS[allergen]).join(", ");
}
