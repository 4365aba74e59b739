import type { QueueItem } from "./mutation.types";

/** Merges `changes` into the draft of the item that has `changes.id`, if it is still queued. */
export function updateItem<Item extends QueueItem>(
  items: Item[],
  changes: Partial<NoInfer<Item>> & { id: string },
): void {
  const item = items.find(({ id }) => id === changes.id);
  if (item) Object.assign(item, changes);
}
