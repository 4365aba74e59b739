import { copyFile, readFile, rename, rm, writeFile } from "node:fs/promises";
import { existsSync } from "node:fs";
import path from "node:path";
import type { FileStorage } from "@/domain/device/file-storage.interface";

/** `FileStorage` in a real directory. Its URIs are plain paths. */
export function createNodeFileStorage(directory: string): FileStorage {
  const getUri = (name: string): string => path.join(directory, name);
  return {
    readText: async (name) => (existsSync(getUri(name)) ? readFile(getUri(name), "utf8") : null),
    async writeText(name, text) {
      await writeFile(getUri(`${name}.tmp`), text);
      await rename(getUri(`${name}.tmp`), getUri(name));
    },
    copyFile: (sourceUri, name) => copyFile(sourceUri, getUri(name)),
    deleteFile: (name) => rm(getUri(name), { force: true }),
    getUri,
  };
}
