const SECONDS_PER_DAY = 86_400;

/** Formats `durationMs` as "2 days 03:04:05", in the words and digits of `language`. */
export function formatDuration(durationMs: number, language: string): string {
  const seconds = Math.max(0, Math.ceil(durationMs / 1_000));
  const dayCount = Math.floor(seconds / SECONDS_PER_DAY);
  const clock = [(seconds / 3_600) % 24, (seconds / 60) % 60, seconds % 60]
    .map((value) => Math.floor(value).toLocaleString(language, { minimumIntegerDigits: 2 }))
    .join(":");
  if (dayCount === 0) return clock;
  const days = dayCount.toLocaleString(language, {
    style: "unit",
    unit: "day",
    unitDisplay: "short",
  });
  return `${days} ${clock}`;
}
