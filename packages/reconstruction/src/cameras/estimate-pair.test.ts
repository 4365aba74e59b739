import { glMatrix } from "gl-matrix";
import { expect, test } from "vitest";
import { TOP } from "../calibration/calibration";
import type { Vector3 } from "../geometry/vector";
import { estimatePair } from "./estimate-pair";
import type { Track } from "./scene";
import {
  createCameras,
  createPriors,
  createTracks,
  FOOD_POINTS,
  getAngleDeg,
  TABLE_POINTS,
} from "./test/plate-scene";

const AZIMUTH_DEG = 100;
const cameras = createCameras([0, 0, AZIMUTH_DEG]);
const priors = createPriors(cameras);

function createMatches(points: Vector3[], surface: Track["surface"], azimuthDeg = AZIMUTH_DEG) {
  const tracks = createTracks(createCameras([0, 0, azimuthDeg]), points, surface, [TOP]);
  return tracks.map((track) => ({ ...track, azimuthRad: glMatrix.toRadian(azimuthDeg) }));
}

const dishMatches = createMatches(FOOD_POINTS, "dish");
const tableMatches = createMatches(TABLE_POINTS, "table");
const wrongMatches = dishMatches.map((match, index) => ({
  ...match,
  observations: tableMatches[(index * 11) % tableMatches.length]!.observations,
}));

test("recovers a wide azimuth among wrong matches", () => {
  const matches = [...wrongMatches, ...dishMatches, ...tableMatches];
  const { scene } = estimatePair({ priors, targetIndex: TOP, matches });
  expect(getAngleDeg(scene.cameras[TOP].right, cameras[TOP].right)).toBeLessThan(0.5);
});

test("keeps the table's matches when the dish stayed still", () => {
  const matches = [...dishMatches, ...tableMatches];
  expect(estimatePair({ priors, targetIndex: TOP, matches })).toMatchObject({
    hasDishMoved: false,
    tracks: matches,
  });
});

test("follows the dish and not the table when the plate was turned", () => {
  const matches = [...dishMatches, ...createMatches(TABLE_POINTS, "table", 0)];
  expect(estimatePair({ priors, targetIndex: TOP, matches })).toMatchObject({
    hasDishMoved: true,
    tracks: dishMatches,
  });
});

test("returns no tracks when the matches agree with no pose", () => {
  expect(estimatePair({ priors, targetIndex: TOP, matches: wrongMatches }).tracks).toEqual([]);
});
