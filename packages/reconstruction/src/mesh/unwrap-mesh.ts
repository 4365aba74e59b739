import * as watlas from "watlas";
import { getVector, type ShadedMesh, type UnwrappedMesh } from "./triangle-mesh";

/** Packing time grows with this resolution. The UVs fit a texture of any size. */
const PACKING_RESOLUTION_PX = 768;
const CHART_PADDING_PX = 1;

/** Charting time grows faster than a mesh's size, so no chart spans two cubes with this side. */
const GROUP_SIZE_WIDTHS = 0.25;

function groupTriangles({ positions, indices }: ShadedMesh): Uint32Array {
  return Uint32Array.from({ length: indices.length / 3 }, (_, triangle) =>
    getVector(positions, indices[3 * triangle]!).reduce(
      (key, coordinate) => 64 * key + (Math.floor(coordinate / GROUP_SIZE_WIDTHS) & 63),
      0,
    ),
  );
}

/** Cuts `mesh` into charts and packs them into the unit square. */
export async function unwrapMesh(mesh: ShadedMesh): Promise<UnwrappedMesh> {
  await watlas.Initialize();
  const atlas = new watlas.Atlas();
  try {
    atlas.addMesh({
      vertexPositionData: mesh.positions,
      vertexCount: mesh.positions.length / 3,
      vertexPositionStride: 3 * Float32Array.BYTES_PER_ELEMENT,
      indexData: mesh.indices,
      indexCount: mesh.indices.length,
      faceMaterialData: groupTriangles(mesh),
    });
    atlas.generate({}, { resolution: PACKING_RESOLUTION_PX, padding: CHART_PADDING_PX });
    return readAtlas(atlas, mesh);
  } finally {
    atlas.delete();
  }
}

function readAtlas(atlas: watlas.Atlas, source: ShadedMesh): UnwrappedMesh {
  const atlasMesh = atlas.getMesh(0);

  const { vertexCount, indexCount } = atlasMesh;
  const mesh = {
    positions: new Float32Array(3 * vertexCount),
    normals: new Float32Array(3 * vertexCount),
    uvs: new Float32Array(2 * vertexCount),
    indices: new Uint32Array(indexCount),
  };
  atlasMesh.getIndexArray(mesh.indices);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const { xref, uv } = atlasMesh.getVertex(vertex);
    mesh.positions.set(getVector(source.positions, xref), 3 * vertex);
    mesh.normals.set(getVector(source.normals, xref), 3 * vertex);
    mesh.uvs.set([uv[0] / atlas.width, uv[1] / atlas.height], 2 * vertex);
  }
  return mesh;
}
