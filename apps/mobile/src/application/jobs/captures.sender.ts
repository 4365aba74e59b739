import { jobApi } from "@cloche/domain";
import { callApi } from "@/application/api/api.thunks";
import { flushOutbox, saveQueues } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import type { QueueWorker } from "@/application/sync/queue.worker";
import { refreshSnapshot } from "@/application/sync/snapshot.thunks";
import { transferProgressed } from "@/application/sync/sync.slice";
import type { StoredPhoto } from "@/application/uploads/upload.types";
import { uploadStoredPhoto } from "@/application/uploads/uploads.thunks";
import { isRequestFailure } from "@/domain/api/request.error";
import type { CaptureSubmission } from "./capture.types";
import { captureDeferred, captureFailed, capturePhotoUploaded } from "./captures.slice";
import { discardCapture } from "./captures.thunks";
import { selectCaptures } from "./jobs.selectors";
import { jobReceived } from "./jobs.slice";

function uploadPhoto(
  { id, venueId, photos, photoUrls }: CaptureSubmission,
  photo: StoredPhoto,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    function reportProgress(photoProgress: number): void {
      const progress = (photoUrls.length + photoProgress) / photos.length;
      dispatch(transferProgressed({ id, progress }));
    }
    const { url } = await dispatch(uploadStoredPhoto(photo, venueId, reportProgress));
    dispatch(capturePhotoUploaded({ id, photoUrls: [...photoUrls, url] }));
  };
}

function createJob(submission: CaptureSubmission): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, venueId, productId, replacesMediaId, photoUrls, capture } = submission;
    // The ID is on disk before the charge, and the product may still be in the outbox.
    await dispatch(saveQueues());
    await dispatch(flushOutbox());
    if (!selectCaptures(getState()).some((queued) => queued.id === id)) return;

    const body = { id, productId, replacesMediaId, photoUrls, capture };
    try {
      dispatch(jobReceived(await dispatch(callApi(jobApi.createJob, { body }, { venueId }))));
    } catch (error) {
      // Once another phone has deleted the product or the job, no slot could display the failure.
      if (!isRequestFailure(error) || error.code !== "deleted") throw error;
    }
    // The submission holds the media slot until the snapshot has the pending model.
    await dispatch(refreshSnapshot());
    await dispatch(discardCapture(id));
  };
}

/** Each attempt makes one step, so an interruption repeats at most one upload. */
function advanceCapture(submission: CaptureSubmission): AppThunk<Promise<void>> {
  const nextPhoto = submission.photos[submission.photoUrls.length];
  return nextPhoto ? uploadPhoto(submission, nextPhoto) : createJob(submission);
}

export const captureSender: QueueWorker<CaptureSubmission> = {
  selectNext: (state) => selectCaptures(state).find(({ failure }) => !failure),
  sendItem: advanceCapture,
  itemDeferred: captureDeferred,
  itemFailed: captureFailed,
};
