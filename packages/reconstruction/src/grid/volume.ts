import type { Vector3 } from "../geometry/vector";

/** Samples of a signed distance, positive inside the solid. X varies fastest, then Y, then Z. */
export interface Volume {
  /** Sample counts along X, Y and Z. */
  size: Vector3;
  /** Position of the first sample. */
  origin: Vector3;
  spacing: number;
  data: Float32Array;
}
