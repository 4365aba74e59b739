import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectUserId } from "@/application/session/session.selectors";
import type { RootState } from "@/application/store/store.types";
import type { QueuedUpload, UploadTarget } from "./upload.types";

/** The user's queued and refused uploads, in sending order. */
export const selectUploads = createSelector(
  [(state: RootState) => state.uploads, selectUserId],
  (uploads, userId) => uploads.filter((upload) => upload.userId === userId),
);

export const selectFailedUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter(({ failure }) => failure),
);

export function selectUploadByTarget(
  state: RootState,
  target: UploadTarget,
): QueuedUpload | undefined {
  return selectUploads(state).find((upload) => shallowEqual(upload.target, target));
}
