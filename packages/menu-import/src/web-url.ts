import { LIMITS } from "@cloche/domain";

/** Resolves `reference` against `baseUrl`. Returns `null` unless the result is HTTP or HTTPS. */
export function resolveWebUrl(reference: string, baseUrl?: URL): URL | null {
  const url = URL.parse(reference, baseUrl?.href);
  return url && /^https?:$/.test(url.protocol) && url.href.length <= LIMITS.urlLength ? url : null;
}

const RESIZE_PARAMETER = /^(?:w|h|width|height|size|resize|fit|crop|q|quality|blur|format)$/i;

/**
 * Lists the addresses to try for a photo, best first: the original that a resized rendition was
 * probably made from, then `imageUrl` itself.
 */
export function listPhotoRenditions(imageUrl: string): string[] {
  const url = new URL(imageUrl);
  // Resizers append their options to the original's path, or its dimensions to the file name.
  url.pathname = url.pathname
    .replace(/(\.(?:jpe?g|png|webp|avif))\/.*/i, "$1")
    .replace(/[-_]\d{2,4}x\d{0,4}(?=\.\w+$)/, "");
  for (const name of [...url.searchParams.keys()]) {
    if (RESIZE_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return [...new Set([url.href, imageUrl])];
}
