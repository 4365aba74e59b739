export interface SyncTiming {
  /** The interval of the request that detects other people's edits. */
  snapshotPollMs: number;
  jobPollMs: number;
  /** The delay after a first failure. It doubles with each further one, up to `maxBackoffMs`. */
  initialBackoffMs: number;
  maxBackoffMs: number;
}

export const DEFAULT_SYNC_TIMING: SyncTiming = {
  snapshotPollMs: 10_000,
  jobPollMs: 3000,
  initialBackoffMs: 1000,
  maxBackoffMs: 30_000,
};

/** Jitter keeps all devices from retrying at once after an outage. `failureCount` starts at 1. */
export function getBackoffMs(timing: SyncTiming, failureCount: number): number {
  const delayMs = Math.min(timing.maxBackoffMs, timing.initialBackoffMs * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}
