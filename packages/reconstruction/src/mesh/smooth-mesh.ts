import type { TriangleMesh } from "./triangle-mesh";

// Taubin's pair of steps: the second restores the volume that the first removes.
const SHRINK_FACTOR = 0.5;
const INFLATE_FACTOR = -0.53;

/** Moves each vertex by `factor` of the way to the mean of its neighbours. */
function relaxVertices({ positions, indices }: TriangleMesh, factor: number): void {
  const sums = new Float32Array(positions.length);
  const neighborCounts = new Uint8Array(positions.length / 3);
  for (let corner = 0; corner < indices.length; corner++) {
    const vertex = indices[corner]!;
    const neighbor = indices[corner % 3 === 2 ? corner - 2 : corner + 1]!;
    for (let axis = 0; axis < 3; axis++)
      sums[3 * vertex + axis]! += positions[3 * neighbor + axis]!;
    neighborCounts[vertex]!++;
  }
  for (let index = 0; index < positions.length; index++) {
    const mean = sums[index]! / neighborCounts[Math.floor(index / 3)]!;
    positions[index]! += factor * (mean - positions[index]!);
  }
}

/** Removes voxel-sized steps from a closed mesh without shrinking it. */
export function smoothMesh(mesh: TriangleMesh, iterationCount: number): TriangleMesh {
  const smoothed = { positions: mesh.positions.slice(), indices: mesh.indices };
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    relaxVertices(smoothed, SHRINK_FACTOR);
    relaxVertices(smoothed, INFLATE_FACTOR);
  }
  return smoothed;
}
