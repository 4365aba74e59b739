import { replaceData, type Mask } from "../image/raster";
import { extractDishMask, thresholdMatte } from "./extract-dish-mask";
import { PAINT_DISTANCE_CELLS } from "./inpaint-foreground";
import {
  computeCellDistances,
  countBorderPixels,
  countMaskPixels,
  filterMask,
  measureSolidity,
  sampleCells,
} from "./measure-mask";
import type { Matte } from "./segmenter";

const MIN_AREA_RATIO = 1.04;
/** A vessel is convex from above. From the side, convexity tells a cut-off one from the room. */
const MIN_CONVEX_SOLIDITY = 0.96;

export interface VesselExtractionTask {
  /** The dish as `foodMatte` alone shows it. */
  mask: Mask;
  foodMatte: Matte;
  /** The matte of the photo with the foreground of `foodMatte` painted over. */
  vesselMatte: Matte;
  isTopView: boolean;
}

/** The paint is itself an object to the network, so its margin counts only beside the vessel. */
function mergeMattes(foodMatte: Matte, vesselMatte: Matte): Matte {
  const food = thresholdMatte(foodMatte);
  const foodDepths = computeCellDistances(food);
  const isPainted = (pixel: number): boolean =>
    sampleCells(foodDepths, food, pixel) > -PAINT_DISTANCE_CELLS - 1;
  const vesselDepths = computeCellDistances(
    filterMask(thresholdMatte(vesselMatte), (pixel) => !isPainted(pixel)),
  );
  const isBesideVessel = (pixel: number): boolean =>
    sampleCells(vesselDepths, food, pixel) > -PAINT_DISTANCE_CELLS - 3;
  const data = vesselMatte.data.map((value, pixel) => {
    if (food.data[pixel] === 1) return 255;
    const foodValue = foodMatte.data[pixel]!;
    return value > foodValue && (!isPainted(pixel) || isBesideVessel(pixel)) ? value : foodValue;
  });
  return replaceData(vesselMatte, data);
}

/**
 * From the side, the paint over tall food blends the vessel into the wall behind it. If the matte
 * reaches the frame, this keeps only what is below the middle of `food`.
 */
function removeBackdrop(vesselMatte: Matte, food: Mask): Matte {
  if (countBorderPixels(thresholdMatte(vesselMatte)) === 0) return vesselMatte;
  const middlePixel = (food.data.indexOf(1) + food.data.lastIndexOf(1)) >> 1;
  return replaceData(vesselMatte, new Uint8Array(vesselMatte.data).fill(0, 0, middlePixel));
}

/** Returns the mask of the food with its vessel, or null if `vesselMatte` shows no vessel. */
export function extractVesselMask(task: VesselExtractionTask): Mask | null {
  const { foodMatte, isTopView } = task;
  const vesselMatte = isTopView ? task.vesselMatte : removeBackdrop(task.vesselMatte, task.mask);
  const mask = extractDishMask({ matte: mergeMattes(foodMatte, vesselMatte), isTopView });
  const mustBeConvex = isTopView || countBorderPixels(mask) > 0;
  const isVessel =
    countMaskPixels(mask) > MIN_AREA_RATIO * countMaskPixels(task.mask) &&
    (!mustBeConvex || measureSolidity(mask) > MIN_CONVEX_SOLIDITY);
  return isVessel ? mask : null;
}
