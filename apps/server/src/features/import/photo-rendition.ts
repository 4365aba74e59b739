const RESIZE_PARAMETER = /^(?:w|h|width|height|size|resize|fit|crop|q|quality|blur|format)$/i;

/**
 * Returns the probable address of the original that a resized photo was made from, or `null` if
 * `imageUrl` shows no sign of resizing.
 */
export function getOriginalPhotoUrl(imageUrl: string): string | null {
  const url = new URL(imageUrl);
  const resizedHref = url.href;
  // Resizers append their options to the original's path, or the dimensions to its file name.
  url.pathname = url.pathname
    .replace(/(\.(?:jpe?g|png|webp|avif))\/.*/i, "$1")
    .replace(/[-_]\d{2,4}x\d{0,4}(?=\.\w+$)/, "");
  for (const name of [...url.searchParams.keys()]) {
    if (RESIZE_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url.href === resizedHref ? null : url.href;
}
