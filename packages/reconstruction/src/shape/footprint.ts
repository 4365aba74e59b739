import type { Vector2 } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { listOutline, type OutlinePoint } from "../grid/list-outline";
import { clamp } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import { CELL_SIZE_WIDTHS, createGroundGrid, getCellCenter, sampleGroundGrid } from "./ground-grid";

/** The widest level cross-section of a dish. Other cross-sections are insets of it. */
export interface Footprint {
  height: number;
  /** In world X and Z. */
  outline: OutlinePoint[];
  /** The horizontal distance from the outline, positive inside. */
  getInset(x: number, z: number): number;
  maxInset: number;
}

export interface Circle {
  center: Vector2;
  radius: number;
  height: number;
}

const OUTLINE_POINT_COUNT = 72;
const OUTLINE_BLUR_CELLS = 1.5;

export function createRoundFootprint({ center, radius, height }: Circle): Footprint {
  const outline = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index): OutlinePoint => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const inward: Vector2 = [Math.cos(angle), Math.sin(angle)];
    return { position: [center[0] - radius * inward[0], center[1] - radius * inward[1]], inward };
  });
  const getInset = (x: number, z: number): number =>
    radius - Math.sqrt((x - center[0]) ** 2 + (z - center[1]) ** 2);
  return { height, outline, getInset, maxInset: radius };
}

/** `getDistance` is positive inside the footprint, and needs to be exact only near its outline. */
export function createFreeFootprint(
  height: number,
  getDistance: (x: number, z: number) => number,
): Footprint {
  const coverage = createGroundGrid((x, z) =>
    clamp(0.5 + getDistance(x, z) / CELL_SIZE_WIDTHS, 0, 1),
  );
  const distance = blurImage(computeSignedDistance(coverage), OUTLINE_BLUR_CELLS);
  return {
    height,
    outline: listOutline(distance, OUTLINE_POINT_COUNT).map(({ position, inward }) => ({
      position: [getCellCenter(position[0] - 0.5), getCellCenter(position[1] - 0.5)],
      inward,
    })),
    getInset: (x, z) => sampleGroundGrid(distance, x, z) * CELL_SIZE_WIDTHS,
    maxInset: distance.data.reduce((max, value) => Math.max(max, value), 1) * CELL_SIZE_WIDTHS,
  };
}
