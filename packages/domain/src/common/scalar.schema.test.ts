import { expect, test } from "vitest";
import { createTextSchema, emailSchema } from "./scalar.schema";

test.each([
  ["NUL", "a\0b"],
  ["an unpaired surrogate", "a\uD83Db"],
  ["text over maxLength", "a".repeat(11)],
])("createTextSchema rejects %s", (_title, text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

test("createTextSchema accepts a surrogate pair", () => {
  expect(createTextSchema(10).parse("Pizza 🍕")).toBe("Pizza 🍕");
});

test("emailSchema ignores case and surrounding spaces", () => {
  expect(emailSchema.parse(" Owner@Example.com ")).toBe("owner@example.com");
});
