import type { Table, TablePatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";

/** Creates the table `id` from `{ label }`, or changes the fields of `patch`. */
export function saveTable(id: string, patch: TablePatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "putTable", params: { id }, body: patch });
}

export function createTables(
  menuId: string | null,
  tables: Pick<Table, "id" | "label">[],
): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "createTables", body: { menuId, tables } });
}

export function deleteTable(id: string): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "deleteTable", params: { id } });
}
