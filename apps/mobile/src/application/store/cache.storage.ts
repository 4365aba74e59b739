import { shallowEqual } from "react-redux";
import type { PersistedState, Storage } from "redux-persist";
import type { FileStorage } from "@/domain/device/file-storage.interface";
import { StorageError } from "@/domain/device/storage.error";
import { createTaskQueue } from "./task-queue";

export interface CacheStorage extends Storage {
  /**
   * Waits for the latest write of each key, and repeats one that failed. redux-persist's `flush`
   * hides write errors, and writes a key again only when its state changes.
   */
  waitForWrites(): Promise<void>;
}

function isSameState(first: PersistedState, second: PersistedState): boolean {
  return shallowEqual(
    { ...first, _persist: first?._persist.version },
    { ...second, _persist: second?._persist.version },
  );
}

/** A redux-persist storage with one JSON file per key. AsyncStorage is too small for a snapshot. */
export function createCacheStorage(fileStorage: FileStorage): CacheStorage {
  const runInOrder = createTaskQueue();
  const unwrittenValues = new Map<string, PersistedState>();
  /** The value that was read for each key, until its file is first replaced. */
  const restoredValues = new Map<string, PersistedState>();
  const getFileName = (key: string): string => `${key}.json`;

  async function writeValue(key: string, value: PersistedState): Promise<void> {
    // redux-persist writes each restored value back, which would expose its file to a power loss.
    if (isSameState(value, restoredValues.get(key))) return;
    restoredValues.delete(key);
    try {
      await fileStorage.writeText(getFileName(key), JSON.stringify(value));
      unwrittenValues.delete(key);
    } catch (error) {
      unwrittenValues.set(key, value);
      throw new StorageError(getFileName(key), error);
    }
  }

  return {
    async getItem(key: string): Promise<PersistedState> {
      const text = await fileStorage.readText(getFileName(key));
      if (text !== null) restoredValues.set(key, JSON.parse(text) as PersistedState);
      return restoredValues.get(key);
    },
    setItem: (key: string, value: PersistedState) => runInOrder(() => writeValue(key, value)),
    removeItem: (key: string) => runInOrder(() => fileStorage.deleteFile(getFileName(key))),
    waitForWrites: () =>
      runInOrder(async () => {
        for (const [key, value] of unwrittenValues) await writeValue(key, value);
      }),
  };
}
