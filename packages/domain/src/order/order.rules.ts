/**
 * Applies a whole-list reorder. IDs in `requestedIds` that are not in `currentIds` are ignored,
 * and IDs that `requestedIds` lacks keep their order at the end.
 */
export function mergeOrder(currentIds: string[], requestedIds: string[]): string[] {
  const existingIds = new Set(currentIds);
  return [...new Set([...requestedIds.filter((id) => existingIds.has(id)), ...currentIds])];
}
