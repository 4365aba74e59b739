import { vec3 } from "gl-matrix";
import { addScaledVector, getCrossProduct, type Vector3 } from "./vector";

/**
 * A pinhole camera in the world frame: metres, +Y up, the table at y = 0. The principal point is
 * the image centre, and pixel centres are at half-integer coordinates.
 */
export interface Camera extends CameraAxes {
  width: number;
  height: number;
  focalLengthPx: number;
  position: Vector3;
}

/** Unit vectors in the world frame: the image's +x and +y axes, and the optical axis. */
export interface CameraAxes {
  right: Vector3;
  down: Vector3;
  forward: Vector3;
}

export interface CameraAngles {
  /** Direction from the subject to the camera, from +Z towards +X. */
  azimuthRad: number;
  /** Angle of the optical axis below the horizon. */
  elevationRad: number;
  /** Positive when the phone is turned clockwise as the photographer sees it. */
  rollRad: number;
}

/** Pixel coordinates, and the distance along the optical axis (negative behind the camera). */
export type Projection = [x: number, y: number, depth: number];

/**
 * Gives every camera the same V8 hidden class. Each object spread makes a new one, and a function
 * that has received more than four reads their fields several times slower.
 */
export function createCamera(fields: Camera): Camera {
  const { width, height, focalLengthPx, position, right, down, forward } = fields;
  return { width, height, focalLengthPx, position, right, down, forward };
}

export function getCameraAxes({ azimuthRad, elevationRad, rollRad }: CameraAngles): CameraAxes {
  const origin: Vector3 = [0, 0, 0];
  const right: Vector3 = [Math.cos(rollRad), -Math.sin(rollRad), 0];
  const forward: Vector3 = [0, 0, -1];
  for (const axis of [right, forward]) {
    vec3.rotateX(axis, axis, origin, -elevationRad);
    vec3.rotateY(axis, axis, origin, azimuthRad);
  }
  return { right, down: getCrossProduct(forward, right), forward };
}

export function projectPoint(camera: Camera, point: Vector3): Projection {
  const { position, right, down, forward } = camera;
  const x = point[0] - position[0];
  const y = point[1] - position[1];
  const z = point[2] - position[2];
  const depth = forward[0] * x + forward[1] * y + forward[2] * z;
  const scale = camera.focalLengthPx / depth;
  return [
    camera.width / 2 + scale * (right[0] * x + right[1] * y + right[2] * z),
    camera.height / 2 + scale * (down[0] * x + down[1] * y + down[2] * z),
    depth,
  ];
}

/** Returns the ray through pixel coordinates (`x`, `y`), scaled to unit depth, not unit length. */
export function getRayDirection(camera: Camera, x: number, y: number): Vector3 {
  const { right, down, forward } = camera;
  const u = (x - camera.width / 2) / camera.focalLengthPx;
  const v = (y - camera.height / 2) / camera.focalLengthPx;
  return [
    forward[0] + u * right[0] + v * down[0],
    forward[1] + u * right[1] + v * down[1],
    forward[2] + u * right[2] + v * down[2],
  ];
}

/** The inverse of `projectPoint`. */
export function unprojectPixel(camera: Camera, x: number, y: number, depth: number): Vector3 {
  return addScaledVector(camera.position, getRayDirection(camera, x, y), depth);
}

/** Returns the point of the plane y = `planeHeight` that a pixel sees, or null if there is none. */
export function intersectLevelPlane(
  camera: Camera,
  x: number,
  y: number,
  planeHeight: number,
): Vector3 | null {
  const direction = getRayDirection(camera, x, y);
  const depth = (planeHeight - camera.position[1]) / direction[1];
  return depth > 0 && depth < Infinity ? addScaledVector(camera.position, direction, depth) : null;
}

/** Returns the camera of the same photo resampled to `width` x `height`. */
export function resizeCamera(camera: Camera, width: number, height: number): Camera {
  const focalLengthPx = (camera.focalLengthPx * width) / camera.width;
  return createCamera({ ...camera, width, height, focalLengthPx });
}
