import type { FileStorage } from "@/domain/device/file-storage.interface";

/** Keeps text in memory. A copied file is a reference to its source URI. */
export class FakeFileStorage implements FileStorage {
  private readonly texts = new Map<string, string>();
  private readonly sourceUris = new Map<string, string>();

  readText(name: string): Promise<string | null> {
    return Promise.resolve(this.texts.get(name) ?? null);
  }

  writeText(name: string, text: string): Promise<void> {
    this.texts.set(name, text);
    return Promise.resolve();
  }

  copyFile(sourceUri: string, name: string): Promise<void> {
    this.sourceUris.set(name, sourceUri);
    return Promise.resolve();
  }

  deleteFile(name: string): Promise<void> {
    this.texts.delete(name);
    this.sourceUris.delete(name);
    return Promise.resolve();
  }

  getUri(name: string): string {
    return this.sourceUris.get(name) ?? `memory:///${name}`;
  }
}
