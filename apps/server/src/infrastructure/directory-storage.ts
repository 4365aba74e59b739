import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStorage } from "./file-storage";
import { ServiceUnavailableError } from "./service-unavailable.error";

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  return {
    async writeFile(path, bytes): Promise<void> {
      const filePath = join(rootDirectory, path);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await mkdir(dirname(filePath), { recursive: true });
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        throw new ServiceUnavailableError("File storage", error);
      }
    },

    async readFile(path): Promise<Buffer | null> {
      try {
        return await readFile(join(rootDirectory, path));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw new ServiceUnavailableError("File storage", error);
      }
    },

    async deleteDirectory(directory): Promise<void> {
      try {
        await rm(join(rootDirectory, directory), { recursive: true, force: true });
      } catch (error) {
        throw new ServiceUnavailableError("File storage", error);
      }
    },
  };
}
