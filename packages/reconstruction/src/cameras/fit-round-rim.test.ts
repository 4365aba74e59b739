import { polygonHull } from "d3-polygon";
import { expect, test } from "vitest";
import { mapPhotos, TOP } from "../calibration/calibration";
import { projectPoint } from "../geometry/camera";
import { sampleCircle } from "../geometry/circle";
import type { Vector2, Vector3 } from "../geometry/vector";
import { fitRoundRim } from "./fit-round-rim";
import { createOutline } from "./outline";
import { createCameras, createPriors, createScene } from "./test/plate-scene";

const cameras = createCameras();
const RIM_POINTS = sampleCircle({ center: [0, 0], radius: 0.5, height: 0 });

function fitOutlines(points: Vector3[], topOnlyPoints: Vector3[] = []) {
  const priors = mapPhotos(createPriors(cameras), (prior, index) => {
    const pixels = [...points, ...(index === TOP ? topOnlyPoints : [])].map(
      (point) => projectPoint(cameras[index], point).slice(0, 2) as Vector2,
    );
    return { ...prior, outline: createOutline(polygonHull(pixels)!) };
  });
  return fitRoundRim({ priors, scene: createScene(cameras) });
}

test("ignores a shadow in the top outline", () => {
  expect(fitOutlines(RIM_POINTS, [[0.4, 0, -0.5]])?.radius).toBeCloseTo(0.5, 2);
});

test("finds no circle in an oval plate", () => {
  expect(fitOutlines(RIM_POINTS.map(([x, y, z]) => [x, y, 0.75 * z]))).toBeNull();
});
