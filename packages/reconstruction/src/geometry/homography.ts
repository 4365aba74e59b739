import { mat3 } from "gl-matrix";
import type { Camera } from "./camera";
import {
  getCrossProduct,
  getDotProduct,
  subtractVectors,
  type Vector2,
  type Vector3,
} from "./vector";

/** A projective map of the plane, as a column-major 3 x 3 matrix. */
export type Homography = [...Vector3, ...Vector3, ...Vector3];

/** The world points `origin + u * uAxis + v * vAxis`. */
export interface PlaneFrame {
  origin: Vector3;
  uAxis: Vector3;
  vAxis: Vector3;
}

/** Scales and rotates about (0, 0), then moves that point to `center`. */
export function createSimilarity(center: Vector2, scale = 1, angleRad = 0): Homography {
  const cosine = scale * Math.cos(angleRad);
  const sine = scale * Math.sin(angleRad);
  return [cosine, sine, 0, -sine, cosine, 0, center[0], center[1], 1];
}

/** Returns the matrix product: the last argument is applied first. */
export function composeHomographies(...homographies: Homography[]): Homography {
  const product = createSimilarity([0, 0]);
  for (const homography of homographies) mat3.multiply(product, product, homography);
  return product;
}

export function invertHomography(homography: Homography): Homography {
  const inverse = createSimilarity([0, 0]);
  mat3.invert(inverse, homography);
  return inverse;
}

export function applyHomography(h: Homography, x: number, y: number): Vector2 {
  const weight = h[2] * x + h[5] * y + h[8];
  return [(h[0] * x + h[3] * y + h[6]) / weight, (h[1] * x + h[4] * y + h[7]) / weight];
}

/** Returns the affine map that agrees with `homography` near (0, 0). */
export function linearizeHomography(homography: Homography): Homography {
  const [x, y] = applyHomography(homography, 0, 0);
  const [rightX, rightY] = applyHomography(homography, 1, 0);
  const [downX, downY] = applyHomography(homography, 0, 1);
  return [rightX - x, rightY - y, 0, downX - x, downY - y, 0, x, y, 1];
}

function projectHomogeneous(camera: Camera, direction: Vector3): Vector3 {
  const depth = getDotProduct(camera.forward, direction);
  return [
    camera.focalLengthPx * getDotProduct(camera.right, direction) + (camera.width / 2) * depth,
    camera.focalLengthPx * getDotProduct(camera.down, direction) + (camera.height / 2) * depth,
    depth,
  ];
}

/** Maps the coordinates (u, v) of `frame` to the camera's pixels. */
export function getPlaneHomography(camera: Camera, frame: PlaneFrame): Homography {
  return [
    ...projectHomogeneous(camera, frame.uAxis),
    ...projectHomogeneous(camera, frame.vAxis),
    ...projectHomogeneous(camera, subtractVectors(frame.origin, camera.position)),
  ];
}

/** Maps pixels of `source` to pixels of `target` through the plane at `origin` with `normal`. */
export function getTransferHomography(
  source: Camera,
  target: Camera,
  origin: Vector3,
  normal: Vector3,
): Homography {
  const vAxis = getCrossProduct(source.right, normal);
  const frame = { origin, uAxis: getCrossProduct(normal, vAxis), vAxis };
  return composeHomographies(
    getPlaneHomography(target, frame),
    invertHomography(getPlaneHomography(source, frame)),
  );
}
