import type { Upload } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { entryQueued } from "@/application/outbox/outbox.slice";
import { createEntry } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import type { QueueWorker } from "@/application/sync/queue.worker";
import { transferProgressed } from "@/application/sync/sync.slice";
import type { QueuedUpload } from "./upload.types";
import { selectUploads } from "./uploads.selectors";
import { uploadDeferred, uploadFailed } from "./uploads.slice";
import { discardUpload, uploadStoredPhoto } from "./uploads.thunks";

function createAttachment({ id, target }: QueuedUpload, { url, thumbUrl }: Upload): Mutation {
  switch (target.type) {
    case "product":
      return { type: "attachPhoto", params: { id }, body: { productId: target.id, url }, thumbUrl };
    case "campaign":
      return { type: "putCampaign", params: { id: target.id }, body: { imageUrl: url } };
    case "design":
      return { type: "updateDesign", params: { id: target.id }, body: { [target.field]: url } };
  }
}

function sendUpload(upload: QueuedUpload): AppThunk<Promise<void>> {
  return async (dispatch, getState, { photos, crashReporter }) => {
    const { id, userId, venueId } = upload;
    const result = await dispatch(
      uploadStoredPhoto(upload, venueId, (progress) =>
        dispatch(transferProgressed({ id, progress })),
      ),
    );
    const isDiscarded = !getState().uploads.some((candidate) => candidate.id === id);
    if (isDiscarded) return;

    const item = { id, userId, venueId, serverErrorCount: 0 };
    dispatch(entryQueued(dispatch(createEntry(item, createAttachment(upload, result)))));
    photos.prefetchImages([result.thumbUrl]).catch((error: unknown) => {
      crashReporter.reportError(error);
    });
    await dispatch(discardUpload(id));
  };
}

export const uploadSender: QueueWorker<QueuedUpload> = {
  selectNext: (state) => selectUploads(state).find(({ failure }) => !failure),
  send: sendUpload,
  itemDeferred: uploadDeferred,
  itemFailed: uploadFailed,
};
