import { LANGUAGES } from "@cloche/domain";
import { expect, test } from "vitest";
import { GUEST_MESSAGES } from ".";
import { formatMessage } from "./format-message";

function listPlaceholders(messages) {
  return Object.entries(messages).flatMap(([group, texts]) =>
    Object.entries(texts).flatMap(([key, text]) =>
      (text.match(/\{\w+\}/g) ?? []).sort().map((placeholder) => `${group}.${key} ${placeholder}`),
    ),
  );
}

test.each(LANGUAGES)("%s has the placeholders of English", (language) => {
  expect(listPlaceholders(GUEST_MESSAGES[language])).toEqual(listPlaceholders(GUEST_MESSAGES.en));
});

test.each(LANGUAGES)("%s has 14 distinct allergen names", (language) => {
  expect(new Set(Object.values(GUEST_MESSAGES[language].allergens)).size).toBe(14);
});

test("formatMessage inserts a value literally", () => {
  expect(formatMessage("{name} at {venue}", { name: "$& {venue}", venue: "Roma" })).toBe(
    "$& {venue} at Roma",
  );
});
