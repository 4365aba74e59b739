import { createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
import type { AppServices } from "@/domain/services.interface";
import { serverApi } from "./api/server.api";
import { watchPurchases } from "./billing/receipts.watcher";
import { captureSender } from "./jobs/captures.sender";
import { pollJobs } from "./jobs/jobs.poller";
import { createOutboxFile } from "./outbox/outbox.file";
import { outboxSender } from "./outbox/outbox.sender";
import { restoreSession } from "./session/session.thunks";
import { queuesRestored } from "./store/actions";
import { createCacheStorage } from "./store/cache.storage";
import { createPersistedReducers } from "./store/persistence";
import { createRootReducer } from "./store/root.reducer";
import { createStore, type AppStore } from "./store/store";
import type { AppDispatch, AppListener, RootState, ThunkContext } from "./store/store.types";
import { createTaskQueue } from "./store/task-queue";
import { watchDevice } from "./sync/device.watcher";
import { runQueue } from "./sync/queue.worker";
import { pollSnapshot } from "./sync/snapshot.poller";
import { DEFAULT_SYNC_TIMING, type SyncTiming } from "./sync/sync.timing";
import { uploadSender } from "./uploads/uploads.sender";

export interface Application {
  store: AppStore;
  /** Resolves when the cache and the queues have been read from storage. */
  restored: Promise<void>;
  /** Reads them again, after `restored` has rejected. */
  retryRestore: () => Promise<void>;
  /** Ends the background tasks, and resolves when the cache has been written. */
  stopTasks: () => Promise<void>;
}

/** Each task runs from the end of restoration until `stopTasks`. */
const BACKGROUND_TASKS: ((listener: AppListener) => Promise<void>)[] = [
  watchDevice,
  (listener) => runQueue(listener, outboxSender),
  (listener) => runQueue(listener, uploadSender),
  (listener) => runQueue(listener, captureSender),
  pollSnapshot,
  pollJobs,
  watchPurchases,
];

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
}

/** Starts everything but the screens. It imports nothing from React Native. */
export function startApplication(services: AppServices, timing?: Partial<SyncTiming>): Application {
  const cacheStorage = createCacheStorage(services.fileStorage);
  const context: ThunkContext = {
    ...services,
    timing: { ...DEFAULT_SYNC_TIMING, ...timing },
    outboxFile: createOutboxFile(services),
    refreshQueue: createTaskQueue(),
    async flushCache() {
      await persistor.flush();
      await cacheStorage.waitForWrites();
    },
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
    onError(error) {
      services.crashReporter.reportError(error);
    },
  });
  for (const task of BACKGROUND_TASKS) {
    listeners.startListening({
      actionCreator: queuesRestored,
      effect: (_action, listener) => task(listener),
    });
  }
  const reducer = createRootReducer(createPersistedReducers(services, cacheStorage));
  const store = createStore(reducer, context, listeners.middleware);
  const persistor = persistStore(store);
  const rehydrated = waitForRehydration(persistor);

  async function restoreState(): Promise<void> {
    const [queues] = await Promise.all([context.outboxFile.readQueues(), rehydrated]);
    await store.dispatch(restoreSession());
    store.dispatch(queuesRestored(queues));
  }

  async function stopTasks(): Promise<void> {
    listeners.clearListeners();
    store.dispatch(serverApi.util.resetApiState());
    persistor.pause();
    await persistor.flush();
  }

  return { store, restored: restoreState(), retryRestore: restoreState, stopTasks };
}
