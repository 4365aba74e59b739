import { greatest, least, max, min, range } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto, type PhotoIndex } from "../calibration/calibration";
import { getRayDirection, projectPoint, unprojectPixel, type Camera } from "../geometry/camera";
import { sampleCircle } from "../geometry/circle";
import type { Vector2, Vector3 } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import { findRimHeight, getOutlineDistance } from "./fit-rim";

// Lengths are in dish widths.
const MAX_DEPTH_OFFSET = 0.7;
const FINE_SPACING = 0.004;
/** How strongly a point of the top outline prefers the rim's height among those that fit. */
const RIM_ATTRACTION = 0.05;
/** How far below the visual hull's front edge the foot of a bowl can reach. */
const MAX_FOOT_HEIGHT = 0.16;
const OUTLINE_TOLERANCE = 0.02;
const BASE_RADII = range(0.3, 0.7, FINE_SPACING);
const BASE_HEIGHTS = range(0, MAX_FOOT_HEIGHT, FINE_SPACING);
/** The outlines that bound each photo's rays. Oblique rays are needed before the front is known. */
const BOUNDING_PHOTOS: PerPhoto<PhotoIndex[]> = [[OBLIQUE, TOP], [TOP], [FRONT, OBLIQUE]];

interface RaySample {
  point: Vector3;
  /** How far the point projects outside the bounding outlines; 0 inside them. */
  excess: number;
}

/** Returns points `spacing` apart on the ray through `pixel` as it passes the dish, nearest first. */
export function sampleRay(camera: Camera, pixel: Vector2, spacing: number): Vector3[] {
  const [, , originDepth] = projectPoint(camera, [0, 0, 0]);
  const depths = range(originDepth - MAX_DEPTH_OFFSET, originDepth + MAX_DEPTH_OFFSET, spacing);
  return depths.map((depth) => unprojectPixel(camera, pixel[0], pixel[1], depth));
}

function measureRay(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  photoIndex: PhotoIndex,
  pixel: Vector2,
  spacing: number,
): RaySample[] {
  return sampleRay(cameras[photoIndex], pixel, spacing).map((point) => {
    const distance = max(BOUNDING_PHOTOS[photoIndex], (index) =>
      getOutlineDistance(cameras[index], priors[index].outline, point),
    );
    return { point, excess: Math.max(distance!, 0) };
  });
}

/** Returns the samples of a pixel's ray that are in, or else nearest to, the convex visual hull. */
export function clipRayToHull(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  photoIndex: PhotoIndex,
  pixel: Vector2,
  spacing: number,
): Vector3[] {
  const samples = measureRay(priors, cameras, photoIndex, pixel, spacing);
  const maxExcess = min(samples, ({ excess }) => excess)! + spacing / 2;
  return samples.filter(({ excess }) => excess <= maxExcess).map(({ point }) => point);
}

/** Returns points in space around the widest part of the dish. */
export function locateTopOutline(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
): Vector3[] {
  const rimHeight = findRimHeight(priors, cameras);
  const getCost = ({ point, excess }: RaySample): number =>
    Math.max(excess, FINE_SPACING) + RIM_ATTRACTION * Math.abs(point[1] - rimHeight);
  return priors[TOP].outline.vertices.map(
    (vertex) => least(measureRay(priors, cameras, TOP, vertex, FINE_SPACING), getCost)!.point,
  );
}

/**
 * Returns the diameter of the widest level circle around `center` (X and Z) that is near the table and
 * inside every outline. It measures a plate that tall food hides in the top photo.
 */
export function measureBaseDiameter(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  center: Vector2,
  tableHeight: number,
): number {
  const isInOutlines = (radius: number, height: number): boolean =>
    sampleCircle({ center, radius, height: tableHeight + height }).every((point) =>
      priors.every(
        ({ outline }, index) => getOutlineDistance(cameras[index]!, outline, point) <= 0,
      ),
    );
  const radius = BASE_RADII.findLast((candidate) =>
    BASE_HEIGHTS.some((height) => isInOutlines(candidate, height)),
  );
  return 2 * (radius ?? 0);
}

/** The table is under the point at which the front photo's lowest ray enters the visual hull. */
export function getTableHeightRange(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
): [min: number, max: number] {
  const lowestVertex = greatest(
    priors[FRONT].outline.vertices,
    ([x, y]) => -getRayDirection(cameras[FRONT], x, y)[1],
  )!;
  const [entry] = clipRayToHull(priors, cameras, FRONT, lowestVertex, FINE_SPACING);
  return [entry![1] - MAX_FOOT_HEIGHT, entry![1] + OUTLINE_TOLERANCE];
}
