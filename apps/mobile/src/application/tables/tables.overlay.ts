import { mergeFields, type TablePatch } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { findRecord } from "@/application/snapshot/collection.queries";
import type { LocalTable } from "@/application/snapshot/collection.types";
import {
  deleteRecord,
  putRecord,
  type VenueDraft,
} from "@/application/snapshot/overlay.operations";

function createTable(draft: VenueDraft, id: string, label?: string): LocalTable | undefined {
  if (label === undefined) return undefined;
  return { id, venueId: draft.venue.id, menuId: null, label, code: null, url: null };
}

function patchTable(draft: VenueDraft, id: string, patch: TablePatch): void {
  const table = findRecord(draft, "tables", id) ?? createTable(draft, id, patch.label);
  if (table) putRecord(draft, "tables", mergeFields(table, patch));
}

function putTable(draft: VenueDraft, { params, body }: Mutation<"putTable">): void {
  patchTable(draft, params.id, body);
}

function createTables(draft: VenueDraft, { body }: Mutation<"createTables">): void {
  for (const { id, label } of body.tables) patchTable(draft, id, { label, menuId: body.menuId });
}

function deleteTable(draft: VenueDraft, { params }: Mutation<"deleteTable">): void {
  deleteRecord(draft, "tables", params.id);
}

export const tableHandlers = { putTable, createTables, deleteTable };
