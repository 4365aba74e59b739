import { Directory, File, Paths } from "expo-file-system";
import type { FileStorage } from "@/domain/device/file-storage.interface";

export function createDeviceFileStorage(): FileStorage {
  const directory = new Directory(Paths.document, "cloche");
  directory.create({ idempotent: true });

  const openFile = (name: string): File => new File(directory, name);
  const openBackup = (name: string): File => openFile(`${name}.backup`);

  function deleteIfPresent(file: File): void {
    if (file.exists) file.delete();
  }

  return {
    async readText(name) {
      const file = [openFile(name), openBackup(name)].find(({ exists }) => exists);
      if (!file) return null;
      // iOS rejects invalid UTF-8, as in a file that a power loss truncated inside a character.
      return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
    },
    // `move` with `overwrite` deletes the destination first, so a backup covers that interval.
    async writeText(name, text) {
      const temporaryFile = openFile(`${name}.tmp`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(text);
      if (openFile(name).exists) await openFile(name).move(openBackup(name), { overwrite: true });
      await temporaryFile.move(openFile(name));
      deleteIfPresent(openBackup(name));
    },
    copyFile: (sourceUri, name) => new File(sourceUri).copy(openFile(name), { overwrite: true }),
    deleteFile(name) {
      deleteIfPresent(openBackup(name));
      deleteIfPresent(openFile(name));
      return Promise.resolve();
    },
    getUri: (name) => openFile(name).uri,
  };
}
