import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ItemDeferral, ItemFailure } from "@/application/outbox/mutation.types";
import { updateItem } from "@/application/outbox/queue-item.reducers";
import { queuesRestored } from "@/application/store/actions";
import type { CaptureSubmission } from "./capture.types";

export const capturesSlice = createSlice({
  name: "captures",
  initialState: [] as CaptureSubmission[],
  reducers: {
    captureQueued(captures, { payload: capture }: PayloadAction<CaptureSubmission>) {
      captures.push(capture);
    },
    capturePhotoUploaded(
      captures,
      { payload }: PayloadAction<{ id: string; photoUrls: string[] }>,
    ) {
      updateItem(captures, payload);
    },
    captureDeferred(captures, { payload: { id, serverErrorCount } }: PayloadAction<ItemDeferral>) {
      updateItem(captures, { id, serverErrorCount });
    },
    captureFailed(captures, { payload }: PayloadAction<ItemFailure>) {
      updateItem(captures, payload);
    },
    captureRetried(captures, { payload: id }: PayloadAction<string>) {
      updateItem(captures, { id, serverErrorCount: 0, failure: undefined });
    },
    captureRemoved(captures, { payload: id }: PayloadAction<string>) {
      return captures.filter((capture) => capture.id !== id);
    },
  },
  extraReducers(builder) {
    builder.addCase(queuesRestored, (_captures, { payload }) => payload.captures);
  },
});

export const {
  captureQueued,
  capturePhotoUploaded,
  captureDeferred,
  captureFailed,
  captureRetried,
  captureRemoved,
} = capturesSlice.actions;
