/** The longest texts, in characters, that print at full size. */
const FULL_SIZE_LENGTHS = { label: 10, venueName: 20 };

/** Returns `url` as a guest would type it. */
export function formatShortUrl(url: string): string {
  return url.replace(/^https?:\/\//, "");
}

/** Returns the factor by which the font of `text` shrinks so that it covers a constant area. */
export function getFontScale(field: keyof typeof FULL_SIZE_LENGTHS, text: string): number {
  return Math.min(1, Math.sqrt(FULL_SIZE_LENGTHS[field] / text.length));
}
