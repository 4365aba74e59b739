import { getCrossProduct, subtractVectors, type Vector3 } from "../geometry/vector";

/** Triangles wind counter-clockwise when seen from outside. */
export interface TriangleMesh {
  positions: Float32Array<ArrayBuffer>;
  indices: Uint32Array<ArrayBuffer>;
}

export interface ShadedMesh extends TriangleMesh {
  normals: Float32Array<ArrayBuffer>;
}

/** A mesh whose vertices are split at the seams of its UV atlas. The UV origin is the top left. */
export interface UnwrappedMesh extends ShadedMesh {
  uvs: Float32Array<ArrayBuffer>;
}

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

/** Reads element `index` of packed XYZ or RGB triples. */
export function getVector(values: Float32Array, index: number): Vector3 {
  return [values[3 * index]!, values[3 * index + 1]!, values[3 * index + 2]!];
}

export function getBounds(positions: Float32Array): Bounds {
  const min: Vector3 = [Infinity, Infinity, Infinity];
  const max: Vector3 = [-Infinity, -Infinity, -Infinity];
  positions.forEach((value, index) => {
    min[index % 3] = Math.min(min[index % 3]!, value);
    max[index % 3] = Math.max(max[index % 3]!, value);
  });
  return { min, max };
}

/** Returns the triangle's normal, with a length of twice its area. */
export function getAreaNormal({ positions, indices }: TriangleMesh, triangle: number): Vector3 {
  const origin = getVector(positions, indices[3 * triangle]!);
  return getCrossProduct(
    subtractVectors(getVector(positions, indices[3 * triangle + 1]!), origin),
    subtractVectors(getVector(positions, indices[3 * triangle + 2]!), origin),
  );
}
