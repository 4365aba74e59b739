import { expect, test } from "vitest";
import { matchLanguage } from "./language.rules";

test.each([
  ["de-AT", "de"],
  ["PT_br", "pt"],
  ["zh", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["no", "nb"],
  ["sw", undefined],
])("matchLanguage maps %s to %s", (tag, expected) => {
  expect(matchLanguage(tag)).toBe(expected);
});
