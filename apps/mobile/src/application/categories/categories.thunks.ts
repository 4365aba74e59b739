import type { CategoryPatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { enqueueDeletion } from "@/application/uploads/deletion.thunks";

/** Creates the category `id` from `{ menuId, names }`, or changes the fields of `patch`. */
export function saveCategory(id: string, patch: CategoryPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "putCategory", params: { id }, body: patch });
}

export function deleteCategory(id: string): AppThunk<Promise<void>> {
  return enqueueDeletion({ type: "deleteCategory", params: { id } });
}

export function reorderCategories(menuId: string, ids: string[]): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "reorderCategories", params: { id: menuId }, body: { ids } });
}
