import { MeshoptSimplifier } from "meshoptimizer";
import { getVector, type TriangleMesh } from "./triangle-mesh";

/** Detached parts smaller than this fraction of the mesh's extent are noise. */
const MIN_COMPONENT_FRACTION = 0.06;
/** Large enough that the triangle count alone ends the simplification. */
const MAX_ERROR_FRACTION = 0.05;

/** Drops small detached parts, then collapses edges until `triangleCount` triangles are left. */
export async function simplifyMesh(
  mesh: TriangleMesh,
  triangleCount: number,
): Promise<TriangleMesh> {
  await MeshoptSimplifier.ready;
  const pruned = MeshoptSimplifier.simplifyPrune(
    mesh.indices,
    mesh.positions,
    3,
    MIN_COMPONENT_FRACTION,
  );
  const [simplified] = MeshoptSimplifier.simplify(
    pruned,
    mesh.positions,
    3,
    Math.min(3 * triangleCount, pruned.length),
    MAX_ERROR_FRACTION,
    ["RegularizeLight"],
  );
  const indices = new Uint32Array(simplified);
  const [remap, vertexCount] = MeshoptSimplifier.compactMesh(indices);
  const positions = new Float32Array(3 * vertexCount);
  remap.forEach((target, source) => {
    if (target < vertexCount) positions.set(getVector(mesh.positions, source), 3 * target);
  });
  return { positions, indices };
}
