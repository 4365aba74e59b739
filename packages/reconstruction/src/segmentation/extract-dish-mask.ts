import { greatest } from "d3-array";
import { sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import { createMask, type FloatImage, type Mask } from "../image/raster";
import { findComponents, type Component } from "./find-components";
import type { Matte } from "./segmenter";

const FOREGROUND_THRESHOLD = 128;
/** Distances are computed on a grid with cells of this side. */
const CELL_SIZE_PX = 4;
/** A part narrower than this fraction of the thickest part is a neck or a protrusion. */
const NECK_FRACTION = 0.16;
/** A protrusion with a lower mean matte is a pattern on the table, not a handle or a garnish. */
const MIN_PROTRUSION_MATTE = 200;
/** A hole is real, as in a cup's handle, only if it is this small and its matte is this low. */
const MAX_OPENING_AREA_FRACTION = 0.03;
const MAX_OPENING_MATTE = 20;

function getMeanMatte(matte: Matte, { pixels }: Component): number {
  return pixels.reduce((sum, pixel) => sum + matte.data[pixel]!, 0) / pixels.length;
}

function paintComponent({ data }: Mask | FloatImage, { pixels }: Component, value: 0 | 1): void {
  for (const pixel of pixels) data[pixel] = value;
}

/** Returns the signed distance to the mask's outline on the coarse grid, in cells. */
function computeCellDistances(mask: Mask): FloatImage {
  const width = Math.floor(mask.width / CELL_SIZE_PX);
  const height = Math.floor(mask.height / CELL_SIZE_PX);
  const data = new Float32Array(width * height).map((_, cell) => {
    const x = ((cell % width) + 0.5) * CELL_SIZE_PX;
    const y = (Math.floor(cell / width) + 0.5) * CELL_SIZE_PX;
    return mask.data[y * mask.width + x]!;
  });
  return computeSignedDistance({ width, height, data });
}

/** Returns the component's area, with each cell weighted by its closeness to the image centre. */
function getCentralArea({ width, height }: FloatImage, { pixels }: Component): number {
  return pixels.reduce((sum, cell) => {
    const offset = Math.hypot((cell % width) / width - 0.5, cell / width / height - 0.5);
    return sum + (1 - Math.SQRT2 * offset) ** 4;
  }, 0);
}

/** Clears everything but the central object, also where clutter touches it at a narrow neck. */
function removeClutter(mask: Mask, matte: Matte): void {
  const depths = computeCellDistances(mask);
  const neckRadius = NECK_FRACTION * depths.data.reduce((max, depth) => Math.max(max, depth), 0);
  const isCore = Uint8Array.from(depths.data, (depth) => Number(depth > neckRadius));
  const cores = findComponents({ ...depths, data: isCore }, 1);
  const dishCore = greatest(cores, (core) => getCentralArea(depths, core));
  if (dishCore === undefined) return;

  const dishCoverage = { ...depths, data: new Float32Array(isCore.length) };
  paintComponent(dishCoverage, dishCore, 1);
  const dishCoreDistances = computeSignedDistance(dishCoverage);
  const sampleCells = (cells: FloatImage, pixel: number): number =>
    sampleFloat(cells, (pixel % mask.width) / CELL_SIZE_PX, pixel / mask.width / CELL_SIZE_PX);
  const isProtruding = mask.data.map((value, pixel) =>
    Number(value === 1 && sampleCells(dishCoreDistances, pixel) < -neckRadius - 1),
  );
  for (const protrusion of findComponents({ ...mask, data: isProtruding }, 1)) {
    const isAttached = protrusion.pixels.some(
      (pixel) => sampleCells(dishCoreDistances, pixel) > -neckRadius - 2,
    );
    const hasOwnCore = protrusion.pixels.some((pixel) => sampleCells(depths, pixel) > neckRadius);
    const isUncertain = getMeanMatte(matte, protrusion) < MIN_PROTRUSION_MATTE;
    if (!isAttached || hasOwnCore || isUncertain || protrusion.touchesBorder)
      paintComponent(mask, protrusion, 0);
  }
}

/** Turns the network's matte into the mask of one solid dish. The mask is empty if there is none. */
export function extractDishMask(matte: Matte): Mask {
  const mask = createMask(matte.width, matte.height);
  let area = 0;
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    mask.data[pixel] = matte.data[pixel]! >= FOREGROUND_THRESHOLD ? 1 : 0;
    area += mask.data[pixel]!;
  }
  const holes = findComponents(mask, 0).filter(({ touchesBorder }) => !touchesBorder);
  for (const hole of holes) paintComponent(mask, hole, 1);
  removeClutter(mask, matte);
  for (const hole of holes) {
    const isSmall = hole.pixels.length < MAX_OPENING_AREA_FRACTION * area;
    if (isSmall && getMeanMatte(matte, hole) < MAX_OPENING_MATTE) paintComponent(mask, hole, 0);
  }
  return mask;
}
