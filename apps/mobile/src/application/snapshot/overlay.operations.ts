import { mergeOrder, type Venue } from "@cloche/domain";
import { findRecord, getParentId, listChildIds } from "./collection.queries";
import type { CollectionName, Overlay, Records, VenueData } from "./collection.types";

/** `overlay` is an Immer draft; `venue` includes the settings that earlier mutations changed. */
export interface VenueDraft extends VenueData {
  overlay: Overlay;
  venue: Venue;
}

const CHILD_COLLECTIONS: Partial<Record<CollectionName, CollectionName[]>> = {
  menus: ["designs", "categories", "campaigns"],
  categories: ["products"],
  products: ["media"],
};

export const EMPTY_OVERLAY: Overlay = {
  venue: {},
  menus: { byId: {}, idsByParent: {} },
  designs: { byId: {}, idsByParent: {} },
  categories: { byId: {}, idsByParent: {} },
  products: { byId: {}, idsByParent: {} },
  media: { byId: {}, idsByParent: {} },
  campaigns: { byId: {}, idsByParent: {} },
  tables: { byId: {}, idsByParent: {} },
};

function detachRecord<Name extends CollectionName>(
  draft: VenueData,
  name: Name,
  record: Records[Name],
): void {
  const parentId = getParentId(name, record);
  const siblingIds = listChildIds(draft, name, parentId);
  draft.overlay[name].idsByParent[parentId] = siblingIds.filter((id) => id !== record.id);
}

/** Creates or replaces `record`. A new or moved record goes after its siblings. */
export function putRecord<Name extends CollectionName>(
  draft: VenueData,
  name: Name,
  record: Records[Name],
): void {
  const previous = findRecord(draft, name, record.id);
  const parentId = getParentId(name, record);
  const { byId, idsByParent } = draft.overlay[name];
  byId[record.id] = record;
  if (previous && getParentId(name, previous) === parentId) return;
  if (previous) detachRecord(draft, name, previous);
  idsByParent[parentId] = [...listChildIds(draft, name, parentId), record.id];
}

function deleteSubtree(draft: VenueData, name: CollectionName, id: string): void {
  draft.overlay[name].byId[id] = null;
  for (const childName of CHILD_COLLECTIONS[name] ?? []) {
    for (const childId of listChildIds(draft, childName, id))
      deleteSubtree(draft, childName, childId);
    draft.overlay[childName].idsByParent[id] = [];
  }
}

/** Deletes a record with its descendants. */
export function deleteRecord(draft: VenueData, name: CollectionName, id: string): void {
  const record = findRecord(draft, name, id);
  if (!record) return;
  detachRecord(draft, name, record);
  deleteSubtree(draft, name, id);
}

export function reorderRecords(
  draft: VenueData,
  name: CollectionName,
  parentId: string,
  ids: string[],
): void {
  draft.overlay[name].idsByParent[parentId] = mergeOrder(listChildIds(draft, name, parentId), ids);
}
