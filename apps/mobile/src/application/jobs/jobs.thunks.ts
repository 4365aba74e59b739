import { jobApi, type ModelJob } from "@cloche/domain";
import { callApi } from "@/application/api/api.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { jobReceived } from "./jobs.slice";

/**
 * Reads a job from the server into the store.
 * @throws RequestError
 */
export function loadJob(id: string): AppThunk<Promise<ModelJob>> {
  return async (dispatch) => {
    const job = await dispatch(callApi(jobApi.getJob, { params: { id } }));
    dispatch(jobReceived(job));
    return job;
  };
}
