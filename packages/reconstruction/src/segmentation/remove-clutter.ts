import { greatest, max, range } from "d3-array";
import { computeSignedDistance } from "../grid/signed-distance";
import { replaceData, type FloatImage, type Mask } from "../image/raster";
import { findComponents, getMeanValue, paintComponent, type Component } from "./find-components";
import { computeCellDistances, downsampleToCells, filterMask, sampleCells } from "./measure-mask";
import type { Matte } from "./segmenter";

// Radii are fractions of the largest circle that fits in the mask.

/** A part narrower than this is a neck or a protrusion. */
const NECK_RADIUS = 0.16;
/** From above, a wider waist also joins two objects. A larger radius cuts it without a stub. */
const MAX_WAIST_RADIUS = 0.3;
const WAIST_CUT_RADIUS = 0.45;
/** From the side, a garnish such as a cherry is also a lobe on a neck, but at most this thick. */
const MAX_GARNISH_RADIUS = 0.32;
/** A protrusion with a lower mean matte is a pattern on the table, not a handle or a skewer. */
const MIN_PROTRUSION_MATTE = 200;
const MIN_CORE_CELL_COUNT = 8;

/** Returns the regions that remain after eroding by `radius` cells. */
function findCores(depths: FloatImage, radius: number): Component[] {
  const data = new Uint8Array(depths.data.map((depth) => Number(depth > radius)));
  return findComponents(replaceData(depths, data), 1).filter(
    ({ pixels }) => pixels.length >= MIN_CORE_CELL_COUNT,
  );
}

/** Returns the smallest erosion, wider than a neck, that splits the mask further. */
function findWaistRadius(depths: FloatImage, maxDepth: number): number | undefined {
  const coreCount = findCores(depths, NECK_RADIUS * maxDepth).length;
  return range(NECK_RADIUS * maxDepth, MAX_WAIST_RADIUS * maxDepth).find(
    (radius) => findCores(depths, radius).length > coreCount,
  );
}

/** Returns the component's area, weighting each cell by its matte and its closeness to the centre. */
function getCentralArea({ width, height, data }: Matte, { pixels }: Component): number {
  return pixels.reduce((sum, cell) => {
    const offset = Math.hypot((cell % width) / width - 0.5, cell / width / height - 0.5);
    return sum + data[cell]! * (1 - Math.SQRT2 * offset) ** 4;
  }, 0);
}

/** Clears, in place, everything but the central object, also where clutter joins it at a neck. */
export function removeClutter(mask: Mask, matte: Matte, isTopView: boolean): void {
  const depths = computeCellDistances(mask);
  const maxDepth = max(depths.data)!;
  if (maxDepth <= 0) return;
  const waistRadius = isTopView ? findWaistRadius(depths, maxDepth) : undefined;
  const neckRadius = (waistRadius === undefined ? NECK_RADIUS : WAIST_CUT_RADIUS) * maxDepth;
  const maxLobeRadius = isTopView ? (waistRadius ?? neckRadius) : MAX_GARNISH_RADIUS * maxDepth;
  const cellMatte = downsampleToCells(matte);
  const dishCore = greatest(findCores(depths, neckRadius), (core) =>
    getCentralArea(cellMatte, core),
  );
  if (dishCore === undefined) return;

  const coreCoverage = replaceData(depths, new Float32Array(depths.data.length));
  paintComponent(coreCoverage, dishCore, 1);
  const coreDistances = computeSignedDistance(coreCoverage);
  // In cells beyond the body of the dish, which is its core dilated again.
  const getOverhang = (pixel: number): number =>
    -sampleCells(coreDistances, mask, pixel) - neckRadius;
  for (const protrusion of findComponents(
    filterMask(mask, (pixel) => getOverhang(pixel) > 1),
    1,
  )) {
    const isPartOfDish =
      !protrusion.touchesBorder &&
      getMeanValue(matte, protrusion) >= MIN_PROTRUSION_MATTE &&
      protrusion.pixels.some((pixel) => getOverhang(pixel) < 2) &&
      protrusion.pixels.every((pixel) => sampleCells(depths, mask, pixel) <= maxLobeRadius);
    if (!isPartOfDish) paintComponent(mask, protrusion, 0);
  }
}
