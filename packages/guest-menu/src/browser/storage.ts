type StorageName = "localStorage" | "sessionStorage";

/** The prefix carries the format version of every stored value. */
const KEY_PREFIX = "cloche.1.";

let isEnabled = true;

/** Makes every page load start as a first visit, as the preview must. */
export function disableStorage(): void {
  isEnabled = false;
}

/** Returns the value under `key`, or null if there is none or the browser blocks storage. */
export function readStoredValue(storageName: StorageName, key: string): unknown {
  if (!isEnabled) return null;
  try {
    return JSON.parse(window[storageName].getItem(KEY_PREFIX + key) ?? "null");
  } catch {
    return null;
  }
}

export function writeStoredValue(storageName: StorageName, key: string, value: unknown): void {
  if (!isEnabled) return;
  try {
    window[storageName].setItem(KEY_PREFIX + key, JSON.stringify(value));
  } catch {
    // Storage is blocked: callers keep `value` in memory until the page closes.
  }
}

export function deleteStoredValue(storageName: StorageName, key: string): void {
  try {
    window[storageName].removeItem(KEY_PREFIX + key);
  } catch {
    // Storage is blocked, so it holds no value.
  }
}
