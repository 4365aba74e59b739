import type { FloatImage, Mask, RgbImage } from "../image/raster";
import { getVector, type UnwrappedMesh } from "../mesh/triangle-mesh";
import { interpolateAttribute, rasterizeTriangles } from "../render/rasterize";
import { sampleColorField } from "./color-field";
import { createPainter, type TexturePlan } from "./plan-texture";

export interface BakingTask {
  mesh: UnwrappedMesh;
  plan: TexturePlan;
  /** In shared memory, as `coverage` is: the task writes its rows in place. */
  texture: RgbImage;
  /** Marks the pixels that lie on a chart. */
  coverage: Mask;
  firstRow: number;
  rowCount: number;
}

const STRIP_ROW_COUNT = 12;

/**
 * Lists the covered pixels column by column in short strips. Consecutive texels then stay close on
 * the surface, and share their nearby patches and the photos' cache lines.
 */
function listCoveredFragments({ width, height, data }: FloatImage): number[] {
  const covered: number[] = [];
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    const end = Math.min(height, top + STRIP_ROW_COUNT) * width;
    for (let column = 0; column < width; column++) {
      for (let fragment = top * width + column; fragment < end; fragment += width) {
        if (data[fragment] !== Infinity) covered.push(fragment);
      }
    }
  }
  return covered;
}

export function bakeRows({ mesh, plan, texture, coverage, firstRow, rowCount }: BakingTask): void {
  const atlasPositions = new Float32Array(mesh.positions.length).fill(1);
  for (let vertex = 0; vertex < mesh.uvs.length / 2; vertex++) {
    atlasPositions[3 * vertex] = texture.width * mesh.uvs[2 * vertex]!;
    atlasPositions[3 * vertex + 1] = texture.height * mesh.uvs[2 * vertex + 1]! - firstRow;
  }
  const fragments = rasterizeTriangles(
    { positions: atlasPositions, indices: mesh.indices },
    texture.width,
    rowCount,
  );
  const positions = interpolateAttribute(fragments, mesh.positions, 3);
  const normals = interpolateAttribute(fragments, mesh.normals, 3);
  const paintSurfel = createPainter(plan, "sharp");
  const levels = new Uint8ClampedArray(texture.data.buffer);
  for (const fragment of listCoveredFragments(fragments.depth)) {
    const surfel = {
      position: getVector(positions, fragment),
      normal: getVector(normals, fragment),
    };
    const color = paintSurfel(surfel);
    const correction = sampleColorField(plan.correction, surfel).color;
    const pixel = firstRow * texture.width + fragment;
    for (let channel = 0; channel < 3; channel++)
      levels[3 * pixel + channel] = color[channel]! + correction[channel]!;
    coverage.data[pixel] = 1;
  }
}
