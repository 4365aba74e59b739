import { greatest, range } from "d3-array";
import { mapPhotos, type PerPhoto } from "../calibration/calibration";
import type { Camera } from "../geometry/camera";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UP,
  type Vector3,
} from "../geometry/vector";
import { createRandomSampler } from "./random-sampler";
import { orbitCamera } from "./transform-camera";

const HYPOTHESIS_COUNT = 300;
/** In dish widths. */
const MAX_PLANE_DISTANCE = 0.008;

export interface Plane {
  /** A unit vector that points upwards. */
  normal: Vector3;
  /** Signed distance from the origin along `normal`. */
  offset: number;
}

function createPlane(a: Vector3, b: Vector3, c: Vector3): Plane {
  const cross = getCrossProduct(subtractVectors(b, a), subtractVectors(c, a));
  const normal = normalizeVector(scaleVector(cross, Math.sign(cross[1])));
  return { normal, offset: getDotProduct(normal, a) };
}

export function isOnPlane({ normal, offset }: Plane, point: Vector3): boolean {
  return Math.abs(getDotProduct(normal, point) - offset) < MAX_PLANE_DISTANCE;
}

/** RANSAC for the plane, within `maxTiltRad` of level, that holds the most of `points`. */
export function findPlane(
  points: Vector3[],
  maxTiltRad: number,
  minPointCount: number,
): Plane | null {
  if (points.length < minPointCount) return null;
  const pickItem = createRandomSampler();
  const countPoints = (plane: Plane): number =>
    points.filter((point) => isOnPlane(plane, point)).length;
  const planes = range(HYPOTHESIS_COUNT)
    .map(() => createPlane(pickItem(points), pickItem(points), pickItem(points)))
    .filter(({ normal }) => normal[1] > Math.cos(maxTiltRad));
  const best = greatest(planes, countPoints);
  return best !== undefined && countPoints(best) >= minPointCount ? best : null;
}

/** Turns `cameras` about the origin so that `plane` becomes level, at the height `plane.offset`. */
export function levelCameras(cameras: PerPhoto<Camera>, { normal }: Plane): PerPhoto<Camera> {
  const axis = normalizeVector(getCrossProduct(normal, UP));
  const rotationVector = scaleVector(axis, Math.acos(Math.min(normal[1], 1)));
  return mapPhotos(cameras, (camera) => orbitCamera(camera, rotationVector));
}
