import type { ImportDraft } from "@cloche/domain";

/** Returns one "Category: name price" line for each product. */
export function summarizeDraft({ categories }: ImportDraft) {
  return categories.flatMap((category) =>
    category.items.map(({ name, price }) => `${category.name}: ${name} ${price}`),
  );
}
