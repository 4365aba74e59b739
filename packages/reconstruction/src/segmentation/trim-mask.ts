import { polygonHull } from "d3-polygon";
import type { CalibratedView } from "../calibration/calibration";
import { sampleRay } from "../cameras/measure-dish";
import { projectPoint } from "../geometry/camera";
import { getHalfPlanes, getMaskHull, getPolygonDistance } from "../geometry/convex-polygon";
import type { Vector2, Vector3 } from "../geometry/vector";
import { sampleFloat } from "../grid/sample-grid";
import { replaceData, type FloatImage, type Mask } from "../image/raster";
import { extractDishMask } from "./extract-dish-mask";
import { findComponents } from "./find-components";
import { growLabels, UNKNOWN_LABEL } from "./grow-labels";
import {
  CELL_SIZE_PX,
  computeCellDistances,
  countMaskPixels,
  filterMask,
  sampleCells,
} from "./measure-mask";

// Lengths are in dish widths unless their name says otherwise.
const RAY_SPACING = 0.015;
/** Allows for errors of the cameras and of the other masks. */
const SUPPORT_TOLERANCE = 0.02;
const BLOCK_SIZE_PX = 12;
const CORE_MARGIN_PX = 2;
const MIN_UNSUPPORTED_AREA_PX = 200;
/** Clutter extends at most this many times its own size into the supported part of the mask. */
const CLUTTER_REACH = 3;

export interface MaskTrimmingTask {
  view: CalibratedView;
  otherViews: CalibratedView[];
  /** Points known to be on the dish. */
  dishPoints: Vector3[];
  tableHeight: number | null;
}

/** How far the ray through a pixel stays outside the space that the dish can occupy. */
type RayGap = (pixel: Vector2) => number;

function createRayGap({ view, otherViews, tableHeight }: MaskTrimmingTask): RayGap {
  const others = otherViews.map(({ camera, mask }) => ({
    camera,
    depths: computeCellDistances(mask),
  }));
  function getGap(point: Vector3): number {
    let gap = tableHeight === null ? 0 : Math.max(tableHeight - point[1], 0);
    for (const { camera, depths } of others) {
      const [x, y, depth] = projectPoint(camera, point);
      const outsidePx = -CELL_SIZE_PX * sampleFloat(depths, x / CELL_SIZE_PX, y / CELL_SIZE_PX);
      gap = Math.max(gap, (outsidePx * Math.abs(depth)) / camera.focalLengthPx);
    }
    return gap;
  }
  return (pixel) => Math.min(...sampleRay(view.camera, pixel, RAY_SPACING).map(getGap));
}

/** Evaluates `getRayGap` once for each block in or near the mask. */
function computeBlockGaps(mask: Mask, getRayGap: RayGap): FloatImage {
  const ownDepths = computeCellDistances(mask);
  const width = Math.ceil(mask.width / BLOCK_SIZE_PX);
  const height = Math.ceil(mask.height / BLOCK_SIZE_PX);
  const data = new Float32Array(width * height).map((_, block) => {
    const x = ((block % width) + 0.5) * BLOCK_SIZE_PX;
    const y = (Math.floor(block / width) + 0.5) * BLOCK_SIZE_PX;
    const outsidePx = -CELL_SIZE_PX * sampleFloat(ownDepths, x / CELL_SIZE_PX, y / CELL_SIZE_PX);
    return outsidePx > 2 * BLOCK_SIZE_PX ? 0 : getRayGap([x, y]);
  });
  return { width, height, data };
}

/**
 * Removes clutter that overlaps the dish in one photo. Pixels that the other photos rule out are
 * background, pixels among the known dish points are dish, and the strongest edge between them
 * divides the rest. Returns null if the other photos support the whole mask.
 */
export function trimMask(task: MaskTrimmingTask): Mask | null {
  const { image, mask, camera } = task.view;
  const getRayGap = createRayGap(task);
  if (getMaskHull(mask).every((vertex) => getRayGap(vertex) <= SUPPORT_TOLERANCE)) return null;

  const gaps = computeBlockGaps(mask, getRayGap);
  const unsupported = filterMask(
    mask,
    (pixel) =>
      sampleFloat(gaps, (pixel % mask.width) / BLOCK_SIZE_PX, pixel / mask.width / BLOCK_SIZE_PX) >
      SUPPORT_TOLERANCE,
  );

  const corePixels = task.dishPoints.map(
    (point) => projectPoint(camera, point).slice(0, 2) as Vector2,
  );
  const coreEdges = getHalfPlanes(polygonHull(corePixels) ?? []);
  const outsideCore = filterMask(
    mask,
    (pixel) =>
      getPolygonDistance(coreEdges, pixel % mask.width, pixel / mask.width) > CORE_MARGIN_PX,
  );
  const suspects = findComponents(outsideCore, 1).filter(
    ({ pixels }) =>
      pixels.filter((pixel) => unsupported.data[pixel] === 1).length >= MIN_UNSUPPORTED_AREA_PX,
  );
  if (suspects.length === 0) return null;

  const labels = mask.data.slice();
  const distances = computeCellDistances(unsupported);
  const reachPx = CLUTTER_REACH * Math.sqrt(countMaskPixels(unsupported));
  for (const pixel of suspects.flatMap(({ pixels }) => [...pixels])) {
    const isInReach = -CELL_SIZE_PX * sampleCells(distances, mask, pixel) < reachPx;
    if (isInReach) labels[pixel] = unsupported.data[pixel] === 1 ? 0 : UNKNOWN_LABEL;
  }
  growLabels(image, labels);
  return extractDishMask({
    matte: replaceData(
      mask,
      labels.map((label) => 255 * label),
    ),
    isTopView: false,
  });
}
