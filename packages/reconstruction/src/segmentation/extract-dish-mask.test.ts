import { expect, test } from "vitest";
import { isInsideMask } from "../image/raster";
import { extractDishMask } from "./extract-dish-mask";
import { countMaskPixels } from "./measure-mask";

const SIZE_PX = 600;

type Disc = [x: number, y: number, radius: number, matte: number];
const PLATE: Disc = [300, 300, 150, 255];

/** Later discs cover earlier ones. */
function extractFromDiscs(discs: Disc[], isTopView = false) {
  const data = new Uint8Array(SIZE_PX ** 2).map(
    (_, pixel) =>
      discs.findLast(
        ([x, y, radius]) => ((pixel % SIZE_PX) - x) ** 2 + (pixel / SIZE_PX - y) ** 2 < radius ** 2,
      )?.[3] ?? 0,
  );
  return extractDishMask({ matte: { width: SIZE_PX, height: SIZE_PX, data }, isTopView });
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
  expect(isInsideMask(extractFromDiscs([PLATE, [410, 300, 20, 0]]), 410, 300)).toBe(false);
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
