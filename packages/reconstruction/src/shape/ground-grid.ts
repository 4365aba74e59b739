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
