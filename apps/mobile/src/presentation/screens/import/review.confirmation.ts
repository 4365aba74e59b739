import {
  combineDraftText,
  createImportedProduct,
  type ImportConfirmation,
  type ImportContext,
  type Translations,
} from "@cloche/domain";
import {
  applyProductEdit,
  getCategoryName,
  getRowError,
  isRowSelected,
  type ReviewEdits,
  type RowEdit,
} from "./review.edits";
import type { CategoryRow } from "./review.rows";

/** Returns the categories that have a ticked row, with only those rows. */
export function filterSelectedRows(categories: CategoryRow[], edits: ReviewEdits): CategoryRow[] {
  return categories
    .map((category) => ({
      ...category,
      children: category.children.filter((row) => isRowSelected(row, edits[row.key])),
    }))
    .filter(({ children }) => children.length > 0);
}

export function findInvalidRowKey(
  selected: CategoryRow[],
  edits: ReviewEdits,
  currency: string,
): string | undefined {
  const editableRows = selected.flatMap((category) => {
    const newProducts = category.children.filter(({ type }) => type === "newProduct");
    return newProducts.length > 0 ? [category, ...newProducts] : [];
  });
  return editableRows.find(({ key }) => getRowError(edits[key], currency))?.key;
}

/** A stored category is identified by one of its names, and takes only the ticked translations. */
function getCategoryNames(
  category: CategoryRow,
  edit: RowEdit | undefined,
  { language }: ImportContext,
): Translations {
  const { draft, stored, children } = category;
  const name = getCategoryName(category, edit);
  if (!stored) return combineDraftText(name, draft.nameTranslations, language);
  if (name !== draft.name) return combineDraftText(name, {}, language);
  const changedNames = children.find((row) => row.type === "categoryUpdate")?.changedNames ?? {};
  const unchangedName = Object.entries(stored.names)
    .filter(([key]) => !(key in changedNames))
    .slice(0, 1);
  return { ...Object.fromEntries(unchangedName), ...changedNames };
}

/** Returns what the rows in `selected` write, with the user's edits. */
export function createImportChanges(
  selected: CategoryRow[],
  edits: ReviewEdits,
  context: ImportContext,
  currency: string,
): Pick<ImportConfirmation, "categories" | "updates"> {
  return {
    categories: selected
      .filter(({ children }) => children.some(({ type }) => type !== "productUpdate"))
      .map((category) => ({
        names: getCategoryNames(category, edits[category.key], context),
        products: category.children
          .filter((row) => row.type === "newProduct")
          .map(({ key, draft }) => ({
            ...createImportedProduct(applyProductEdit(draft, edits[key], currency), context),
            containsAlcohol: edits[category.key]?.containsAlcohol ?? false,
          })),
      })),
    updates: selected
      .flatMap(({ children }) => children)
      .filter((row) => row.type === "productUpdate")
      .map(({ stored, patch }) => ({ id: stored.id, patch })),
  };
}
