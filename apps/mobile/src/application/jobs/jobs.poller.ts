import type { AppListener, AppThunk } from "@/application/store/store.types";
import { selectCanPoll } from "@/application/sync/sync.selectors";
import { refreshRequested } from "@/application/sync/sync.slice";
import { waitUntil } from "@/application/sync/wait-until";
import { RequestError } from "@/domain/api/request.error";
import { isJobRunning, selectRunningJobIds } from "./jobs.selectors";
import { loadJob } from "./jobs.thunks";

/** A job that ended or was deleted has changed its slot and may have changed the balance. */
function pollJob(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const job = await dispatch(loadJob(id));
      if (!isJobRunning(job)) dispatch(refreshRequested());
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (error.status === 404 || error.status === 410) dispatch(refreshRequested());
    }
  };
}

export async function pollJobs(listener: AppListener): Promise<void> {
  for (;;) {
    await waitUntil(
      listener,
      (state) => selectCanPoll(state) && selectRunningJobIds(state).length > 0,
    );
    const jobIds = selectRunningJobIds(listener.getState());
    await Promise.all([
      ...jobIds.map((id) => listener.dispatch(pollJob(id))),
      listener.delay(listener.extra.timing.jobPollMs),
    ]);
  }
}
