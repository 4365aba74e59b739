import { MINUTE_MS } from "@cloche/domain";
import { useMemo, useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, and re-renders the caller when it changes. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
