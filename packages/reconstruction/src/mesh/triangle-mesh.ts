import {
  getCrossProduct,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from "../geometry/vector";

/** Triangles wind counter-clockwise when seen from outside. */
export interface TriangleMesh {
  positions: Float32Array<ArrayBuffer>;
  indices: Uint32Array<ArrayBuffer>;
}

/** A mesh whose vertices are split at the seams of its UV atlas. The UV origin is the top left. */
export interface UnwrappedMesh extends TriangleMesh {
  normals: Float32Array<ArrayBuffer>;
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

/** Returns unit normals, averaged over each vertex's triangles by area. */
export function computeVertexNormals({ positions, indices }: TriangleMesh): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let offset = 0; offset < indices.length; offset += 3) {
    const origin = getVector(positions, indices[offset]!);
    const normal = getCrossProduct(
      subtractVectors(getVector(positions, indices[offset + 1]!), origin),
      subtractVectors(getVector(positions, indices[offset + 2]!), origin),
    );
    for (const vertex of indices.subarray(offset, offset + 3)) {
      for (let axis = 0; axis < 3; axis++) normals[3 * vertex + axis]! += normal[axis]!;
    }
  }
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const sum = getVector(normals, vertex);
    // Opposite triangles can cancel out, and glTF forbids a normal of length 0.
    normals.set(Math.hypot(...sum) > 0 ? normalizeVector(sum) : [0, 1, 0], 3 * vertex);
  }
  return normals;
}
