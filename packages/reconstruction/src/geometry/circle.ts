import { range } from "d3-array";
import type { Vector2, Vector3 } from "./vector";

const SAMPLE_ANGLES_RAD = range(64).map((index) => (index * Math.PI) / 32);

/** A level circle. */
export interface Circle {
  /** In world X and Z. */
  center: Vector2;
  radius: number;
  height: number;
}

/** Returns evenly spaced points on `circle`. */
export function sampleCircle({ center, radius, height }: Circle): Vector3[] {
  return SAMPLE_ANGLES_RAD.map((angle) => [
    center[0] + radius * Math.cos(angle),
    height,
    center[1] + radius * Math.sin(angle),
  ]);
}

/** Returns the circle through three points of one height. Its radius is not finite if they are in line. */
export function getCircumcircle([x, height, z]: Vector3, b: Vector3, c: Vector3): Circle {
  const [bX, bZ, cX, cZ] = [b[0] - x, b[2] - z, c[0] - x, c[2] - z];
  const [bSquare, cSquare] = [bX ** 2 + bZ ** 2, cX ** 2 + cZ ** 2];
  const determinant = 2 * (bX * cZ - bZ * cX);
  const offsetX = (cZ * bSquare - bZ * cSquare) / determinant;
  const offsetZ = (bX * cSquare - cX * bSquare) / determinant;
  return { center: [x + offsetX, z + offsetZ], radius: Math.hypot(offsetX, offsetZ), height };
}
