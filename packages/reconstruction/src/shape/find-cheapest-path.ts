import { minIndex } from "d3-array";

/**
 * Picks one index from each of `columns` so that the sum of their costs is smallest. Each step up
 * or down between neighbouring columns adds `riseCost` or `descentCost`.
 */
export function findCheapestPath(
  columns: Float32Array[],
  riseCost: number,
  descentCost: number,
): number[] {
  const pathCosts: Float32Array[] = [];
  for (const costs of columns) {
    const arrivals = pathCosts.at(-1)?.slice() ?? new Float32Array(costs.length);
    for (let index = 1; index < arrivals.length; index++) {
      arrivals[index] = Math.min(arrivals[index]!, arrivals[index - 1]! + riseCost);
    }
    for (let index = arrivals.length - 2; index >= 0; index--) {
      arrivals[index] = Math.min(arrivals[index]!, arrivals[index + 1]! + descentCost);
    }
    pathCosts.push(costs.map((cost, index) => cost + arrivals[index]!));
  }

  const path: number[] = [];
  for (const costs of pathCosts.reverse()) {
    path.unshift(
      minIndex(costs, (cost, index) => {
        const rise = (path[0] ?? index) - index;
        return cost + Math.max(rise * riseCost, -rise * descentCost);
      }),
    );
  }
  return path;
}
