import type { Vector3 } from "../geometry/vector";
import { clamp } from "./sample-grid";

/** A signed distance in dish widths, positive inside a solid. */
export type DistanceField = (point: Vector3) => number;

/** Samples of a distance field. X varies fastest, then Y, then Z. */
export interface Volume {
  /** Sample counts along X, Y and Z. */
  size: Vector3;
  /** Position of the first sample. */
  origin: Vector3;
  spacing: number;
  data: Float32Array;
}

/** Trilinear sample. The border repeats. */
export function sampleVolume({ size, origin, spacing, data }: Volume, point: Vector3): number {
  const x = clamp((point[0] - origin[0]) / spacing, 0, size[0] - 1.001);
  const y = clamp((point[1] - origin[1]) / spacing, 0, size[1] - 1.001);
  const z = clamp((point[2] - origin[2]) / spacing, 0, size[2] - 1.001);
  let value = 0;
  for (let edge = 0; edge < 4; edge++) {
    const layer = (y | 0) + (edge & 1);
    const row = (z | 0) + (edge >> 1);
    const index = (row * size[1] + layer) * size[0] + (x | 0);
    const edgeValue = data[index]! + (x - (x | 0)) * (data[index + 1]! - data[index]!);
    value += (1 - Math.abs(y - layer)) * (1 - Math.abs(z - row)) * edgeValue;
  }
  return value;
}

/** Replaces each sample with the result of `getValue`, which must not keep `point`. */
export function updateVolume(
  { size, origin, spacing, data }: Volume,
  getValue: (point: Vector3, value: number) => number,
): void {
  const point: Vector3 = [...origin];
  for (let row = 0, index = 0; row < size[2]; row++) {
    point[2] = origin[2] + row * spacing;
    for (let layer = 0; layer < size[1]; layer++) {
      point[1] = origin[1] + layer * spacing;
      for (let column = 0; column < size[0]; column++, index++) {
        point[0] = origin[0] + column * spacing;
        data[index] = getValue(point, data[index]!);
      }
    }
  }
}
