import type { ModelJob } from "@cloche/domain";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { snapshotDropped, stateReset } from "@/application/store/actions";

const initialState: Record<string, ModelJob> = {};

/** The latest poll of each job, by ID. The snapshot's media say which jobs are running. */
export const jobsSlice = createSlice({
  name: "jobs",
  initialState,
  reducers: {
    jobReceived(jobs, { payload: job }: PayloadAction<ModelJob>) {
      jobs[job.id] = job;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(snapshotDropped, stateReset), () => initialState);
  },
});

export const { jobReceived } = jobsSlice.actions;
