import { polygonArea, polygonLength } from "d3-polygon";
import { getMaskHull } from "../geometry/convex-polygon";
import { sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import { replaceData, type FloatImage, type Mask, type Raster } from "../image/raster";

/** Coarse measurements use a grid with cells of this side. */
export const CELL_SIZE_PX = 4;

export function downsampleToCells(raster: Raster<Uint8Array>): Raster<Uint8Array> {
  const width = Math.ceil(raster.width / CELL_SIZE_PX);
  const height = Math.ceil(raster.height / CELL_SIZE_PX);
  const data = new Uint8Array(width * height).map((_, cell) => {
    const x = Math.min(((cell % width) + 0.5) * CELL_SIZE_PX, raster.width - 1);
    const y = Math.min((Math.floor(cell / width) + 0.5) * CELL_SIZE_PX, raster.height - 1);
    return raster.data[y * raster.width + x]!;
  });
  return { width, height, data };
}

/** Returns the distance to the mask's outline on the coarse grid, in cells, positive inside. */
export function computeCellDistances(mask: Mask): FloatImage {
  const cells = downsampleToCells(mask);
  return computeSignedDistance(replaceData(cells, new Float32Array(cells.data)));
}

/** Interpolates the coarse grid `cells` at the row-major index `pixel` of `mask`. */
export function sampleCells(cells: FloatImage, { width }: Mask, pixel: number): number {
  return sampleFloat(
    cells,
    (pixel % width) / CELL_SIZE_PX,
    Math.floor(pixel / width) / CELL_SIZE_PX,
  );
}

/** Returns the pixels of `mask` whose row-major index satisfies `predicate`. */
export function filterMask(mask: Mask, predicate: (pixel: number) => boolean): Mask {
  const data = new Uint8Array(mask.data.length);
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (mask.data[pixel] === 1 && predicate(pixel)) data[pixel] = 1;
  }
  return replaceData(mask, data);
}

export function countMaskPixels({ width, height, data }: Mask): number {
  let count = 0;
  for (let pixel = 0; pixel < width * height; pixel++) count += data[pixel]!;
  return count;
}

/** Returns the length of the mask's contact with the edges of the frame. */
export function countBorderPixels({ width, height, data }: Mask): number {
  let count = 0;
  for (let x = 0; x < width; x++) count += data[x]! + data[(height - 1) * width + x]!;
  for (let y = 0; y < height; y++) count += data[y * width]! + data[(y + 1) * width - 1]!;
  return count;
}

/** Returns the fraction of its convex hull that the mask fills. */
export function measureSolidity(mask: Mask): number {
  const hull = getMaskHull(mask);
  // The hull joins pixel centres, so it lacks a border half a pixel wide.
  return hull.length === 0
    ? 0
    : countMaskPixels(mask) / (polygonArea(hull) + polygonLength(hull) / 2 + 1);
}
