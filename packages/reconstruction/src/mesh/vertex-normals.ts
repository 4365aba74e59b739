import { getDotProduct, normalizeVector, type Vector3 } from "../geometry/vector";
import { getAreaNormal, getVector, type TriangleMesh } from "./triangle-mesh";

const SMOOTHING_ITERATION_COUNT = 2;
/** Neighbours whose normals differ by more than about 40 degrees are on two sides of an edge. */
const MIN_SMOOTHING_COSINE = 0.75;

function addToVector(values: Float32Array, index: number, addend: Vector3): void {
  for (let axis = 0; axis < 3; axis++) values[3 * index + axis]! += addend[axis]!;
}

function normalizeVectors(values: Float32Array): void {
  for (let index = 0; index < values.length / 3; index++) {
    const sum = getVector(values, index);
    // Opposite triangles can cancel out, and glTF forbids a normal of length 0.
    values.set(getDotProduct(sum, sum) > 0 ? normalizeVector(sum) : [0, 1, 0], 3 * index);
  }
}

/** Returns unit normals, smoothed so that the viewer's lights do not show measuring noise. */
export function computeVertexNormals(mesh: TriangleMesh): Float32Array<ArrayBuffer> {
  const { indices } = mesh;
  const normals = new Float32Array(mesh.positions.length);
  for (const [corner, vertex] of indices.entries()) {
    addToVector(normals, vertex, getAreaNormal(mesh, Math.floor(corner / 3)));
  }
  normalizeVectors(normals);
  for (let iteration = 0; iteration < SMOOTHING_ITERATION_COUNT; iteration++) {
    const previous = normals.slice();
    for (const [corner, vertex] of indices.entries()) {
      const neighbor = getVector(previous, indices[corner % 3 === 2 ? corner - 2 : corner + 1]!);
      const cosine = getDotProduct(neighbor, getVector(previous, vertex));
      if (cosine > MIN_SMOOTHING_COSINE) addToVector(normals, vertex, neighbor);
    }
    normalizeVectors(normals);
  }
  return normals;
}
