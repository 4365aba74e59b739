/**
 * Files that survive a restart. Callers store a `name` and never a URI, because iOS moves the
 * app's directory on each update.
 */
export interface FileStorage {
  /** Resolves with `null` when no file has that `name`. */
  readText(name: string): Promise<string | null>;
  /**
   * Atomic: after a crash, `readText` returns the whole previous or the whole new `text`. A power
   * loss soon after the write can leave the file empty or truncated.
   */
  writeText(name: string, text: string): Promise<void>;
  copyFile(sourceUri: string, name: string): Promise<void>;
  /** Does nothing when no file has that `name`. */
  deleteFile(name: string): Promise<void>;
  getUri(name: string): string;
}
