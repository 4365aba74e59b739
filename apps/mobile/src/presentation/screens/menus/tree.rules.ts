import type { MenuTree } from "@/application/products";
import { moveByOffset, moveToIndex, type MoveOffset } from "./move.actions";

export interface TreeRow {
  type: "category" | "product";
  id: string;
  /** A category row's own ID, or a product row's parent. */
  categoryId: string;
}

/** A product's new category, with all of that category's products in their new order. */
export interface ProductPlacement {
  categoryId: string;
  productIds: string[];
}

export function listProductIds(tree: MenuTree): string[] {
  return tree.flatMap(({ productIds }) => productIds);
}

export function flattenTree(tree: MenuTree, collapsedIds?: ReadonlySet<string>): TreeRow[] {
  return tree.flatMap(({ categoryId, productIds }) => [
    { type: "category", id: categoryId, categoryId } as const,
    ...(collapsedIds?.has(categoryId) ? [] : productIds).map(
      (id) => ({ type: "product", id, categoryId }) as const,
    ),
  ]);
}

/** Keeps the products in `productIds`, and the categories that have one of them. */
export function filterTree(tree: MenuTree, productIds: readonly string[]): MenuTree {
  const includedIds = new Set(productIds);
  return tree
    .map((node) => ({ ...node, productIds: node.productIds.filter((id) => includedIds.has(id)) }))
    .filter((node) => node.productIds.length > 0);
}

/** Moves a product by one position. From its category's edge it enters the adjacent category. */
export function getOffsetPlacement(
  tree: MenuTree,
  productId: string,
  offset: MoveOffset,
): ProductPlacement | null {
  const nodeIndex = tree.findIndex((node) => node.productIds.includes(productId));
  const node = tree[nodeIndex];
  if (!node) return null;
  const productIds = moveByOffset(node.productIds, productId, offset);
  if (productIds) return { categoryId: node.categoryId, productIds };

  const adjacentNode = tree[nodeIndex + offset];
  if (!adjacentNode) return null;
  const index = offset === 1 ? 0 : adjacentNode.productIds.length;
  return {
    categoryId: adjacentNode.categoryId,
    productIds: moveToIndex(adjacentNode.productIds, productId, index),
  };
}

/**
 * A dropped product follows `previousRow`, the row above it. Without one it starts the first
 * category.
 */
export function getDropPlacement(
  tree: MenuTree,
  productId: string,
  previousRow: TreeRow | undefined,
): ProductPlacement | null {
  const node = previousRow
    ? tree.find(({ categoryId }) => categoryId === previousRow.categoryId)
    : tree[0];
  if (!node) return null;
  const siblingIds = node.productIds.filter((id) => id !== productId);
  const index = previousRow?.type === "product" ? siblingIds.indexOf(previousRow.id) + 1 : 0;
  return { categoryId: node.categoryId, productIds: moveToIndex(siblingIds, productId, index) };
}

/**
 * Returns the category order after a category's row moved from index `from` to `to` of `rows`.
 * Dropped among another category's products, it passes that category in the drag's direction.
 */
export function getDroppedCategoryOrder(rows: TreeRow[], from: number, to: number): string[] {
  const categoryIds = rows.filter(({ type }) => type === "category").map(({ id }) => id);
  const [droppedRow, nextRow] = rows.slice(to, to + 2);
  if (droppedRow && to < from && nextRow?.type === "product") {
    return moveByOffset(categoryIds, droppedRow.id, -1) ?? categoryIds;
  }
  return categoryIds;
}
