import { DESCRIPTOR_LENGTH } from "./describe-patch";
import type { Feature } from "./extract-features";

/** Lowe's ratio test. It is loose, because patch alignment verifies every match afterwards. */
const MAX_DISTANCE_RATIO = 0.9;
const MAX_SQUARED_DISTANCE = 0.3;
/** Rectification gives both photos about the same scale. */
const MAX_LEVEL_DIFFERENCE = 1;
const BLOCK_LENGTH = 16;

/** Stops early, with a partial sum, once the distance exceeds `limit`. */
function getSquaredDistance(a: Float32Array, b: Float32Array, limit: number): number {
  let sum = 0;
  for (let start = 0; start < DESCRIPTOR_LENGTH && sum < limit; start += BLOCK_LENGTH) {
    for (let index = start; index < start + BLOCK_LENGTH; index++) {
      const difference = a[index]! - b[index]!;
      sum += difference * difference;
    }
  }
  return sum;
}

/** Pairs features with their nearest neighbours where unambiguous, using each target once. */
export function matchDescriptors(
  sources: Feature[],
  targets: Feature[],
): [source: Feature, target: Feature][] {
  const matchesByTarget = new Map<Feature, { source: Feature; distance: number }>();
  for (const source of sources) {
    let nearest: Feature | null = null;
    let nearestDistance = MAX_SQUARED_DISTANCE;
    let secondDistance = MAX_SQUARED_DISTANCE;
    for (const target of targets) {
      if (Math.abs(source.level - target.level) > MAX_LEVEL_DIFFERENCE) continue;
      const distance = getSquaredDistance(source.descriptor, target.descriptor, secondDistance);
      secondDistance = Math.min(secondDistance, Math.max(distance, nearestDistance));
      if (distance < nearestDistance) {
        nearest = target;
        nearestDistance = distance;
      }
    }
    if (nearest === null || nearestDistance > MAX_DISTANCE_RATIO ** 2 * secondDistance) continue;
    if (nearestDistance < (matchesByTarget.get(nearest)?.distance ?? Infinity)) {
      matchesByTarget.set(nearest, { source, distance: nearestDistance });
    }
  }
  return Array.from(matchesByTarget, ([target, { source }]) => [source, target]);
}
