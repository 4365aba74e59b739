import { mediaApi, type Upload } from "@cloche/domain";
import { callApi } from "@/application/api/api.thunks";
import { createQueueItem, saveQueues } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { retryRequested } from "@/application/sync/sync.slice";
import type { LocalPhoto } from "@/domain/device/photo-service.interface";
import { StorageError } from "@/domain/device/storage.error";
import type { ImageChange, StoredPhoto, UploadTarget } from "./upload.types";
import { selectUploadByTarget } from "./uploads.selectors";
import { uploadQueued, uploadRemoved, uploadRetried } from "./uploads.slice";

/** Copies `photo` out of the temporary directory, which the system may empty at any time. */
export function storePhoto({ uri, format }: LocalPhoto): AppThunk<Promise<StoredPhoto>> {
  return async (_dispatch, _getState, { fileStorage, createId }) => {
    const fileName = `photo-${createId()}.${format}`;
    await fileStorage.copyFile(uri, fileName).catch((error: unknown) => {
      throw new StorageError(fileName, error);
    });
    return { fileName, format };
  };
}

export function uploadStoredPhoto(
  { fileName, format }: StoredPhoto,
  venueId: string,
  onProgress: (progress: number) => void,
): AppThunk<Promise<Upload>> {
  return (dispatch, _getState, { fileStorage }) => {
    const file = { fileUri: fileStorage.getUri(fileName), mimeType: `image/${format}`, onProgress };
    return dispatch(callApi(mediaApi.uploadImage, {}, { venueId, file }));
  };
}

/**
 * Queues `photo` for `target`, offline too, and resolves when both are on disk. For a design or a
 * campaign, it replaces a photo that is still queued.
 */
export function enqueuePhoto(photo: LocalPhoto, target: UploadTarget): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStorage }) => {
    const upload = {
      ...dispatch(createQueueItem()),
      ...(await dispatch(storePhoto(photo))),
      target,
    };
    const replaced = target.type !== "product" && selectUploadByTarget(getState(), target);
    dispatch(uploadQueued(upload));
    try {
      await dispatch(saveQueues());
    } catch (error) {
      dispatch(uploadRemoved(upload.id));
      await fileStorage.deleteFile(upload.fileName);
      throw error;
    }
    if (replaced) await dispatch(discardUpload(replaced.id));
  };
}

/** Queues the photo of `change`. A removal discards a queued photo; the caller clears the URL. */
export function applyImageChange(
  target: UploadTarget,
  change: ImageChange,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queuedUpload = selectUploadByTarget(getState(), target);
    if (change) await dispatch(enqueuePhoto(change, target));
    else if (change === null && queuedUpload) await dispatch(discardUpload(queuedUpload.id));
  };
}

export function retryUpload(id: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(uploadRetried(id));
    dispatch(retryRequested());
    return dispatch(saveQueues());
  };
}

/** Removes an upload from the queue, then deletes its file. */
export function discardUpload(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStorage }) => {
    const upload = getState().uploads.find((candidate) => candidate.id === id);
    if (!upload) return;
    dispatch(uploadRemoved(id));
    await dispatch(saveQueues());
    await fileStorage.deleteFile(upload.fileName);
  };
}
