import { expect, test } from "vitest";
import { getCameraAxes, type Camera } from "../geometry/camera";
import { isInsideMask } from "../image/raster";
import { thresholdMatte } from "./extract-dish-mask";
import { repairRoundMask } from "./repair-round-mask";
import { paintDiscs, PLATE, type Disc } from "./test/paint-discs";

const NOTCH: Disc = [160, 300, 30, 0];
const SHADOW: Disc = [300, 450, 40, 255];
const LEAF: Disc = [450, 300, 40, 255];

const camera: Camera = {
  width: 600,
  height: 600,
  focalLengthPx: 300,
  position: [0, 1, 0],
  ...getCameraAxes({ azimuthRad: 0, elevationRad: Math.PI / 2, rollRad: 0 }),
};
const repaired = repairRoundMask({
  mask: thresholdMatte(paintDiscs([PLATE, SHADOW, LEAF, NOTCH])),
  matte: paintDiscs([LEAF]),
  camera,
  rim: { center: [0, 0], radius: 0.5, height: 0 },
  isTopView: true,
});

test("fills a notch in the rim", () => {
  expect(isInsideMask(repaired, 160, 300)).toBe(true);
});

test("removes a shadow beyond the rim", () => {
  expect(isInsideMask(repaired, 300, 470)).toBe(false);
});

test("keeps food that overhangs the rim", () => {
  expect(isInsideMask(repaired, 470, 300)).toBe(true);
});
