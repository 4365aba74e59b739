import type { Reducer } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, type MigrationManifest, type Storage } from "redux-persist";
import type { AppServices } from "@/domain/services.interface";
import { sliceReducers } from "./root.reducer";

/**
 * A release that changes the shape of a slice raises its `version` and adds a function under that
 * number to `migrations`.
 */
const STORED_SLICES = {
  preferences: { version: 1, migrations: {} },
  session: { version: 1, migrations: {} },
  snapshot: { version: 1, migrations: {} },
} satisfies Record<string, { version: number; migrations: MigrationManifest }>;

interface StorageOptions {
  storage: Storage;
  serialize?: boolean;
  deserialize?: boolean;
}

/** Returns `sliceReducers` with redux-persist around the stored slices. */
export function createPersistedReducers(
  services: AppServices,
  cacheStorage: Storage,
): typeof sliceReducers {
  function persistSlice<State>(
    key: keyof typeof STORED_SLICES,
    reducer: Reducer<State>,
    options: StorageOptions,
  ): Reducer<State> {
    const { version, migrations } = STORED_SLICES[key];
    const config = {
      ...options,
      key,
      keyPrefix: "",
      version,
      migrate: createMigrate(migrations),
      // After a read timeout, redux-persist would overwrite the stored state with the initial one.
      timeout: 0,
      writeFailHandler(error: Error): void {
        services.crashReporter.reportError(error);
      },
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  // The cache storage encodes JSON itself; redux-persist would encode every value twice.
  const fileOptions = { storage: cacheStorage, serialize: false, deserialize: false };
  return {
    ...sliceReducers,
    preferences: persistSlice("preferences", sliceReducers.preferences, {
      storage: services.preferenceStorage,
    }),
    session: persistSlice("session", sliceReducers.session, fileOptions),
    snapshot: persistSlice("snapshot", sliceReducers.snapshot, fileOptions),
  };
}
