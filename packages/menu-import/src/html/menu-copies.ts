import type { ImportDraft } from "@cloche/domain";

type DraftCategories = ImportDraft["categories"];

/**
 * Keeps one copy of a menu that a page holds several times, as for desktop and mobile. Exact repeats
 * must be at least half of the categories: fewer are usually shared by two menus, such as the sides
 * of lunch and dinner.
 */
export function removeMenuCopies(categories: DraftCategories): DraftCategories {
  const maxDistinctCount = categories.length / 2;
  if (new Set(categories.map(({ name }) => name)).size > maxDistinctCount) return categories;
  const categoriesByContent = new Map(
    categories.map((category) => [JSON.stringify(category), category]),
  );
  return categoriesByContent.size > maxDistinctCount
    ? categories
    : [...categoriesByContent.values()];
}
