import { selectUnsentCount } from "@/application/outbox/outbox.selectors";
import { selectSessionStatus } from "@/application/session/session.selectors";
import type { RootState } from "@/application/store/store.types";
import { createNetworkError, type RequestFailure } from "@/domain/api/request.error";

export type SyncStatus = "offline" | "syncing" | "synced";
export type SnapshotStatus = "loading" | "ready" | "error";

const DISCONNECTED_FAILURE = createNetworkError("The device has no network").toFailure();

export function selectIsRestored(state: RootState): boolean {
  return state.sync.isRestored;
}

/** False without a network, and on a network that does not reach the server. */
export function selectIsOnline(state: RootState): boolean {
  const { isNetworkConnected, isServerReachable } = state.sync;
  // No poll runs while signed out, so an earlier failure says nothing about the present.
  return isNetworkConnected && (isServerReachable || selectSessionStatus(state) === "signedOut");
}

/** Ignores reachability, which only a further request can restore. */
export function selectCanSend(state: RootState): boolean {
  return state.sync.isNetworkConnected && selectSessionStatus(state) === "signedIn";
}

export function selectCanPoll(state: RootState): boolean {
  return selectCanSend(state) && state.sync.isForeground;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectIsOnline(state)) return "offline";
  return selectUnsentCount(state) > 0 ? "syncing" : "synced";
}

/** Why the current venue has no snapshot, or `null` if it has one or is loading it. */
export function selectSnapshotError({ snapshot, sync }: RootState): RequestFailure | null {
  if (snapshot.version) return null;
  return sync.isNetworkConnected ? sync.refreshFailure : DISCONNECTED_FAILURE;
}

/** `ready` whenever a snapshot is cached, however old. */
export function selectSnapshotStatus(state: RootState): SnapshotStatus {
  if (state.snapshot.version) return "ready";
  return selectSnapshotError(state) ? "error" : "loading";
}

/** The fraction sent of the upload or capture `id`, from 0 to 1. */
export function selectTransferProgress(state: RootState, id: string): number {
  return state.sync.progressById[id] ?? 0;
}
