import { replaceData, type Mask } from "../image/raster";
import { extractDishMask, FAINT_THRESHOLD, thresholdMatte } from "./extract-dish-mask";
import { findComponents, paintComponent } from "./find-components";
import { countMaskPixels, downsampleToCells, filterMask } from "./measure-mask";
import type { Matte } from "./segmenter";

/** A certain matte is faint only on its soft edge. */
const MAX_FAINT_FRACTION = 0.03;

/** Whether the matte is faint on a large area in or against the mask, as it often is on a plate. */
export function isMaskUncertain(photo: { mask: Mask; matte: Matte }): boolean {
  const mask = downsampleToCells(photo.mask);
  const matte = downsampleToCells(photo.matte);
  const region = replaceData(mask, mask.data.slice());
  for (const component of findComponents(thresholdMatte(matte, FAINT_THRESHOLD), 1)) {
    if (component.pixels.some((cell) => mask.data[cell] === 1))
      paintComponent(region, component, 1);
  }
  const foreground = thresholdMatte(matte);
  const faint = filterMask(region, (cell) => foreground.data[cell] === 0);
  return countMaskPixels(faint) > MAX_FAINT_FRACTION * countMaskPixels(mask);
}

/** Returns the dish in a side photo, with everything on which `matte` is even faint. */
export function extractFaintMask(matte: Matte): Mask {
  const { data } = thresholdMatte(matte, FAINT_THRESHOLD);
  return extractDishMask({
    matte: replaceData(
      matte,
      data.map((value) => 255 * value),
    ),
    isTopView: false,
  });
}
