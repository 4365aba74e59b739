import { expect, test } from "vitest";
import { getLocalizedText } from "./translation.rules";

test.each([
  ["the requested language", { en: "Soup", de: "Suppe" }, "Suppe"],
  ["the default language when the translation is missing", { es: "Sopa", fr: "Soupe" }, "Soupe"],
  ["any language when the default is missing too", { it: "Zuppa" }, "Zuppa"],
])("getLocalizedText returns %s", (_title, names, expected) => {
  expect(getLocalizedText(names, "de", "fr")).toBe(expected);
});
