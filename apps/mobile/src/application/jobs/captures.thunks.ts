import { captureSchema } from "@cloche/domain";
import type { QueueItem } from "@/application/outbox/mutation.types";
import { createQueueItem, saveQueues } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { retryRequested } from "@/application/sync/sync.slice";
import { storePhoto } from "@/application/uploads/uploads.thunks";
import type { CaptureShot, CaptureSubmission } from "./capture.types";
import { captureQueued, captureRemoved, captureRetried } from "./captures.slice";
import { selectCaptureById } from "./jobs.selectors";
import { loadJob } from "./jobs.thunks";

export interface CaptureRequest {
  productId: string;
  replacesMediaId?: string;
  /** Front, oblique and top. */
  shots: CaptureShot[];
  dishWidthCm: number | null;
}

function enqueueCapture(
  fields: Omit<CaptureSubmission, keyof QueueItem>,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const submission = { ...dispatch(createQueueItem()), ...fields };
    dispatch(captureQueued(submission));
    try {
      await dispatch(saveQueues());
    } catch (error) {
      dispatch(captureRemoved(submission.id));
      throw error;
    }
    return submission.id;
  };
}

/** Stores the photos and the job's ID, and resolves with that ID. Sending follows in the background. */
export function submitCapture({
  shots,
  dishWidthCm,
  ...target
}: CaptureRequest): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const capture = captureSchema.parse({
      dishWidthCm,
      photos: shots.map(({ photo, ...tilt }) => ({
        ...tilt,
        focalLength35mm: photo.focalLength35mm,
      })),
    });
    const photos = await Promise.all(shots.map(({ photo }) => dispatch(storePhoto(photo))));
    return dispatch(enqueueCapture({ ...target, capture, photos, photoUrls: [] }));
  };
}

/**
 * Sends a failed job's photos again under a new ID, in place of the failed slot.
 * @throws RequestError
 */
export function resubmitJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const job = await dispatch(loadJob(jobId));
    const { productId, mediaId: replacesMediaId, capture, photoUrls } = job;
    await dispatch(enqueueCapture({ productId, replacesMediaId, capture, photos: [], photoUrls }));
  };
}

/** Sends a refused or waiting capture again, under the same ID. */
export function retryCapture(id: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(captureRetried(id));
    dispatch(retryRequested());
    return dispatch(saveQueues());
  };
}

/** Removes a capture from the queue, then deletes its files. */
export function discardCapture(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStorage }) => {
    const photos = selectCaptureById(getState(), id)?.photos ?? [];
    dispatch(captureRemoved(id));
    await dispatch(saveQueues());
    await Promise.all(photos.map(({ fileName }) => fileStorage.deleteFile(fileName)));
  };
}
