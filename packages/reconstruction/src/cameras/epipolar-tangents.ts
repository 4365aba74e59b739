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

function getPixelCoefficients(camera: Camera, axis: Vector3): Vector3 {
  return [
    getDotProduct(camera.right, axis) / camera.focalLengthPx,
    getDotProduct(camera.down, axis) / camera.focalLengthPx,
    getDotProduct(getRayDirection(camera, 0, 0), axis),
  ];
}

/** Returns the extreme angles of the outline's rays, measured from `inward` towards `sideways`. */
function getAngleRange(
  camera: Camera,
  outline: Outline,
  inward: Vector3,
  sideways: Vector3,
): Vector2 {
  // Both components of a ray are linear in its pixel's coordinates.
  const [sideX, sideY, sideOffset] = getPixelCoefficients(camera, sideways);
  const [inX, inY, inOffset] = getPixelCoefficients(camera, inward);
  let minSlope = Infinity;
  let maxSlope = -Infinity;
  for (const vertex of outline.vertices) {
    const x = vertex[0];
    const y = vertex[1];
    const slope = (sideX * x + sideY * y + sideOffset) / (inX * x + inY * y + inOffset);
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
