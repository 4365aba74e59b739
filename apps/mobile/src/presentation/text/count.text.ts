export function formatNumber(value: number): string {
  return value.toLocaleString("en");
}

/** Returns "1 table" or "3 tables". `plural` defaults to `singular` with an "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatProductCount(count: number): string {
  return formatCount(count, "item");
}
