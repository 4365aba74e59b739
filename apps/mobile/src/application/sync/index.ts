export { refreshSnapshot } from "./snapshot.thunks";
export {
  selectIsOnline,
  selectIsRestored,
  selectSnapshotError,
  selectSnapshotStatus,
  selectSyncStatus,
  selectTransferProgress,
  type SnapshotStatus,
  type SyncStatus,
} from "./sync.selectors";
export type { SyncTiming } from "./sync.timing";
