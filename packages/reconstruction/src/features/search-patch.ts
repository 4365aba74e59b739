import { maxIndex } from "d3-array";
import { composeHomographies, createSimilarity, type Homography } from "../geometry/homography";
import { sumProducts } from "../geometry/sum-products";
import { correlateLine } from "../grid/correlate-line";
import type { FloatImage } from "../image/raster";
import { samplePatch } from "./warp-image";

// Lengths are in patch samples.
const PATCH_SIZE = 11;
const SAMPLE_COUNT = PATCH_SIZE ** 2;
/** A placement this close to the best one belongs to the same peak. */
const PEAK_RADIUS = 2;

export interface SearchResult {
  /** `toTarget`, moved to the best placement. */
  toTarget: Homography;
  correlation: number;
  /** The best correlation outside the peak. */
  rivalCorrelation: number;
}

/** Returns the squared deviation from the mean of the patch at each placement in one row. */
function measureEnergies({ width, data }: FloatImage, top: number): number[] {
  const energies: number[] = [];
  let sum = 0;
  let squareSum = 0;
  for (let column = 0; column < width; column++) {
    for (let row = top; row < top + PATCH_SIZE; row++) {
      const entering = data[row * width + column]!;
      const leaving = column < PATCH_SIZE ? 0 : data[row * width + column - PATCH_SIZE]!;
      sum += entering - leaving;
      squareSum += entering * entering - leaving * leaving;
    }
    if (column >= PATCH_SIZE - 1) energies.push(squareSum - (sum * sum) / SAMPLE_COUNT);
  }
  return energies;
}

/** Returns the normalised cross-correlation of `template` at every placement inside `area`. */
function correlatePatch(template: Float32Array, area: FloatImage): FloatImage {
  const templateMean = template.reduce((sum, value) => sum + value) / SAMPLE_COUNT;
  const centered = template.map((value) => value - templateMean);
  const templateEnergy = sumProducts(centered, centered);
  const width = area.width - PATCH_SIZE + 1;
  const height = area.height - PATCH_SIZE + 1;
  const data = new Float32Array(width * height);
  const kernel = new Float64Array(PATCH_SIZE);
  const productSums = new Float64Array(width);
  for (let top = 0; top < height; top++) {
    productSums.fill(0);
    for (let row = 0; row < PATCH_SIZE; row++) {
      for (let tap = 0; tap < PATCH_SIZE; tap++) kernel[tap] = centered[row * PATCH_SIZE + tap]!;
      correlateLine(area.data, (top + row) * area.width, kernel, productSums, width);
    }
    const energies = measureEnergies(area, top);
    for (let left = 0; left < width; left++) {
      const energy = templateEnergy * energies[left]!;
      data[top * width + left] = energy > 1 ? productSums[left]! / Math.sqrt(energy) : 0;
    }
  }
  return { width, height, data };
}

/** Searches for the source patch within `radiusX` and `radiusY` whole samples of `toTarget`. */
export function searchPatch(
  source: FloatImage,
  toSource: Homography,
  target: FloatImage,
  toTarget: Homography,
  [radiusX, radiusY]: [number, number],
): SearchResult {
  const area = samplePatch(target, toTarget, PATCH_SIZE + 2 * radiusX, PATCH_SIZE + 2 * radiusY);
  const { width, data } = correlatePatch(samplePatch(source, toSource, PATCH_SIZE).data, area);
  const best = maxIndex(data);
  const bestX = best % width;
  const bestY = Math.floor(best / width);
  let rivalCorrelation = 0;
  for (let placement = 0; placement < data.length; placement++) {
    const distance = Math.max(
      Math.abs((placement % width) - bestX),
      Math.abs(Math.floor(placement / width) - bestY),
    );
    if (distance > PEAK_RADIUS) rivalCorrelation = Math.max(rivalCorrelation, data[placement]!);
  }
  return {
    toTarget: composeHomographies(toTarget, createSimilarity([bestX - radiusX, bestY - radiusY])),
    correlation: data[best]!,
    rivalCorrelation,
  };
}
