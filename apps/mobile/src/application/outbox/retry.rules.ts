import type { RequestFailure } from "@/domain/api/request.error";
import type { QueueItem } from "./mutation.types";

/** 0 is no response and 408 a timeout. After a 401, the queue also waits for a sign-in. */
const TRANSIENT_STATUSES = new Set([0, 401, 408, 429, 502, 503, 504]);

const MAX_SERVER_ERROR_COUNT = 5;

export interface RetryDecision {
  shouldRetry: boolean;
  serverErrorCount: number;
}

/** Decides whether a queue keeps `item` after `failure`, or hands it to the user. */
export function decideRetry(
  item: Pick<QueueItem, "serverErrorCount">,
  { status }: Pick<RequestFailure, "status">,
): RetryDecision {
  const isTransient = TRANSIENT_STATUSES.has(status);
  if (isTransient || status < 500) {
    return { shouldRetry: isTransient, serverErrorCount: item.serverErrorCount };
  }
  const serverErrorCount = item.serverErrorCount + 1;
  return { shouldRetry: serverErrorCount < MAX_SERVER_ERROR_COUNT, serverErrorCount };
}
