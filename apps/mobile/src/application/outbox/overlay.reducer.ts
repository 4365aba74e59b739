import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { selectServerVenue, selectUserId } from "@/application/session/session.selectors";
import type { Overlay } from "@/application/snapshot/collection.types";
import { EMPTY_OVERLAY } from "@/application/snapshot/overlay.operations";
import {
  queuesRestored,
  snapshotDropped,
  snapshotLoaded,
  stateReset,
} from "@/application/store/actions";
import type { RootState } from "@/application/store/store.types";
import { applyMutations } from "./apply-mutations";
import type { OutboxEntry } from "./mutation.types";
import { entriesRemoved, entriesRetried, entryFailed, entryQueued } from "./outbox.slice";

const requiresReplay = isAnyOf(
  snapshotLoaded,
  snapshotDropped,
  stateReset,
  queuesRestored,
  entryFailed,
  entriesRetried,
  entriesRemoved,
);

function applyEntries(state: RootState, overlay: Overlay, entries: OutboxEntry[]): Overlay {
  const venue = selectServerVenue(state);
  if (!venue) return overlay;
  const includedIds = new Set(state.snapshot.version?.includedEntryIds);
  const mutations = entries
    .filter(({ userId, venueId }) => userId === selectUserId(state) && venueId === venue.id)
    .filter(({ id, status }) => status !== "failed" && !includedIds.has(id))
    .map(({ mutation }) => mutation);
  return applyMutations({ venue, snapshot: state.snapshot, overlay }, mutations);
}

/** Derives the overlay from a `state` whose other slices have already handled `action`. */
export function reduceOverlay(state: RootState, action: UnknownAction): Overlay {
  if (entryQueued.match(action)) return applyEntries(state, state.overlay, [action.payload]);
  if (!requiresReplay(action)) return state.overlay;
  return copyWithStructuralSharing(state.overlay, applyEntries(state, EMPTY_OVERLAY, state.outbox));
}
