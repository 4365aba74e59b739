/** A file could not be written, usually because the device's storage is full. */
export class StorageError extends Error {
  override readonly name = "StorageError";

  constructor(fileName: string, cause: unknown) {
    super(`Writing ${fileName} failed: ${String(cause)}`, { cause });
  }
}
