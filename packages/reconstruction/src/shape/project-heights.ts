import { min, range } from "d3-array";
import { intersectLevelPlane, type Camera } from "../geometry/camera";
import { clamp } from "../grid/sample-grid";
import { replaceData, type FloatImage } from "../image/raster";
import { rasterizeTriangles } from "../render/rasterize";
import { createGroundGrid, getGridCoordinate, GRID_SIZE_CELLS } from "./ground-grid";

/** Neighbouring pixels whose heights differ by more lie on two sides of an occluding edge. */
const MAX_STEP_WIDTHS = 0.04;
/** The rasteriser keeps the smallest depth, so heights are measured down from above the dish. */
const CEILING_WIDTHS = 10;
const FILTER_RADIUS_CELLS = 2;
const MAX_SPIKE_WIDTHS = 0.015;

/** A top photo from under about 65 degrees hides the far shoulder of rounded food. */
const MIN_OVERHEAD_SINE = 0.9;
/** The shoulder follows the camera's rays down through these shares of the food's height. */
const SHOULDER_FRACTIONS = range(1, 0.55, -0.06);

/**
 * Turns heights in a photo into heights on the ground grid, -Infinity where there is no food. What
 * the food hides from an overhead camera gets none, which makes its hidden sides vertical.
 */
export function projectHeights(camera: Camera, heights: FloatImage): FloatImage {
  const fractions = -camera.forward[1] < MIN_OVERHEAD_SINE ? SHOULDER_FRACTIONS : [1];
  const depthMaps = fractions.map((fraction) =>
    renderFromAbove(
      camera,
      replaceData(
        heights,
        heights.data.map((height) => fraction * height),
      ),
    ),
  );
  const tops = createGroundGrid(
    (_x, _z, cell) => CEILING_WIDTHS - min(depthMaps, ({ data }) => data[cell])!,
  );
  return trimSpikes(closeCracks(tops));
}

function renderFromAbove(camera: Camera, { width, data }: FloatImage): FloatImage {
  const positions = new Float32Array(3 * data.length);
  const indices: number[] = [];
  data.forEach((height, pixel) => {
    const point = intersectLevelPlane(
      camera,
      (pixel % width) + 0.5,
      Math.floor(pixel / width) + 0.5,
      height,
    );
    if (!point) return;
    positions.set(
      [getGridCoordinate(point[0]), getGridCoordinate(point[2]), CEILING_WIDTHS - height],
      3 * pixel,
    );
    for (const direction of [1, -1]) {
      const triangle = [pixel, pixel + direction, pixel + direction * width];
      if (triangle.every((corner) => Math.abs(data[corner]! - height) < MAX_STEP_WIDTHS))
        indices.push(...triangle);
    }
  });
  const mesh = { positions, indices: new Uint32Array(indices) };
  return rasterizeTriangles(mesh, GRID_SIZE_CELLS, GRID_SIZE_CELLS).depth;
}

/** Replaces each cell with the largest (`sign` 1) or smallest (`sign` -1) value around it. */
function filterExtremes(heights: FloatImage, sign: 1 | -1): FloatImage {
  return [1, GRID_SIZE_CELLS].reduce(
    ({ data }, stride) =>
      createGroundGrid((_x, _z, cell) => {
        let extreme = -Infinity;
        for (let step = -FILTER_RADIUS_CELLS; step <= FILTER_RADIUS_CELLS; step++) {
          extreme = Math.max(
            extreme,
            sign * data[clamp(cell + step * stride, 0, data.length - 1)]!,
          );
        }
        return sign * extreme;
      }),
    heights,
  );
}

/** Fills the narrow gaps behind occluding edges from their lower side, by morphological closing. */
function closeCracks(heights: FloatImage): FloatImage {
  const closed = filterExtremes(filterExtremes(heights, 1), -1);
  return createGroundGrid(
    (_x, _z, cell) => (Number.isFinite(heights.data[cell]) ? heights : closed).data[cell]!,
  );
}

/**
 * Cuts down needles and fins, which stray pixels on occluding edges leave, by morphological
 * opening.
 */
function trimSpikes(heights: FloatImage): FloatImage {
  const opened = filterExtremes(filterExtremes(heights, -1), 1);
  return createGroundGrid((_x, _z, cell) =>
    Math.min(heights.data[cell]!, opened.data[cell]! + MAX_SPIKE_WIDTHS),
  );
}
