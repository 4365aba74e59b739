import { expect, test } from "vitest";
import {
  getCameraAxes,
  intersectLevelPlane,
  projectPoint,
  unprojectPixel,
  type Camera,
} from "./camera";
import { applyHomography, getTransferHomography } from "./homography";
import { getDistance, scaleVector, UP, type Vector3 } from "./vector";

function createCamera(azimuthRad: number, elevationRad: number, rollRad = 0): Camera {
  const axes = getCameraAxes({ azimuthRad, elevationRad, rollRad });
  return {
    width: 600,
    height: 800,
    focalLengthPx: 500,
    position: scaleVector(axes.forward, -2),
    ...axes,
  };
}

test("a camera at azimuth 0 sees +X on the right and +Y at the top", () => {
  expect(projectPoint(createCamera(0, 0), [0.4, 0.2, 0])).toEqual([400, 350, 2]);
});

test("a clockwise roll lowers the camera's right side", () => {
  expect(createCamera(0, 0, 0.1).right[1]).toBeLessThan(0);
});

test("unprojecting a projection returns the point", () => {
  const camera = createCamera(0.7, 0.5, -0.2);
  const point: Vector3 = [0.3, 0.1, -0.2];
  expect(getDistance(unprojectPixel(camera, ...projectPoint(camera, point)), point)).toBeCloseTo(
    0,
    9,
  );
});

test("a pixel above the horizon does not see the table", () => {
  expect(intersectLevelPlane(createCamera(0, 0.2), 300, 0, 0)).toBeNull();
});

test("a plane's homography transfers its points between cameras", () => {
  const [source, target] = [createCamera(0, 0.8), createCamera(1, 0.3)];
  const point: Vector3 = [0.3, 0, -0.2];
  const [x, y] = projectPoint(source, point);
  const [expectedX, expectedY] = projectPoint(target, point);
  const [targetX, targetY] = applyHomography(
    getTransferHomography(source, target, [0, 0, 0], UP),
    x,
    y,
  );
  expect(Math.hypot(targetX - expectedX, targetY - expectedY)).toBeCloseTo(0, 6);
});
