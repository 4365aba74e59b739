import { bisect, cumsum, range } from "d3-array";
import { addScaledVector, normalizeVector, type Vector3 } from "../geometry/vector";
import { getAreaNormal, getVector, type ShadedMesh } from "../mesh/triangle-mesh";

/** A point of the surface with its normal. */
export interface Surfel {
  position: Vector3;
  normal: Vector3;
}

const LIFT_WIDTHS = 0.04;
/** Steps of a three-dimensional low-discrepancy sequence. */
const SEQUENCE_STEPS: Vector3 = [0.8191725134, 0.6710436067, 0.5497004779];

/** Returns surfels spread evenly over the surface; any leading part of the list is spread too. */
export function sampleSurfels(mesh: ShadedMesh, count: number): Surfel[] {
  const areaSums = cumsum(range(mesh.indices.length / 3), (triangle) =>
    Math.hypot(...getAreaNormal(mesh, triangle)),
  );
  return range(count).map((index) => {
    const [areaFraction, u, v] = SEQUENCE_STEPS.map((step) => (index * step) % 1) as Vector3;
    const triangle = bisect(areaSums, areaFraction * areaSums.at(-1)!);
    const weights = [1 - Math.sqrt(u), Math.sqrt(u) * (1 - v), Math.sqrt(u) * v];
    return {
      position: interpolateCorners(mesh.positions, mesh.indices, triangle, weights),
      normal: normalizeVector(interpolateCorners(mesh.normals, mesh.indices, triangle, weights)),
    };
  });
}

function interpolateCorners(
  values: Float32Array,
  indices: Uint32Array,
  triangle: number,
  weights: number[],
): Vector3 {
  return weights.reduce<Vector3>(
    (sum, weight, corner) =>
      addScaledVector(sum, getVector(values, indices[3 * triangle + corner]!), weight),
    [0, 0, 0],
  );
}

/** Distances between lifted points tell the two faces of a thin wall apart. */
export function liftSurfel({ position, normal }: Surfel): Vector3 {
  return addScaledVector(position, normal, LIFT_WIDTHS);
}
