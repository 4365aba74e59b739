const MAX_BASE_NAME_LENGTH = 50;

/** Turns a user's `title` into a file name that has no path and is valid on every file system. */
export function createFileName(title: string, extension: string): string {
  const characters = [...title.replace(/[\\/:*?"<>|#%[\].\s]+/g, " ").trim()];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join("") || "Cloche"}.${extension}`;
}
