import type { Vector3 } from "../geometry/vector";
import { blurAxis } from "../grid/blur-grid";
import { clamp } from "../grid/sample-grid";
import type { Volume } from "../grid/volume";
import type { FloatImage } from "../image/raster";
import { CELL_SIZE_WIDTHS, getCellCenter, GRID_SIZE_CELLS } from "./ground-grid";
import type { DistanceField } from "./trace-ray";

/** Columns on the ground grid, trimmed by a field. */
export interface FoodColumns {
  tops: FloatImage;
  bottoms: FloatImage;
  limit: DistanceField;
}

const TRUNCATION_WIDTHS = 1.5 * CELL_SIZE_WIDTHS;
const FOOD_BLUR_CELLS = 1;
/** Empty layers below the table and above the dish, which close the mesh. */
const MARGIN_CELLS = 3;

function getLayerHeight(layer: number): number {
  return (layer + 0.5 - MARGIN_CELLS) * CELL_SIZE_WIDTHS;
}

/** Calls `visit` for each column that is not on the volume's border. */
function forEachColumn(
  { size }: Volume,
  visit: (x: number, z: number, cell: number, firstSample: number) => void,
): void {
  for (let row = MARGIN_CELLS; row < GRID_SIZE_CELLS - MARGIN_CELLS; row++) {
    for (let column = MARGIN_CELLS; column < GRID_SIZE_CELLS - MARGIN_CELLS; column++) {
      visit(
        getCellCenter(column),
        getCellCenter(row),
        row * size[0] + column,
        row * size[0] * size[1] + column,
      );
    }
  }
}

function addFood(volume: Volume, { tops, bottoms, limit }: FoodColumns): void {
  const { size, data } = volume;
  forEachColumn(volume, (x, z, cell, firstSample) => {
    for (let layer = 0; layer < size[1] - MARGIN_CELLS; layer++) {
      const y = getLayerHeight(layer);
      const distance = Math.min(tops.data[cell]! - y, y - bottoms.data[cell]!, y);
      if (distance <= -TRUNCATION_WIDTHS) continue;
      data[firstSample + layer * size[0]] = clamp(
        Math.min(distance, limit([x, y, z])),
        -TRUNCATION_WIDTHS,
        TRUNCATION_WIDTHS,
      );
    }
  });
  blurAxis(data, size[0], 1, FOOD_BLUR_CELLS);
  blurAxis(data, size[1], size[0], FOOD_BLUR_CELLS);
  blurAxis(data, size[2], size[0] * size[1], FOOD_BLUR_CELLS);
}

function addVessel(volume: Volume, vessel: DistanceField): void {
  const { size, data } = volume;
  forEachColumn(volume, (x, z, _cell, firstSample) => {
    for (let layer = 1; layer < size[1] - 1; layer++) {
      const distance = vessel([x, getLayerHeight(layer), z]);
      const sample = firstSample + layer * size[0];
      data[sample] = Math.max(data[sample]!, distance);
      layer += Math.max(0, Math.floor((-distance / 2 - TRUNCATION_WIDTHS) / CELL_SIZE_WIDTHS));
    }
  });
}

/** Samples the union of the food and the vessel. Only the food is blurred, so rims stay crisp. */
export function fuseVolume(
  food: FoodColumns,
  vessel: DistanceField | null,
  layerCount: number,
): Volume {
  const size: Vector3 = [GRID_SIZE_CELLS, layerCount + 2 * MARGIN_CELLS, GRID_SIZE_CELLS];
  const volume: Volume = {
    size,
    origin: [getCellCenter(0), getLayerHeight(0), getCellCenter(0)],
    spacing: CELL_SIZE_WIDTHS,
    data: new Float32Array(size[0] * size[1] * size[2]).fill(-TRUNCATION_WIDTHS),
  };
  addFood(volume, food);
  if (vessel) addVessel(volume, vessel);
  return volume;
}
