import { hasPermission, jobApi, type JobStatus, type ModelJob } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectServerVenue, selectUserId } from "@/application/session/session.selectors";
import type { RootState } from "@/application/store/store.types";
import type { CaptureSubmission } from "./capture.types";

export function isJobRunning({ status }: { status: JobStatus }): boolean {
  return status === "pending" || status === "processing";
}

/** The user's queued and refused captures, in sending order. */
export const selectCaptures = createSelector(
  [(state: RootState) => state.captures, selectUserId],
  (captures, userId) => captures.filter((capture) => capture.userId === userId),
);

export function selectCaptureById(state: RootState, id: string): CaptureSubmission | undefined {
  return state.captures.find((capture) => capture.id === id);
}

export function selectJobById(state: RootState, jobId: string): ModelJob | undefined {
  return state.jobs[jobId];
}

/** Read from the stored snapshot, so that polling resumes after a restart and on other devices. */
export const selectRunningJobIds = createSelector(
  [
    (state: RootState) => state.snapshot.media.byId,
    (state: RootState) => selectServerVenue(state)?.role,
  ],
  (mediaById, role) => {
    if (!role || !hasPermission(role, jobApi.getJob.access)) return [];
    return Object.values(mediaById)
      .filter(isJobRunning)
      .flatMap(({ jobId }) => jobId ?? []);
  },
);
