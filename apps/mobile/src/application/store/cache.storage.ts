import type { Storage } from "redux-persist";
import type { FileStorage } from "@/domain/device/file-storage.interface";
import { createTaskQueue } from "./task-queue";

export interface CacheStorage extends Storage {
  /** Settles like the latest write of each key. redux-persist's `flush` hides write errors. */
  waitForWrites(): Promise<void>;
}

/** A redux-persist storage with one JSON file per key. AsyncStorage is too small for a snapshot. */
export function createCacheStorage(fileStorage: FileStorage): CacheStorage {
  const runInOrder = createTaskQueue();
  const latestWrites = new Map<string, Promise<void>>();
  const getFileName = (key: string): string => `${key}.json`;

  return {
    async getItem(key: string): Promise<unknown> {
      const text = await fileStorage.readText(getFileName(key));
      return text === null ? undefined : JSON.parse(text);
    },
    setItem(key: string, value: unknown): Promise<void> {
      const write = runInOrder(() =>
        fileStorage.writeText(getFileName(key), JSON.stringify(value)),
      );
      latestWrites.set(key, write);
      return write;
    },
    removeItem: (key: string) => runInOrder(() => fileStorage.deleteFile(getFileName(key))),
    async waitForWrites() {
      await Promise.all(latestWrites.values());
    },
  };
}
