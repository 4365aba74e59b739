import { expect, test } from "vitest";
import { isInsideMask } from "../image/raster";
import { extractDishMask } from "./extract-dish-mask";
import { extractVesselMask } from "./extract-vessel-mask";
import { paintDiscs, PLATE, type Disc } from "./test/paint-discs";

const FOOD: Disc = [300, 300, 80, 255];

function extractFromDiscs(foodDiscs: Disc[], vesselDiscs: Disc[], isTopView: boolean) {
  const foodMatte = paintDiscs(foodDiscs);
  const mask = extractDishMask({ matte: foodMatte, isTopView });
  return extractVesselMask({ mask, foodMatte, vesselMatte: paintDiscs(vesselDiscs), isTopView });
}

test("joins separate pieces of food by their plate", () => {
  const mask = extractFromDiscs(
    [
      [230, 300, 40, 255],
      [440, 300, 30, 255],
    ],
    [PLATE],
    true,
  )!;
  expect([230, 300, 460].map((x) => isInsideMask(mask, x, 300))).toEqual([true, true, true]);
});

test("does not take the paint over the food for a vessel", () => {
  expect(extractFromDiscs([FOOD], [[300, 300, 86, 255]], true)).toBeNull();
});

test("keeps a plate that the frame cuts off, so that the capture can be refused", () => {
  expect(isInsideMask(extractFromDiscs([FOOD], [[300, 300, 330, 255]], true)!, 0, 300)).toBe(true);
});

test("separates the plate from the wall behind tall food", () => {
  const wall: Disc = [300, 100, 140, 255];
  const mask = extractFromDiscs([FOOD], [wall, [300, 400, 110, 255]], false)!;
  expect([isInsideMask(mask, 300, 480), isInsideMask(mask, 300, 150)]).toEqual([true, false]);
});
