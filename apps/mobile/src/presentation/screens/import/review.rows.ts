import {
  combineDraftText,
  createImportPatch,
  createNameIndex,
  findChangedTexts,
  type Category,
  type DraftCategory,
  type DraftProduct,
  type ImportContext,
  type ImportedFields,
  type MenuSnapshot,
  type Product,
  type Translations,
} from "@cloche/domain";

interface SelectableRow {
  key: string;
  isSelectedByDefault: boolean;
}

export interface NewProductRow extends SelectableRow {
  type: "newProduct";
  draft: DraftProduct;
  /** Where the same product already appears. */
  duplicateIn: "menu" | "draft" | null;
}

/** A CSV row with the ID of one of the menu's products. */
export interface ProductUpdateRow extends SelectableRow {
  type: "productUpdate";
  draft: DraftProduct;
  stored: Product;
  patch: ImportedFields;
}

export interface CategoryUpdateRow extends SelectableRow {
  type: "categoryUpdate";
  stored: Category;
  changedNames: Translations;
}

export type ChildRow = NewProductRow | ProductUpdateRow | CategoryUpdateRow;

export interface CategoryRow {
  type: "category";
  key: string;
  draft: DraftCategory;
  stored: Category | undefined;
  children: ChildRow[];
}

export interface ReviewRows {
  categories: CategoryRow[];
  /** Products that the draft lists by ID and leaves as they are. They have no row. */
  unchangedCount: number;
}

/** A one-word name alone, such as "Beef", is a different dish under each heading. */
function getDuplicateKey(
  { name, description, portion, price, imageUrl }: DraftProduct,
  categoryName: string,
): string {
  const isDistinctive = description !== "" || imageUrl !== null || name.includes(" ");
  return [isDistinctive ? "" : categoryName, name, description, portion, price]
    .join("\n")
    .toLowerCase();
}

/** Compares a draft with the menu that it goes into, which is `undefined` for a new menu. */
export function createReviewRows(
  draftCategories: DraftCategory[],
  menu: Pick<MenuSnapshot, "categories" | "products"> | undefined,
  context: ImportContext,
): ReviewRows {
  const productsById = new Map(menu?.products.map((product) => [product.id, product]));
  const findProductByName = createNameIndex(menu?.products ?? []);
  const findCategoryByName = createNameIndex(menu?.categories ?? []);
  const seenKeys = new Set<string>();
  let unchangedCount = 0;

  function createProductRow(
    draft: DraftProduct,
    key: string,
    categoryName: string,
  ): ChildRow | undefined {
    const stored = productsById.get(draft.id ?? "");
    if (stored) {
      // A later row with the same ID was copied in the spreadsheet to add a product.
      productsById.delete(stored.id);
      const patch = createImportPatch(stored, draft, context);
      const isChanged = Object.keys(patch).length > 0;
      if (isChanged || draft.unparsedPrice)
        return { type: "productUpdate", key, draft, stored, patch, isSelectedByDefault: isChanged };
      unchangedCount++;
      return undefined;
    }
    const duplicateKey = getDuplicateKey(draft, categoryName);
    let duplicateIn: NewProductRow["duplicateIn"] =
      draft.name && seenKeys.has(duplicateKey) ? "draft" : null;
    if (findProductByName(combineDraftText(draft.name, draft.nameTranslations, context.language)))
      duplicateIn = "menu";
    seenKeys.add(duplicateKey);
    return { type: "newProduct", key, draft, duplicateIn, isSelectedByDefault: !duplicateIn };
  }

  const categories = draftCategories.map((draft, categoryIndex): CategoryRow => {
    const key = String(categoryIndex);
    const children = draft.items.flatMap(
      (product, index) => createProductRow(product, `${key}.${index}`, draft.name) ?? [],
    );
    const stored = findCategoryByName(
      combineDraftText(draft.name, draft.nameTranslations, context.language),
    );
    const changedNames = stored && findChangedTexts(stored.names, draft.nameTranslations ?? {});
    if (changedNames)
      children.unshift({
        type: "categoryUpdate",
        key: `${key}.names`,
        stored,
        changedNames,
        isSelectedByDefault: true,
      });
    return { type: "category", key, draft, stored, children };
  });
  return { categories: categories.filter(({ children }) => children.length > 0), unchangedCount };
}
