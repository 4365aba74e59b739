import type { Endpoint } from "@cloche/domain";
import { selectCurrentVenue, selectSessionStatus } from "@/application/session/session.selectors";
import type { AppThunk } from "@/application/store/store.types";
import { waitForAction } from "@/application/store/wait-for-action";
import { selectCanSend } from "@/application/sync/sync.selectors";
import {
  entryWriteSettled,
  entryWriteStarted,
  retryRequested,
} from "@/application/sync/sync.slice";
import { createNetworkError, RequestError } from "@/domain/api/request.error";
import { listRetriedEntryIds } from "./failed-mutation.rules";
import {
  MUTATION_ENDPOINTS,
  type Mutation,
  type OutboxEntry,
  type QueueItem,
} from "./mutation.types";
import { selectFailedMutations, selectPendingEntries } from "./outbox.selectors";
import { entriesRemoved, entriesRetried, entryDeferred, entryQueued } from "./outbox.slice";
import { findSubjectName } from "./subject-name";

/** Writes the outbox, upload and capture queues to their file. */
export function saveQueues(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { outboxFile }) => outboxFile.writeQueues(getState());
}

/** Returns the common fields of a new item for the current user and venue. */
export function createQueueItem(): AppThunk<QueueItem> {
  return (_dispatch, getState, { createId }) => {
    const { user, currentVenueId } = getState().session;
    if (!user || !currentVenueId) throw new Error("Queueing requires a user and a current venue");
    return { id: createId(), userId: user.id, venueId: currentVenueId, serverErrorCount: 0 };
  };
}

/** Validates the body as the server will, so that the overlay shows the normalised values. */
function parseMutation(mutation: Mutation): Mutation {
  const endpoint: Endpoint = MUTATION_ENDPOINTS[mutation.type];
  if (!endpoint.body || !("body" in mutation)) return mutation;
  return { ...mutation, body: endpoint.body.parse(mutation.body) } as Mutation;
}

export function createEntry(item: QueueItem, mutation: Mutation): AppThunk<OutboxEntry> {
  return (_dispatch, getState) => {
    const venue = selectCurrentVenue(getState());
    const subjectName = venue && findSubjectName(getState(), mutation, venue.defaultLang);
    return { ...item, mutation: parseMutation(mutation), subjectName, status: "pending" };
  };
}

/**
 * Shows `mutations` at once and resolves when they are on disk. If the write fails, they are
 * withdrawn and the promise rejects, so that the form can stay open. They are not sent before
 * that: the user repeats a withdrawn mutation, and the server would apply both.
 */
export function enqueueMutation(...mutations: Mutation[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const entries = mutations.map((mutation) =>
      dispatch(createEntry(dispatch(createQueueItem()), mutation)),
    );
    const entryIds = entries.map(({ id }) => id);
    dispatch(entryWriteStarted(entryIds));
    try {
      for (const entry of entries) dispatch(entryQueued(entry));
      await dispatch(saveQueues());
    } catch (error) {
      dispatch(entriesRemoved(entryIds));
      // An overlapping write may have stored the entries. The caller reports the first failure.
      await dispatch(saveQueues()).catch(() => undefined);
      throw error;
    } finally {
      dispatch(entryWriteSettled(entryIds));
    }
  };
}

/** Also retries the later failed entries that correct or depend on the same records. */
export function retryMutation(...entryIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(entriesRetried(listRetriedEntryIds(selectFailedMutations(getState()), entryIds)));
    dispatch(retryRequested());
    return dispatch(saveQueues());
  };
}

/** Retries in the original order, so that a category precedes its products. */
export function retryAllMutations(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(retryMutation(...selectFailedMutations(getState()).map(({ id }) => id)));
}

export function discardMutation(entryId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(entriesRemoved([entryId]));
    return dispatch(saveQueues());
  };
}

/**
 * Resolves when no entry is pending, and rejects as soon as one cannot be sent. Online-only
 * requests call it first when they refer to records that may still be in the outbox.
 */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isEmpty = (): boolean => selectPendingEntries(getState()).length === 0;
    const hasStopped = (): boolean => isEmpty() || !selectCanSend(getState());
    if (!hasStopped()) {
      dispatch(retryRequested());
      const lastAction = await dispatch(
        waitForAction((action) => entryDeferred.match(action) || hasStopped()),
      );
      if (entryDeferred.match(lastAction)) throw new RequestError(lastAction.payload.reason);
    }
    if (isEmpty()) return;
    const sessionStatus = selectSessionStatus(getState());
    throw createNetworkError(`The outbox cannot be sent; the session status is ${sessionStatus}`);
  };
}
