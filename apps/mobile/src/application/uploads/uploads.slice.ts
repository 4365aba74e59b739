import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ItemDeferral, ItemFailure } from "@/application/outbox/mutation.types";
import { updateItem } from "@/application/outbox/queue-item.reducers";
import { queuesRestored } from "@/application/store/actions";
import type { QueuedUpload } from "./upload.types";

/** Photos have their own queue, so that no mutation waits behind an upload. */
export const uploadsSlice = createSlice({
  name: "uploads",
  initialState: [] as QueuedUpload[],
  reducers: {
    uploadQueued(uploads, { payload: upload }: PayloadAction<QueuedUpload>) {
      uploads.push(upload);
    },
    uploadDeferred(uploads, { payload: { id, serverErrorCount } }: PayloadAction<ItemDeferral>) {
      updateItem(uploads, { id, serverErrorCount });
    },
    uploadFailed(uploads, { payload }: PayloadAction<ItemFailure>) {
      updateItem(uploads, payload);
    },
    uploadRetried(uploads, { payload: id }: PayloadAction<string>) {
      updateItem(uploads, { id, serverErrorCount: 0, failure: undefined });
    },
    uploadTargetCopied(
      uploads,
      { payload }: PayloadAction<{ id: string; copyTargetIds: string[] }>,
    ) {
      updateItem(uploads, payload);
    },
    uploadRemoved(uploads, { payload: id }: PayloadAction<string>) {
      return uploads.filter((upload) => upload.id !== id);
    },
  },
  extraReducers(builder) {
    builder.addCase(queuesRestored, (_uploads, { payload }) => payload.uploads);
  },
});

export const {
  uploadQueued,
  uploadDeferred,
  uploadFailed,
  uploadRetried,
  uploadTargetCopied,
  uploadRemoved,
} = uploadsSlice.actions;
