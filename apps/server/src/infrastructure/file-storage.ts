/**
 * Stores immutable files under slash-separated paths that the server generates.
 * Every method rejects with `ServiceUnavailableError` when the storage fails.
 */
export interface FileStorage {
  /** A reader sees the whole file or none of it. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` when there is no file at `path`. */
  readFile(path: string): Promise<Buffer | null>;
  /** Deletes every file under `directory`; a missing directory is not an error. */
  deleteDirectory(directory: string): Promise<void>;
}
