import { vec3 } from "gl-matrix";

// Plain tuples keep double precision and can be sent to worker threads.
export type Vector2 = [x: number, y: number];
export type Vector3 = [x: number, y: number, z: number];

export const UP: Vector3 = [0, 1, 0];

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return vec3.add([0, 0, 0], a, b) as Vector3;
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return vec3.subtract([0, 0, 0], a, b) as Vector3;
}

export function scaleVector(vector: Vector3, scale: number): Vector3 {
  return vec3.scale([0, 0, 0], vector, scale) as Vector3;
}

/** Returns `origin + direction * scale`. */
export function addScaledVector(origin: Vector3, direction: Vector3, scale: number): Vector3 {
  return vec3.scaleAndAdd([0, 0, 0], origin, direction, scale) as Vector3;
}

export function normalizeVector(vector: Vector3): Vector3 {
  return vec3.normalize([0, 0, 0], vector) as Vector3;
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return vec3.cross([0, 0, 0], a, b) as Vector3;
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return vec3.dot(a, b);
}

export function getDistance(a: Vector3, b: Vector3): number {
  return vec3.distance(a, b);
}
