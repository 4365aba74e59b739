import { greatest } from "d3-array";
import { createMask, type Mask } from "../image/raster";
import { findComponents, getMeanValue, paintComponent } from "./find-components";
import { countMaskPixels, downsampleToCells, measureSolidity } from "./measure-mask";
import { removeClutter } from "./remove-clutter";
import type { Matte } from "./segmenter";

// Matte values are from 0 to 255.
const FOREGROUND_THRESHOLD = 128;
/** The network is often unsure of part of a plate. A lower threshold can complete it. */
const LOW_THRESHOLDS = [48, 16];
const MIN_SOLIDITY_GAIN = 0.004;
/** A hole is real, as in a cup's handle, only if it is this small and its matte is this low. */
const MAX_OPENING_AREA_FRACTION = 0.03;
const MAX_OPENING_MATTE = 20;

export interface MaskExtractionTask {
  matte: Matte;
  isTopView: boolean;
}

function thresholdMatte({ width, height, data }: Matte, threshold: number): Mask {
  const mask = createMask(width, height);
  for (let pixel = 0; pixel < data.length; pixel++)
    mask.data[pixel] = data[pixel]! >= threshold ? 1 : 0;
  return mask;
}

function measureLargestSolidity(matte: Matte, threshold: number): number {
  const mask = thresholdMatte(matte, threshold);
  const largest = greatest(findComponents(mask, 1), ({ pixels }) => pixels.length);
  if (largest === undefined || largest.touchesBorder) return 0;
  mask.data.fill(0);
  paintComponent(mask, largest, 1);
  return measureSolidity(mask);
}

function chooseThreshold(matte: Matte): number {
  const cells = downsampleToCells(matte);
  return greatest(
    [FOREGROUND_THRESHOLD, ...LOW_THRESHOLDS].entries(),
    ([rank, threshold]) => measureLargestSolidity(cells, threshold) - rank * MIN_SOLIDITY_GAIN,
  )![1];
}

/** Turns the network's matte into the mask of one solid dish. The mask is empty if there is none. */
export function extractDishMask({ matte, isTopView }: MaskExtractionTask): Mask {
  const mask = thresholdMatte(matte, chooseThreshold(matte));
  const area = countMaskPixels(mask);
  const holes = findComponents(mask, 0).filter(({ touchesBorder }) => !touchesBorder);
  for (const hole of holes) paintComponent(mask, hole, 1);
  removeClutter(mask, matte, isTopView);
  for (const hole of holes) {
    const isSmall = hole.pixels.length < MAX_OPENING_AREA_FRACTION * area;
    if (isSmall && getMeanValue(matte, hole) < MAX_OPENING_MATTE) paintComponent(mask, hole, 0);
  }
  return mask;
}
