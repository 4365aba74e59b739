import { vec2 } from "gl-matrix";
import { expect, test } from "vitest";
import {
  applyHomography,
  createSimilarity,
  invertHomography,
  type Homography,
} from "../geometry/homography";
import { alignPatch } from "./align-patch";
import { searchPatch } from "./search-patch";
import { createNoiseTexture } from "./test/noise-texture";
import { warpImage } from "./warp-image";

const source = createNoiseTexture(100, 0.1);
const toSource = createSimilarity([50, 50]);
const shear: Homography = [1.06, 0.05, 0, -0.08, 0.95, 0, 2.3, -1.6, 1];
const target = warpImage(source, invertHomography(shear), 100, 100);
const [expectedX, expectedY] = applyHomography(shear, 50, 50);

test("search finds a patch to the nearest sample", () => {
  const { toTarget } = searchPatch(source, toSource, target, createSimilarity([40, 48]), [20, 3]);
  expect(vec2.distance(applyHomography(toTarget, 0, 0), [expectedX, expectedY])).toBeLessThan(1);
});

test("alignment locates a sheared patch to a tenth of a pixel", () => {
  const match = alignPatch(
    source,
    toSource,
    target,
    createSimilarity([expectedX + 1, expectedY - 1]),
  );
  expect(vec2.distance(match!.pixel, [expectedX, expectedY])).toBeLessThan(0.1);
});

test("alignment rejects an unrelated patch", () => {
  expect(alignPatch(source, toSource, createNoiseTexture(100, 0.7), toSource)).toBeNull();
});

test("alignment rejects a uniform patch", () => {
  const uniform = { ...source, data: source.data.map(() => 255) };
  expect(alignPatch(uniform, toSource, uniform, toSource)).toBeNull();
});
