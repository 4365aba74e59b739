import type { Product } from "@cloche/domain";
import type { RootState } from "@/application/store/store.types";

/** The server's products by ID, without unsent edits. */
export function selectSnapshotProducts(state: RootState): Record<string, Product> {
  return state.snapshot.products.byId;
}

/** The IDs of the products whose `predicate` result the outbox changes. It reads the overlay only. */
export function selectChangedMatchIds(
  state: RootState,
  predicate: (product: Product) => boolean,
): string[] {
  const isMatch = (product?: Product | null): boolean => Boolean(product && predicate(product));
  return Object.entries(state.overlay.products.byId)
    .filter(([id, product]) => isMatch(product) !== isMatch(selectSnapshotProducts(state)[id]))
    .map(([id]) => id);
}
