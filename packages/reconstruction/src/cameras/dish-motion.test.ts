import { expect, test } from "vitest";
import { TOP } from "../calibration/calibration";
import { getDistance } from "../geometry/vector";
import { fitDishMotion } from "./dish-motion";
import { selectOffDishTracks } from "./scene";
import {
  createCameras,
  createPriors,
  createTracks,
  FOOD_POINTS,
  getAngleDeg,
  TABLE_HEIGHT,
  TABLE_POINTS,
} from "./test/plate-scene";
import { INLIER_ERROR, selectInliers } from "./triangulate-track";

const aroundTable = createCameras([0, 0, 0]);
const aroundDish = createCameras([0, 0, 50]);
const { scene, tracks } = fitDishMotion({
  priors: createPriors(aroundDish),
  estimate: {
    scene: { cameras: aroundTable, rimHeight: 0, tableHeight: TABLE_HEIGHT },
    tracks: createTracks(aroundTable, TABLE_POINTS, "table"),
  },
  targetIndex: TOP,
  dishTracks: createTracks(aroundDish, FOOD_POINTS, "dish", [TOP]),
});

test("turns the camera with the dish", () => {
  expect(getAngleDeg(scene.cameras[TOP].right, aroundDish[TOP].right)).toBeLessThan(0.1);
  expect(getDistance(scene.cameras[TOP].position, aroundDish[TOP].position)).toBeLessThan(0.002);
});

test("keeps the table's tracks in agreement with the turned camera", () => {
  expect(selectInliers(scene, selectOffDishTracks(tracks), INLIER_ERROR)).toHaveLength(
    TABLE_POINTS.length,
  );
});
