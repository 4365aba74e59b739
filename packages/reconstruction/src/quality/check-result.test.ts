import { expect, it } from "vitest";
import { checkResult } from "./check-result";
import type { Agreement, Block } from "./measure-agreement";

function createBlocks(
  correlation: number | null,
  hueDifference = 0,
  isSeenFromAbove = true,
): Block[] {
  return Array.from({ length: 50 }, () => ({ correlation, hueDifference, isSeenFromAbove }));
}

const FAITHFUL: Agreement = {
  outlineOverlaps: [0.95, 0.98, 0.99],
  blockLists: [createBlocks(0.9), createBlocks(0.9)],
  omittedFraction: 0,
};

it.each<[string, Partial<Agreement>]>([
  [
    "a glossy wall that two photos show differently",
    { blockLists: [createBlocks(0, 0, false), createBlocks(0.9)] },
  ],
  [
    "a featureless dish with the right outlines",
    { blockLists: [createBlocks(null), createBlocks(null)] },
  ],
])("accepts %s", (_name, agreement) => {
  expect(() => checkResult({ ...FAITHFUL, ...agreement })).not.toThrow();
});

it.each<[string, Partial<Agreement>]>([
  ["misses the outlines", { outlineOverlaps: [0.6, 0.7, 0.9] }],
  [
    "puts the photos' detail in different places",
    { blockLists: [createBlocks(0.1), createBlocks(0.2)] },
  ],
  ["has other food in one photo", { blockLists: [createBlocks(0), createBlocks(0.9)] }],
  [
    "has other colours in one photo",
    { blockLists: [createBlocks(0, 0.2, false), createBlocks(0.9)] },
  ],
  ["leaves out measured food", { omittedFraction: 0.3 }],
])("refuses a model that %s", (_name, agreement) => {
  expect(() => checkResult({ ...FAITHFUL, ...agreement })).toThrow(
    expect.objectContaining({ code: "model_mismatch" }),
  );
});
