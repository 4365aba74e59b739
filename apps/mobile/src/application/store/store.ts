import { configureStore, type Middleware, type Reducer, type Store } from "@reduxjs/toolkit";
import { serverApi } from "@/application/api/server.api";
import type { AppDispatch, RootState, ThunkContext } from "./store.types";

export type { AppDispatch, AppThunk, RootState } from "./store.types";

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export function createStore(
  reducer: Reducer<RootState>,
  context: ThunkContext,
  listenerMiddleware: Middleware<object, RootState, AppDispatch>,
): AppStore {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole snapshot on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(serverApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
}
