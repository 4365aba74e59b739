import type { MenuSnapshot, Role } from "@cloche/domain";
import { createAction } from "@reduxjs/toolkit";
import type { StoredQueues } from "@/application/outbox/outbox.file";
import type { LocalTable } from "@/application/snapshot/collection.types";

export interface SnapshotVersion {
  venueId: string;
  /** The role that the snapshot was read with, which decides whether it has tables. */
  role: Role;
  /** The snapshot contains at least every write up to this revision of the venue. */
  revision: number;
  etagsByMenuId: Partial<Record<string, string>>;
  /** Outbox entries that the snapshot contains, and that the overlay therefore skips. */
  includedEntryIds: string[];
}

export interface VenueSnapshot {
  version: SnapshotVersion;
  menus: MenuSnapshot[];
  tables: LocalTable[];
}

/** Replaces every collection with the server's records. */
export const snapshotLoaded = createAction<VenueSnapshot>("snapshot/loaded");

/** Empties every collection, when the user leaves or loses a venue. */
export const snapshotDropped = createAction("snapshot/dropped");

/** Forgets the user and their cache on sign-out. Preferences and the outbox stay. */
export const stateReset = createAction("store/reset");

/** Fills the outbox, upload and capture queues from their file at launch. */
export const queuesRestored = createAction<StoredQueues>("store/queuesRestored");
