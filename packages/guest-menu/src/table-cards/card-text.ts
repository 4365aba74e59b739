/** The longest label, in characters, that prints at full size. */
const FULL_SIZE_LABEL_LENGTH = 10;

/** Returns `url` as a guest would type it. */
export function formatShortUrl(url: string): string {
  return url.replace(/^https?:\/\//, "");
}

/** Returns the factor by which the font of `label` shrinks so that it covers a constant area. */
export function getLabelScale(label: string): number {
  return Math.min(1, Math.sqrt(FULL_SIZE_LABEL_LENGTH / label.length));
}
