import type { Storage } from "redux-persist";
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

/** A redux-persist storage with one JSON file per key. AsyncStorage is too small for a snapshot. */
export function createCacheStorage(fileStorage: FileStorage): CacheStorage {
  const runInOrder = createTaskQueue();
  const unwrittenValues = new Map<string, unknown>();
  const getFileName = (key: string): string => `${key}.json`;

  async function writeValue(key: string, value: unknown): Promise<void> {
    try {
      await fileStorage.writeText(getFileName(key), JSON.stringify(value));
      unwrittenValues.delete(key);
    } catch (error) {
      unwrittenValues.set(key, value);
      throw new StorageError(getFileName(key), error);
    }
  }

  return {
    async getItem(key: string): Promise<unknown> {
      const text = await fileStorage.readText(getFileName(key));
      return text === null ? undefined : JSON.parse(text);
    },
    setItem: (key: string, value: unknown) => runInOrder(() => writeValue(key, value)),
    removeItem: (key: string) => runInOrder(() => fileStorage.deleteFile(getFileName(key))),
    waitForWrites: () =>
      runInOrder(async () => {
        for (const [key, value] of unwrittenValues) await writeValue(key, value);
      }),
  };
}
