import type {
  ListenerEffectAPI,
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { OutboxFile } from "@/application/outbox/outbox.file";
import type { SyncTiming } from "@/application/sync/sync.timing";
import type { AppServices } from "@/domain/services.interface";
import type { sliceReducers } from "./root.reducer";
import type { TaskQueue } from "./task-queue";

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

/** The third argument of every thunk. */
export interface ThunkContext extends AppServices {
  timing: SyncTiming;
  outboxFile: OutboxFile;
  /** Keeps an older snapshot from replacing a newer one. */
  refreshQueue: TaskQueue;
  /** Resolves when redux-persist has written the current state, and rejects if it could not. */
  flushCache: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppListener = ListenerEffectAPI<RootState, AppDispatch, ThunkContext>;
