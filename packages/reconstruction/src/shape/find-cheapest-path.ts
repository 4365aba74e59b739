import { minIndex } from "d3-array";

/** The costs of changing the index between neighbouring columns. */
export interface StepCosts {
  /** For each index gained. */
  rise: number;
  /** For each index lost. */
  descent: number;
  /** No change costs more than this. */
  limit: number;
}

/**
 * Picks one index from each of `columns` so that the sum of their costs is smallest.
 */
export function findCheapestPath(
  columns: Float32Array[],
  { rise, descent, limit }: StepCosts,
): number[] {
  const pathCosts: Float32Array[] = [];
  for (const costs of columns) {
    const arrivals = pathCosts.at(-1)?.slice() ?? new Float32Array(costs.length);
    for (let index = 1; index < arrivals.length; index++) {
      arrivals[index] = Math.min(arrivals[index]!, arrivals[index - 1]! + rise);
    }
    for (let index = arrivals.length - 2; index >= 0; index--) {
      arrivals[index] = Math.min(arrivals[index]!, arrivals[index + 1]! + descent);
    }
    const maxArrival = Math.min(...arrivals) + limit;
    pathCosts.push(costs.map((cost, index) => cost + Math.min(maxArrival, arrivals[index]!)));
  }

  const path: number[] = [];
  for (const costs of pathCosts.reverse()) {
    path.unshift(
      minIndex(costs, (cost, index) => {
        const change = (path[0] ?? index) - index;
        return cost + Math.min(limit, Math.max(change * rise, -change * descent));
      }),
    );
  }
  return path;
}
