import type { DraftProduct, ImportDraft } from "@cloche/domain";
import { concatLists, createCounter, findMaxBy, groupBy } from "../collections";

type DraftCategory = ImportDraft["categories"][number];

/** Fewer repeats than this share of the products belong to two menus, as sides do to lunch and dinner. */
const MIN_REPEATED_RATIO = 0.85;
const MIN_COPY_LENGTH = 3;
const EXCERPT_LENGTH = 20;

function getProductKey({ name, portion, price, variants }: DraftProduct): string {
  return JSON.stringify([name, portion, price, variants]);
}

/** Whether several products of one name and price have no conflicting photos or descriptions. */
function isRepeatedProduct(products: readonly DraftProduct[]): boolean {
  // A copy may show a smaller rendition, and only the start of the description.
  const photos = products.map(({ imageUrl }) => imageUrl?.replace(/-\d+x\d+\./, "."));
  const excerpts = products.map(({ description }) => description.slice(0, EXCERPT_LENGTH));
  return (
    products.length > 1 &&
    [photos, excerpts].every((values) => new Set(values.filter(Boolean)).size <= 1)
  );
}

function mergeProducts(original: DraftProduct, copy: DraftProduct): DraftProduct {
  const { imageUrl, largeImageUrl } = original.imageUrl ? original : copy;
  return {
    ...original,
    description: original.description || copy.description,
    imageUrl,
    largeImageUrl,
  };
}

/** Merges the equal products of same-named categories, if nearly every product has an equal. */
function mergeCopies(categories: DraftCategory[]): DraftCategory[] {
  const products = concatLists(categories.map(({ items }) => items));
  const nameCount = new Set(products.map(({ name }) => name)).size;
  if (nameCount < MIN_COPY_LENGTH || nameCount * (1 + MIN_REPEATED_RATIO) > products.length)
    return categories;
  const copyLists = [...groupBy(categories, ({ name }) => name).values()].flatMap((sameName) => [
    ...groupBy(
      sameName.flatMap(({ items }) => items),
      getProductKey,
    ).values(),
  ]);
  const repeatedLists = copyLists.filter(isRepeatedProduct);
  if (repeatedLists.length < copyLists.length * MIN_REPEATED_RATIO) return categories;
  const replacements = new Map<DraftProduct, DraftProduct[]>();
  for (const copies of repeatedLists) {
    copies.forEach((copy, index) =>
      replacements.set(copy, index === 0 ? [copies.reduce(mergeProducts)] : []),
    );
  }
  return categories.map((category) => ({
    ...category,
    items: category.items.flatMap((product) => replacements.get(product) ?? product),
  }));
}

/** Removes from the largest category what the others list, if it repeats them as an "All" tab does. */
function removeOverview(categories: DraftCategory[]): DraftCategory[] {
  const largest = findMaxBy(categories, ({ items }) => items.length);
  const products = concatLists(categories.map(({ items }) => items));
  if (!largest || categories.length < 3 || largest.items.length < products.length * 0.4)
    return categories;
  const otherProducts = categories.flatMap((category) =>
    category === largest ? [] : category.items,
  );
  const countElsewhere = createCounter(otherProducts.map(getProductKey));
  const items = largest.items.filter((product) => countElsewhere(getProductKey(product)) !== 1);
  if (largest.items.length - items.length < otherProducts.length * MIN_REPEATED_RATIO)
    return categories;
  return categories.map((category) => (category === largest ? { ...category, items } : category));
}

/**
 * Keeps one copy of a menu or category that a page holds several times, as for desktop and mobile
 * or as a grid and a list. It takes the description and photo that only another copy has.
 */
export function removeMenuCopies(categories: DraftCategory[]): DraftCategory[] {
  const mergedCategories = mergeCopies(categories).flatMap((category) => mergeCopies([category]));
  return removeOverview(mergedCategories).filter(({ items }) => items.length > 0);
}
