import type { Vector3 } from "../geometry/vector";
import type { Volume } from "../grid/volume";
import { sampleFloat } from "../grid/sample-grid";
import { createFloatImage, type FloatImage } from "../image/raster";

/** The side of a voxel, and of a cell of the ground grid: a level raster centred on the Y axis. */
export const CELL_SIZE_WIDTHS = 1 / 240;
export const GRID_SIZE_CELLS = 288;

/** Converts a world X or Z coordinate to a pixel coordinate. */
export function getGridCoordinate(world: number): number {
  return world / CELL_SIZE_WIDTHS + GRID_SIZE_CELLS / 2;
}

/** Returns the world coordinate of a column's or row's centre. */
export function getCellCenter(index: number): number {
  return (index + 0.5 - GRID_SIZE_CELLS / 2) * CELL_SIZE_WIDTHS;
}

export function createGroundGrid(
  getValue: (x: number, z: number, cell: number) => number,
): FloatImage {
  const grid = createFloatImage(GRID_SIZE_CELLS, GRID_SIZE_CELLS);
  for (let cell = 0; cell < grid.data.length; cell++) {
    const row = Math.floor(cell / GRID_SIZE_CELLS);
    grid.data[cell] = getValue(getCellCenter(cell % GRID_SIZE_CELLS), getCellCenter(row), cell);
  }
  return grid;
}

export function sampleGroundGrid(grid: FloatImage, x: number, z: number): number {
  return sampleFloat(grid, getGridCoordinate(x), getGridCoordinate(z));
}

/** Empty layers below the table and above the dish, which close the mesh. */
const MARGIN_LAYER_COUNT = 3;
const MAX_RADIUS_WIDTHS = 0.57;

/** Returns a volume over the ground grid, from below the table to above `height`. */
export function createDishVolume(spacing: number, height: number): Volume {
  const sideCount = Math.round((GRID_SIZE_CELLS * CELL_SIZE_WIDTHS) / spacing);
  const layerCount = Math.ceil(height / spacing) + 2 * MARGIN_LAYER_COUNT;
  const start = ((1 - sideCount) / 2) * spacing;
  return {
    size: [sideCount, layerCount, sideCount],
    origin: [start, (0.5 - MARGIN_LAYER_COUNT) * spacing, start],
    spacing,
    data: createFloatImage(sideCount, layerCount * sideCount).data,
  };
}

/** Signed distance to a box that stands on the table and keeps clear of a dish volume's border. */
export function getBoundsDistance(point: Vector3, height: number): number {
  const radius = Math.max(Math.abs(point[0]), Math.abs(point[2]));
  return Math.min(point[1], height - point[1], MAX_RADIUS_WIDTHS - radius);
}
