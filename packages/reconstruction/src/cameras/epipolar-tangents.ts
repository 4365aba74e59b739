import { getRayDirection, type Camera } from "../geometry/camera";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector2,
  type Vector3,
} from "../geometry/vector";
import type { Outline } from "./outline";

/** Returns the extreme angles of the outline's rays, measured from `inward` towards `sideways`. */
function getAngleRange(
  camera: Camera,
  outline: Outline,
  inward: Vector3,
  sideways: Vector3,
): Vector2 {
  let minSlope = Infinity;
  let maxSlope = -Infinity;
  for (const vertex of outline.vertices) {
    const ray = getRayDirection(camera, vertex[0], vertex[1]);
    const slope = getDotProduct(ray, sideways) / getDotProduct(ray, inward);
    if (slope < minSlope) minSlope = slope;
    if (slope > maxSlope) maxSlope = slope;
  }
  return [Math.atan(minSlope), Math.atan(maxSlope)];
}

/**
 * Two planes through both camera centres touch the dish, one on each side, and each is tangent to
 * both outlines. Returns how far apart the two outlines put each plane, as a length at the origin.
 */
export function getTangentErrors(
  cameraA: Camera,
  outlineA: Outline,
  cameraB: Camera,
  outlineB: Outline,
): Vector2 {
  const baseline = normalizeVector(subtractVectors(cameraB.position, cameraA.position));
  const sideways = normalizeVector(getCrossProduct(baseline, cameraA.position));
  const inward = getCrossProduct(baseline, sideways);
  const originDistance = -getDotProduct(inward, cameraA.position);
  const [minA, maxA] = getAngleRange(cameraA, outlineA, inward, sideways);
  const [minB, maxB] = getAngleRange(cameraB, outlineB, inward, sideways);
  return [(minA - minB) * originDistance, (maxA - maxB) * originDistance];
}
