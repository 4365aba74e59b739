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
  return async (dispatch, getState, { photos, crashReporter, createId }) => {
    const { id, userId, venueId } = upload;
    const result = await dispatch(
      uploadStoredPhoto(upload, venueId, (progress) =>
        dispatch(transferProgressed({ id, progress })),
      ),
    );
    const queuedUpload = getState().uploads.find((candidate) => candidate.id === id);
    if (!queuedUpload) return;

    const { target, copyTargetIds = [] } = queuedUpload;
    const item = { id, userId, venueId, serverErrorCount: 0 };
    dispatch(entryQueued(dispatch(createEntry(item, createAttachment(upload, result)))));
    for (const targetId of copyTargetIds) {
      const mutation = createAttachment({ ...upload, target: { ...target, id: targetId } }, result);
      dispatch(entryQueued(dispatch(createEntry({ ...item, id: createId() }, mutation))));
    }
    const displayedUrl = target.type === "product" ? result.thumbUrl : result.url;
    photos.prefetchImages([displayedUrl]).catch((error: unknown) => {
      crashReporter.reportError(error);
    });
    await dispatch(discardUpload(id));
  };
}

export const uploadSender: QueueWorker<QueuedUpload> = {
  selectNext: (state) => selectUploads(state).find(({ failure }) => !failure),
  sendItem: sendUpload,
  itemDeferred: uploadDeferred,
  itemFailed: uploadFailed,
};
