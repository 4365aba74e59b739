import { describe, expect, test } from "vitest";
import { FRONT, mapPhotos, OBLIQUE, TOP } from "../calibration/calibration";
import { addScaledVector, getDistance, subtractVectors } from "../geometry/vector";
import { alignBaselines } from "./align-baselines";
import { mergePairs } from "./merge-pairs";
import { refineScene } from "./refine-scene";
import type { Track } from "./scene";
import {
  createCameras,
  createPriors,
  createScene,
  createTracks,
  FOOD_POINTS,
  getAngleDeg,
  TABLE_POINTS,
} from "./test/plate-scene";

const cameras = createCameras([-8, 0, 10]);
const dishTracks = createTracks(cameras, FOOD_POINTS, "dish");

function refineWithoutReadings(tracks: Track[]) {
  const priors = createPriors(cameras, false);
  const pair = { scene: createScene(mapPhotos(priors, ({ camera }) => camera)), tracks };
  return refineScene({ priors, ...mergePairs({ priors, front: pair, top: pair }) }).scene;
}

describe("on a textured table", () => {
  const scene = refineWithoutReadings([
    ...dishTracks,
    ...createTracks(cameras, TABLE_POINTS, "background"),
  ]);

  test("recovers the focal length", () => {
    expect(scene.cameras[OBLIQUE].focalLengthPx / cameras[OBLIQUE].focalLengthPx).toBeCloseTo(1, 2);
  });

  test("recovers gravity from the table", () => {
    expect(getAngleDeg(scene.cameras[TOP].forward, cameras[TOP].forward)).toBeLessThan(0.1);
  });
});

test("recovers gravity from the rim on a plain table", () => {
  const scene = refineWithoutReadings(dishTracks);
  expect(getAngleDeg(scene.cameras[TOP].forward, cameras[TOP].forward)).toBeLessThan(0.3);
});

test("slides the front camera to the baseline length that three-view tracks imply", () => {
  const [front, oblique, top] = cameras;
  const position = addScaledVector(
    oblique.position,
    subtractVectors(front.position, oblique.position),
    1.3,
  );
  const aligned = alignBaselines(createScene([{ ...front, position }, oblique, top]), dishTracks);
  expect(getDistance(aligned.cameras[FRONT].position, front.position)).toBeCloseTo(0, 5);
});
