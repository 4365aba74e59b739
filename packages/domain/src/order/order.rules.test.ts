import { expect, test } from "vitest";
import { mergeOrder } from "./order.rules";

test.each([
  ["applies the requested order", ["c", "a", "b"], ["c", "a", "b"]],
  ["ignores unknown IDs", ["c", "x", "b", "a"], ["c", "b", "a"]],
  ["keeps missing IDs at the end", ["c"], ["c", "a", "b"]],
  ["ignores repeated IDs", ["b", "b", "a", "c"], ["b", "a", "c"]],
])("mergeOrder %s", (_title, requestedIds, expected) => {
  expect(mergeOrder(["a", "b", "c"], requestedIds)).toEqual(expected);
});
