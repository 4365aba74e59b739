import { expect, test } from "vitest";
import { formatDuration } from "./format-duration";

test.each([
  [400, "en", "00:00:01"],
  [3_725_000, "en", "01:02:05"],
  [2 * 86_400_000 + 60_000, "en", "2 days 00:01:00"],
  [61_000, "fa", "۰۰:۰۱:۰۱"],
])("%d ms in %s is %s", (durationMs, language, expected) => {
  expect(formatDuration(durationMs, language)).toBe(expected);
});
