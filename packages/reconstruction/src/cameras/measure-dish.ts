import { greatest, least, max, range } from "d3-array";
import { FRONT, TOP, type PerPhoto, type PhotoIndex } from "../calibration/calibration";
import { getRayDirection, projectPoint, unprojectPixel, type Camera } from "../geometry/camera";
import type { Vector2, Vector3 } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import { findRimHeight, getOutlineDistance } from "./fit-rim";

// Lengths are in dish widths.
const MAX_DEPTH_OFFSET = 0.7;
/** How strongly a point of the top outline prefers the rim's height among those that fit. */
const RIM_ATTRACTION = 0.05;

interface RaySample {
  point: Vector3;
  /** How far the point projects outside the other photos' outlines; 0 inside both. */
  excess: number;
}

/** Samples the ray through `pixel` of photo `photoIndex` as it passes the dish, nearest first. */
function sampleRay(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  photoIndex: PhotoIndex,
  pixel: Vector2,
  spacing: number,
): RaySample[] {
  const [, , originDepth] = projectPoint(cameras[photoIndex], [0, 0, 0]);
  return range(originDepth - MAX_DEPTH_OFFSET, originDepth + MAX_DEPTH_OFFSET, spacing).map(
    (depth) => {
      const point = unprojectPixel(cameras[photoIndex], pixel[0], pixel[1], depth);
      const distances = priors.map(({ outline }, index) =>
        index === photoIndex ? 0 : getOutlineDistance(cameras[index]!, outline, point),
      );
      return { point, excess: max(distances)! };
    },
  );
}

/** Returns the points, `spacing` apart, at which a pixel's ray is in or nearest to the convex visual hull. */
export function clipRayToHull(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  photoIndex: PhotoIndex,
  pixel: Vector2,
  spacing: number,
): Vector3[] {
  const samples = sampleRay(priors, cameras, photoIndex, pixel, spacing);
  const minExcess = Math.min(...samples.map(({ excess }) => excess));
  return samples
    .filter(({ excess }) => excess <= minExcess + spacing / 2)
    .map(({ point }) => point);
}

/** Returns points in space around the widest part of the dish. */
export function locateTopOutline(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
): Vector3[] {
  const rimHeight = findRimHeight(priors, cameras);
  return priors[TOP].outline.vertices.map((vertex) => {
    const samples = sampleRay(priors, cameras, TOP, vertex, 0.004);
    return least(
      samples,
      ({ point, excess }) =>
        Math.max(excess, 0.004) + RIM_ATTRACTION * Math.abs(point[1] - rimHeight),
    )!.point;
  });
}

/**
 * The front photo's lowest ray touches the base of the dish, so the table is between the ray's
 * heights where it enters the visual hull and where it passes under the middle of the dish.
 */
export function getTableHeightRange(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
): [min: number, max: number] {
  const camera = cameras[FRONT];
  const lowestVertex = greatest(
    priors[FRONT].outline.vertices,
    ([x, y]) => -getRayDirection(camera, x, y)[1],
  )!;
  const points = clipRayToHull(priors, cameras, FRONT, lowestVertex, 0.005);
  const middle = least(points, ([x, , z]) => Math.hypot(x, z))!;
  return [middle[1], points[0]![1]];
}
