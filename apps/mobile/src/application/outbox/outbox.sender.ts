import type { Endpoint } from "@cloche/domain";
import { sendRequest } from "@/application/api/api.thunks";
import type { AppThunk, RootState } from "@/application/store/store.types";
import type { QueueWorker } from "@/application/sync/queue.worker";
import { refreshRequested } from "@/application/sync/sync.slice";
import { MUTATION_ENDPOINTS, type MutationType, type OutboxEntry } from "./mutation.types";
import { selectPendingEntries } from "./outbox.selectors";
import { entryAcknowledged, entryDeferred, entryFailed } from "./outbox.slice";

/**
 * The overlay cannot predict the codes of new tables. The other types can put a whole menu into the
 * overlay, which would slow every later edit.
 */
const TYPES_REQUIRING_REFRESH: MutationType[] = [
  "putTable",
  "createTables",
  "applyBulkAction",
  "duplicateMenu",
  "deleteMenu",
  "updateVenue",
];

function sendEntry({ id, venueId, mutation }: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const endpoint: Endpoint = MUTATION_ENDPOINTS[mutation.type];
    const input = { params: undefined, query: undefined, body: undefined, ...mutation };
    const { venueRevision } = await dispatch(
      sendRequest(endpoint, input, { venueId, idempotencyKey: id }),
    );
    dispatch(entryAcknowledged({ id, venueRevision }));
    if (TYPES_REQUIRING_REFRESH.includes(mutation.type)) dispatch(refreshRequested());
  };
}

function selectNextEntry(state: RootState): OutboxEntry | undefined {
  const [entry] = selectPendingEntries(state);
  return entry && state.sync.unstoredEntryIds.includes(entry.id) ? undefined : entry;
}

export const outboxSender: QueueWorker<OutboxEntry> = {
  selectNext: selectNextEntry,
  sendItem: sendEntry,
  itemDeferred: entryDeferred,
  itemFailed: entryFailed,
};
