export { refreshSnapshot } from "./snapshot.thunks";
export {
  selectIsOnline,
  selectIsRestored,
  selectSnapshotError,
  selectSnapshotStatus,
  selectSyncStatus,
  selectTransferProgress,
} from "./sync.selectors";
export type { SyncTiming } from "./sync.timing";
