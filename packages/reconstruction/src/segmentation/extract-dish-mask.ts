import { greatest } from "d3-array";
import { createMask, type Mask } from "../image/raster";
import { findComponents, getMeanValue, paintComponent, type Component } from "./find-components";
import {
  CELL_SIZE_PX,
  computeCellDistances,
  countMaskPixels,
  downsampleToCells,
  measureSolidity,
  sampleCells,
} from "./measure-mask";
import { removeClutter } from "./remove-clutter";
import type { Matte } from "./segmenter";

// Matte values are from 0 to 255.
const FOREGROUND_THRESHOLD = 128;
export const FAINT_THRESHOLD = 16;
/** The network is often unsure of part of a plate. A lower threshold can complete it. */
const LOW_THRESHOLDS = [48, FAINT_THRESHOLD];
const MIN_SOLIDITY_GAIN = 0.004;
// A hole is real, as in a cup's handle, only if it is small, definite and near the outline.
const MAX_OPENING_AREA_FRACTION = 0.03;
const MAX_OPENING_MATTE = 20;
/** As a fraction of the square root of the area. */
const MAX_HANDLE_THICKNESS = 0.07;

export interface MaskExtractionTask {
  matte: Matte;
  isTopView: boolean;
}

export function thresholdMatte(
  { width, height, data }: Matte,
  threshold: number = FOREGROUND_THRESHOLD,
): Mask {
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

function selectOpenings(holes: Component[], filledMask: Mask, matte: Matte): Component[] {
  const area = countMaskPixels(filledMask);
  const depths = computeCellDistances(filledMask);
  const maxDepth = (MAX_HANDLE_THICKNESS * Math.sqrt(area)) / CELL_SIZE_PX;
  return holes.filter(
    (hole) =>
      hole.pixels.length < MAX_OPENING_AREA_FRACTION * area &&
      getMeanValue(matte, hole) < MAX_OPENING_MATTE &&
      hole.pixels.some((pixel) => sampleCells(depths, filledMask, pixel) < maxDepth),
  );
}

/** Turns the network's matte into the mask of one solid dish. The mask is empty if there is none. */
export function extractDishMask({ matte, isTopView }: MaskExtractionTask): Mask {
  const mask = thresholdMatte(matte, chooseThreshold(matte));
  const holes = findComponents(mask, 0).filter(({ touchesBorder }) => !touchesBorder);
  for (const hole of holes) paintComponent(mask, hole, 1);
  removeClutter(mask, matte, isTopView);
  for (const opening of selectOpenings(holes, mask, matte)) paintComponent(mask, opening, 0);
  return mask;
}
