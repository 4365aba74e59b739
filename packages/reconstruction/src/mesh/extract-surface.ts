import type { Vector3 } from "../geometry/vector";
import type { Volume } from "../grid/volume";
import type { TriangleMesh } from "./triangle-mesh";

/** Bit 0, 1 and 2 of a cell corner's index are its offsets along X, Y and Z. */
const CORNER_COUNT = 8;

/** Returns the mean of the zero crossings on a cell's 12 edges, in cell coordinates from 0 to 1. */
function findCellVertex(cornerValues: Float32Array): Vector3 {
  const sum: Vector3 = [0, 0, 0];
  let crossingCount = 0;
  for (let corner = 0; corner < CORNER_COUNT; corner++) {
    for (let axis = 0; axis < 3; axis++) {
      const start = cornerValues[corner]!;
      const end = cornerValues[corner | (1 << axis)]!;
      if (start > 0 === end > 0) continue;
      sum[0] += corner & 1;
      sum[1] += (corner >> 1) & 1;
      sum[2] += corner >> 2;
      sum[axis]! += start / (start - end);
      crossingCount++;
    }
  }
  return [sum[0] / crossingCount, sum[1] / crossingCount, sum[2] / crossingCount];
}

function countInside(data: Float32Array, index: number, strideY: number, strideZ: number): number {
  return (
    (data[index]! > 0 ? 1 : 0) +
    (data[index + strideY]! > 0 ? 1 : 0) +
    (data[index + strideZ]! > 0 ? 1 : 0) +
    (data[index + strideY + strideZ]! > 0 ? 1 : 0)
  );
}

/**
 * Meshes the zero level of `volume` with surface nets. No sample on the volume's border may be
 * positive, and so the mesh is closed.
 */
export function extractSurface({ size, origin, spacing, data }: Volume): TriangleMesh {
  const strides: Vector3 = [1, size[0], size[0] * size[1]];
  const cornerOffsets = Int32Array.from(
    { length: CORNER_COUNT },
    (_, corner) => (corner & 1) + ((corner >> 1) & 1) * strides[1] + (corner >> 2) * strides[2],
  );
  const cornerValues = new Float32Array(CORNER_COUNT);
  const cellVertices = new Uint32Array(data.length);
  const positions: number[] = [];
  const indices: number[] = [];

  /**
   * Adds a quad around each edge that starts at the cell's first corner and crosses the surface.
   */
  function addQuads(cell: number): void {
    const isInside = data[cell]! > 0;
    for (let axis = 0; axis < 3; axis++) {
      if (isInside === data[cell + strides[axis]!]! > 0) continue;
      const first = strides[(axis + (isInside ? 1 : 2)) % 3]!;
      const second = strides[(axis + (isInside ? 2 : 1)) % 3]!;
      const diagonal = cellVertices[cell - first - second]!;
      indices.push(cellVertices[cell]!, cellVertices[cell - first]!, diagonal);
      indices.push(cellVertices[cell]!, diagonal, cellVertices[cell - second]!);
    }
  }

  for (let z = 0; z < size[2] - 1; z++) {
    for (let y = 0; y < size[1] - 1; y++) {
      for (let x = 0, insideCount = 0; x < size[0] - 1; x++) {
        const cell = x + y * strides[1] + z * strides[2];
        // Each count of the four corners at one X serves two cells.
        const previousCount = insideCount;
        insideCount = countInside(data, cell + 1, strides[1], strides[2]);
        if ((previousCount + insideCount) % CORNER_COUNT === 0) continue;
        for (let corner = 0; corner < CORNER_COUNT; corner++)
          cornerValues[corner] = data[cell + cornerOffsets[corner]!]!;
        const vertex = findCellVertex(cornerValues);
        cellVertices[cell] = positions.length / 3;
        positions.push(
          origin[0] + (x + vertex[0]) * spacing,
          origin[1] + (y + vertex[1]) * spacing,
          origin[2] + (z + vertex[2]) * spacing,
        );
        addQuads(cell);
      }
    }
  }
  return { positions: new Float32Array(positions), indices: new Uint32Array(indices) };
}
