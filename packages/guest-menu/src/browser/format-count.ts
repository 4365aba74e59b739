/** Formats `count` in the digits of the page's language. */
export function formatCount(count: number): string {
  return count.toLocaleString(document.documentElement.lang);
}
