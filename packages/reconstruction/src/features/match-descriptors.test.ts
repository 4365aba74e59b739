import { vec2 } from "gl-matrix";
import { expect, test } from "vitest";
import { applyHomography, composeHomographies, createSimilarity } from "../geometry/homography";
import { createMask } from "../image/raster";
import { extractFeatures } from "./extract-features";
import { matchDescriptors } from "./match-descriptors";
import { createNoiseTexture } from "./test/noise-texture";

const image = { intensity: createNoiseTexture(400, 0.1), mask: createMask(400, 400) };

function extractTurnedFeatures(scale: number, angleRad: number) {
  const toPhoto = composeHomographies(
    createSimilarity([200, 200], scale, angleRad),
    createSimilarity([-100, -100]),
  );
  return extractFeatures(image, "background", toPhoto, 200);
}

test("matches features across a rotation and a change of scale", () => {
  const matches = matchDescriptors(extractTurnedFeatures(1, 0), extractTurnedFeatures(1.1, 2));
  const correctMatches = matches.filter(
    ({ source, target }) =>
      vec2.distance(applyHomography(source.toPhoto, 0, 0), applyHomography(target.toPhoto, 0, 0)) <
      4,
  );
  expect(correctMatches.length).toBeGreaterThan(Math.max(50, 0.7 * matches.length));
});

test("returns no matches when the target has no features", () => {
  expect(matchDescriptors(extractTurnedFeatures(1, 0), [])).toEqual([]);
});
