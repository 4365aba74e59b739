import { expect, test } from "vitest";
import { isInsideMask } from "../image/raster";
import { extractDishMask } from "./extract-dish-mask";
import { countMaskPixels } from "./measure-mask";
import { paintDiscs, PLATE, type Disc } from "./test/paint-discs";

function extractFromDiscs(discs: Disc[], isTopView = false) {
  return extractDishMask({ matte: paintDiscs(discs), isTopView });
}

test("returns an empty mask for an empty matte", () => {
  expect(countMaskPixels(extractFromDiscs([]))).toBe(0);
});

test("prefers the central object to a larger one in a corner", () => {
  const mask = extractFromDiscs([
    [300, 300, 70, 255],
    [100, 100, 90, 255],
  ]);
  expect([isInsideMask(mask, 300, 300), isInsideMask(mask, 100, 100)]).toEqual([true, false]);
});

test("removes an object that touches the plate in the top photo", () => {
  expect(isInsideMask(extractFromDiscs([PLATE, [300, 115, 40, 255]], true), 300, 115)).toBe(false);
});

test("keeps a garnish that stands on the dish in a side photo", () => {
  expect(isInsideMask(extractFromDiscs([PLATE, [300, 115, 40, 255]]), 300, 115)).toBe(true);
});

test("fills a hole of which the network is unsure", () => {
  expect(isInsideMask(extractFromDiscs([PLATE, [300, 300, 20, 80]]), 300, 300)).toBe(true);
});

test("keeps a small, definite opening such as a handle's", () => {
  expect(isInsideMask(extractFromDiscs([PLATE, [420, 300, 20, 0]]), 420, 300)).toBe(false);
});

test("fills a definite hole in the middle of the dish", () => {
  expect(isInsideMask(extractFromDiscs([PLATE, [300, 300, 20, 0]]), 300, 300)).toBe(true);
});

test("includes a faint part that completes the plate", () => {
  const mask = extractFromDiscs([
    [300, 300, 150, 60],
    [230, 300, 80, 255],
    [370, 300, 80, 255],
  ]);
  expect(isInsideMask(mask, 300, 170)).toBe(true);
});

test("excludes a faint shadow beside the plate", () => {
  expect(isInsideMask(extractFromDiscs([[420, 420, 70, 60], PLATE]), 450, 450)).toBe(false);
});
