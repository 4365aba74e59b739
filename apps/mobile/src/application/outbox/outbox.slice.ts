import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { queuesRestored } from "@/application/store/actions";
import { rebaseFailedMutation } from "./failed-mutation.rules";
import type { ItemDeferral, ItemFailure, OutboxEntry } from "./mutation.types";
import { updateItem } from "./queue-item.reducers";

/** The entries of every user and venue on this device, in sending order. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: [] as OutboxEntry[],
  reducers: {
    entryQueued(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
      entries.push(entry);
    },
    entryAcknowledged(entries, { payload }: PayloadAction<{ id: string; venueRevision?: number }>) {
      const currentEntries = original(entries);
      const acknowledgedIndex = currentEntries.findIndex(({ id }) => id === payload.id);
      const acknowledged = currentEntries[acknowledgedIndex];
      if (!acknowledged) return currentEntries;
      return currentEntries.flatMap((entry, index): OutboxEntry[] => {
        if (entry === acknowledged) return [{ ...entry, ...payload, status: "acknowledged" }];
        if (entry.status !== "failed" || index > acknowledgedIndex) return [entry];
        const mutation = rebaseFailedMutation(entry.mutation, acknowledged.mutation);
        return mutation ? [{ ...entry, mutation }] : [];
      });
    },
    entryDeferred(entries, { payload }: PayloadAction<ItemDeferral>) {
      updateItem(entries, { id: payload.id, serverErrorCount: payload.serverErrorCount });
    },
    entryFailed(entries, { payload }: PayloadAction<ItemFailure>) {
      updateItem(entries, { ...payload, status: "failed" });
    },
    /** Moves failed entries to the end, which is where the server will apply them. */
    entriesRetried(entries, { payload: ids }: PayloadAction<string[]>) {
      const isRetried = ({ id, status }: OutboxEntry): boolean =>
        status === "failed" && ids.includes(id);
      const retriedEntries = entries.filter(isRetried).map((entry): OutboxEntry => ({
        ...entry,
        status: "pending",
        serverErrorCount: 0,
        failure: undefined,
      }));
      return [...entries.filter((entry) => !isRetried(entry)), ...retriedEntries];
    },
    entriesRemoved(entries, { payload: ids }: PayloadAction<string[]>) {
      const removedIds = new Set(ids);
      return entries.filter(({ id }) => !removedIds.has(id));
    },
  },
  extraReducers(builder) {
    builder.addCase(queuesRestored, (_entries, { payload }) => payload.outbox);
  },
});

export const {
  entryQueued,
  entryAcknowledged,
  entryDeferred,
  entryFailed,
  entriesRetried,
  entriesRemoved,
} = outboxSlice.actions;
