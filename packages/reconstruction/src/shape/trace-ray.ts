import { addScaledVector, getDotProduct, type Vector3 } from "../geometry/vector";
import type { DistanceField } from "../grid/volume";

/** Every dish fits in a sphere of this radius around the origin. */
const SCENE_RADIUS_WIDTHS = 2;
const MIN_DEPTH_WIDTHS = 0.2;
const MIN_STEP_WIDTHS = 0.003;

/**
 * Returns the multiples of `direction` at which a ray first enters the solid and last leaves it or
 * reaches the table, or null if the ray misses the solid.
 */
export function traceRay(
  field: DistanceField,
  origin: Vector3,
  direction: Vector3,
): [entry: number, exit: number] | null {
  const centerDepth = -getDotProduct(origin, direction) / getDotProduct(direction, direction);
  const tableDepth = direction[1] < 0 ? -origin[1] / direction[1] : Infinity;
  const maxDepth = Math.min(tableDepth, centerDepth + SCENE_RADIUS_WIDTHS);
  let depth = Math.max(MIN_DEPTH_WIDTHS, centerDepth - SCENE_RADIUS_WIDTHS);
  let entry: number | null = null;
  let exit = maxDepth;
  let previousDistance = -1;
  let step = 0;
  while (depth < maxDepth) {
    const distance = field(addScaledVector(origin, direction, depth));
    if (distance > 0) entry ??= depth - (step * distance) / (distance - previousDistance);
    previousDistance = distance;
    step = Math.max(MIN_STEP_WIDTHS, Math.abs(distance));
    depth += step;
    if (distance > 0) exit = Math.min(depth, maxDepth);
  }
  return entry === null ? null : [entry, exit];
}
