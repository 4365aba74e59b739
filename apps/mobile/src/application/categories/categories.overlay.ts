import { applyCategoryPatch, createEmptyCategory, type Category } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord, listChildIds, listChildren } from "@/application/snapshot/collection.queries";
import {
  deleteRecord,
  putRecord,
  reorderRecords,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

function createCategory(draft: VenueDraft, id: string, menuId?: string): Category | undefined {
  if (!menuId || !findRecord(draft, "menus", menuId)) return undefined;
  const position = listChildIds(draft, "categories", menuId).length;
  return createEmptyCategory({ id, menuId, position });
}

function putCategory(draft: VenueDraft, { params: { id }, body }: Mutation<"putCategory">): void {
  const category = findRecord(draft, "categories", id) ?? createCategory(draft, id, body.menuId);
  if (category) putRecord(draft, "categories", applyCategoryPatch(category, body, draft.venue));
}

function deleteCategory(draft: VenueDraft, { params: { id } }: Mutation<"deleteCategory">): void {
  const category = findRecord(draft, "categories", id);
  if (!category) return;
  for (const campaign of listChildren(draft, "campaigns", category.menuId)) {
    if (campaign.categoryId === id)
      putRecord(draft, "campaigns", { ...campaign, categoryId: null });
  }
  deleteRecord(draft, "categories", id);
}

function reorderCategories(
  draft: VenueDraft,
  { params, body }: Mutation<"reorderCategories">,
): void {
  reorderRecords(draft, "categories", params.id, body.ids);
}

export const categoryHandlers = { putCategory, deleteCategory, reorderCategories };
