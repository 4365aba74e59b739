import type { Volume } from "../grid/volume";
import { extractSurface } from "./extract-surface";
import { simplifyMesh } from "./simplify-mesh";
import { smoothMesh } from "./smooth-mesh";
import type { ShadedMesh } from "./triangle-mesh";
import { computeVertexNormals } from "./vertex-normals";

const SMOOTHING_ITERATION_COUNT = 2;
const TRIANGLE_COUNT = 14_000;

/** Returns the closed surface of `volume` within the triangle budget. */
export async function buildMesh(volume: Volume): Promise<ShadedMesh> {
  const surface = smoothMesh(extractSurface(volume), SMOOTHING_ITERATION_COUNT);
  const mesh = await simplifyMesh(surface, TRIANGLE_COUNT);
  return { ...mesh, normals: computeVertexNormals(mesh) };
}
