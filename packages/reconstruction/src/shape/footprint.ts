import { maxIndex } from "d3-array";
import type { Circle } from "../geometry/circle";
import type { Vector2 } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { listOutline, type OutlinePoint } from "../grid/list-outline";
import { clamp } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import type { FloatImage } from "../image/raster";
import { CELL_SIZE_WIDTHS, createGroundGrid, getCellCenter, sampleGroundGrid } from "./ground-grid";

/** The widest level cross-section of a dish. Other cross-sections are insets of it. */
export interface Footprint {
  height: number;
  isRound: boolean;
  /** On the ground grid, the distance from the outline in cells, positive inside. */
  distance: FloatImage;
  /** In world X and Z. */
  outline: OutlinePoint[];
  maxInset: number;
  /** The point with that inset, in world X and Z. */
  center: Vector2;
}

const OUTLINE_POINT_COUNT = 64;
const OUTLINE_BLUR_CELLS = 1.5;

function createFootprint(height: number, distance: FloatImage, isRound: boolean): Footprint {
  const outline = listOutline(distance, OUTLINE_POINT_COUNT).map(
    ({ position, inward }): OutlinePoint => ({
      position: [getCellCenter(position[0] - 0.5), getCellCenter(position[1] - 0.5)],
      inward,
    }),
  );
  const centerCell = maxIndex(distance.data);
  return {
    height,
    isRound,
    distance,
    outline,
    maxInset: Math.max(1, distance.data[centerCell]!) * CELL_SIZE_WIDTHS,
    center: [
      getCellCenter(centerCell % distance.width),
      getCellCenter(Math.floor(centerCell / distance.width)),
    ],
  };
}

export function createRoundFootprint({ center, radius, height }: Circle): Footprint {
  const distance = createGroundGrid(
    (x, z) => (radius - Math.hypot(x - center[0], z - center[1])) / CELL_SIZE_WIDTHS,
  );
  return createFootprint(height, distance, true);
}

/** `getDistance` is positive inside the footprint, and needs to be exact only near its outline. */
export function createFreeFootprint(
  height: number,
  getDistance: (x: number, z: number) => number,
): Footprint {
  const coverage = createGroundGrid((x, z) =>
    clamp(0.5 + getDistance(x, z) / CELL_SIZE_WIDTHS, 0, 1),
  );
  return createFootprint(
    height,
    blurImage(computeSignedDistance(coverage), OUTLINE_BLUR_CELLS),
    false,
  );
}

/** Returns the horizontal distance from the footprint's outline, positive inside. */
export function getInset({ distance }: Footprint, x: number, z: number): number {
  return sampleGroundGrid(distance, x, z) * CELL_SIZE_WIDTHS;
}
