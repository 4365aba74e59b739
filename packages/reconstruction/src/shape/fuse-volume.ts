import { blurAxis } from "../grid/blur-grid";
import { clamp } from "../grid/sample-grid";
import type { DistanceField, Volume } from "../grid/volume";
import type { FloatImage } from "../image/raster";
import type { FramedView } from "../stereo/frame-view";
import { CELL_SIZE_WIDTHS, createDishVolume, getCellCenter, GRID_SIZE_CELLS } from "./ground-grid";
import { getHullDistance, measureHullHeight } from "./visual-hull";

/** Heights on the ground grid. A top of -Infinity means that the cell has no food. */
export interface FoodColumns {
  tops: FloatImage;
  bottoms: FloatImage;
}

const TRUNCATION_WIDTHS = 1.5 * CELL_SIZE_WIDTHS;
const HORIZONTAL_BLUR_CELLS = 1.2;
const HULL_MARGIN_WIDTHS = 0.001;
const BORDER_CELLS = 4;

/** Merges a solid into `volume`, one column at a time, skipping what is far from its surface. */
function addSolid(
  { size, origin, spacing, data }: Volume,
  getDistance: (x: number, y: number, z: number, cell: number) => number,
): void {
  for (let row = BORDER_CELLS; row < GRID_SIZE_CELLS - BORDER_CELLS; row++) {
    for (let column = BORDER_CELLS; column < GRID_SIZE_CELLS - BORDER_CELLS; column++) {
      for (let layer = 1; layer < size[1] - 1;) {
        const y = origin[1] + layer * spacing;
        const distance = Math.min(
          y,
          getDistance(getCellCenter(column), y, getCellCenter(row), row * size[0] + column),
        );
        const runLength =
          1 + Math.floor(Math.max(0, Math.abs(distance) - TRUNCATION_WIDTHS) / spacing);
        const runEnd = Math.min(size[1] - 1, layer + runLength);
        if (distance < -TRUNCATION_WIDTHS) layer = runEnd;
        for (; layer < runEnd; layer++) {
          const index = (row * size[1] + layer) * size[0] + column;
          data[index] = clamp(distance, data[index]!, TRUNCATION_WIDTHS);
        }
      }
    }
  }
}

/** Samples the union of the food and the vessel. Only the food is blurred, so rims stay crisp. */
export function fuseVolume(
  views: FramedView[],
  { tops, bottoms }: FoodColumns,
  vessel: DistanceField,
): Volume {
  const volume = createDishVolume(CELL_SIZE_WIDTHS, measureHullHeight(views));
  const { size, data } = volume;
  data.fill(-TRUNCATION_WIDTHS);
  addSolid(volume, (x, y, z, cell) => {
    const distance = Math.min(tops.data[cell]! - y, y - bottoms.data[cell]!);
    if (distance < -TRUNCATION_WIDTHS) return distance;
    return Math.min(distance, getHullDistance(views, [x, y, z]) + HULL_MARGIN_WIDTHS);
  });
  blurAxis(data, size[0], 1, HORIZONTAL_BLUR_CELLS);
  blurAxis(data, size[2], size[0] * size[1], HORIZONTAL_BLUR_CELLS);
  addSolid(volume, (x, y, z) => vessel([x, y, z]));
  return volume;
}
