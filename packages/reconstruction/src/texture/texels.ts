import { addScaledVector, type Vector3 } from "../geometry/vector";
import { getVector, type UnwrappedMesh } from "../mesh/triangle-mesh";
import { interpolateAttribute, rasterizeTriangles } from "../render/rasterize";

/** The surface behind each pixel of a square texture. */
export interface Texels {
  /** The pixels that lie on a chart. */
  covered: number[];
  positions: Float32Array;
  normals: Float32Array;
}

/** A point of the surface with its normal. */
export interface Surfel {
  position: Vector3;
  normal: Vector3;
}

const LIFT_WIDTHS = 0.04;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function listTexels(mesh: UnwrappedMesh, sizePx: number): Texels {
  const atlasPositions = mesh.positions.map((_, index) =>
    index % 3 === 2 ? 1 : sizePx * mesh.uvs[2 * Math.floor(index / 3) + (index % 3)]!,
  );
  const fragments = rasterizeTriangles({ ...mesh, positions: atlasPositions }, sizePx, sizePx);
  const covered: number[] = [];
  fragments.depth.data.forEach((depth, pixel) => {
    if (depth < Infinity) covered.push(pixel);
  });
  return {
    covered,
    positions: interpolateAttribute(fragments, mesh.positions, 3),
    normals: interpolateAttribute(fragments, mesh.normals, 3),
  };
}

export function getSurfel({ positions, normals }: Texels, texel: number): Surfel {
  return { position: getVector(positions, texel), normal: getVector(normals, texel) };
}

/** Returns surfels spread evenly over the surface; any leading part of the list is spread too. */
export function sampleSurfels(texels: Texels, count: number): Surfel[] {
  return Array.from({ length: count }, (_, index) => {
    const rank = Math.floor(((index * GOLDEN_RATIO) % 1) * texels.covered.length);
    return getSurfel(texels, texels.covered[rank]!);
  });
}

/** Distances between lifted points tell the two faces of a thin wall apart. */
export function liftSurfel({ position, normal }: Surfel): Vector3 {
  return addScaledVector(position, normal, LIFT_WIDTHS);
}
