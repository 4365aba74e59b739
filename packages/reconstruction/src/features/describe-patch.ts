import { maxIndex } from "d3-array";
import { createSimilarity } from "../geometry/homography";
import type { Vector2 } from "../geometry/vector";
import type { FloatImage } from "../image/raster";
import { samplePatch } from "./warp-image";

const ORIENTATION_BIN_COUNT = 24;
const ORIENTATION_PATCH_SIZE = 12;
const CELLS_PER_SIDE = 4;
const CELL_SIZE = 4;
const CELL_BIN_COUNT = 8;
const SAMPLE_SPACING_PX = 1.5;

export const DESCRIPTOR_LENGTH = CELLS_PER_SIDE ** 2 * CELL_BIN_COUNT;

/** `x` and `y` are relative to the patch centre, and `turn` is the gradient's angle from 0 to 1. */
type GradientVisitor = (x: number, y: number, turn: number, weight: number) => void;

/** Visits the gradients of a square patch, weighted by magnitude and closeness to the centre. */
function visitGradients(
  image: FloatImage,
  center: Vector2,
  angleRad: number,
  size: number,
  visitGradient: GradientVisitor,
): void {
  const toImage = createSimilarity(center, SAMPLE_SPACING_PX, angleRad);
  const { width, data } = samplePatch(image, toImage, size + 2);
  for (let row = 1; row <= size; row++) {
    for (let column = 1; column <= size; column++) {
      const index = row * width + column;
      const gradientX = data[index + 1]! - data[index - 1]!;
      const gradientY = data[index + width]! - data[index - width]!;
      const x = column - (size + 1) / 2;
      const y = row - (size + 1) / 2;
      const falloff = 1 - (2 * (x * x + y * y)) / (size * size);
      const turn = Math.atan2(gradientY, gradientX) / (2 * Math.PI) + 0.5;
      visitGradient(x, y, turn, falloff * Math.sqrt(gradientX * gradientX + gradientY * gradientY));
    }
  }
}

/** Splits `weight` between the two nearest bins of the circular histogram at `offset`. */
function addToHistogram(
  bins: Float32Array,
  offset: number,
  binCount: number,
  turn: number,
  weight: number,
): void {
  const bin = (turn * binCount) | 0;
  const fraction = turn * binCount - bin;
  bins[offset + (bin % binCount)]! += weight * (1 - fraction);
  bins[offset + ((bin + 1) % binCount)]! += weight * fraction;
}

/** Returns the dominant gradient angle around `center`, which turns with the image. */
export function findOrientation(image: FloatImage, center: Vector2): number {
  const bins = new Float32Array(ORIENTATION_BIN_COUNT);
  visitGradients(image, center, 0, ORIENTATION_PATCH_SIZE, (x, y, turn, weight) => {
    const isInDisc = x * x + y * y < (ORIENTATION_PATCH_SIZE / 2) ** 2;
    if (isInDisc) addToHistogram(bins, 0, bins.length, turn, weight);
  });
  const smoothed = bins.map(
    (value, bin) => bins.at(bin - 1)! + 2 * value + bins[(bin + 1) % bins.length]!,
  );
  const peak = maxIndex(smoothed);
  const previous = smoothed.at(peak - 1)!;
  const next = smoothed[(peak + 1) % bins.length]!;
  const parabolaOffset = (previous - next) / (2 * (previous + next - 2 * smoothed[peak]!));
  return (2 * Math.PI * (peak + parabolaOffset)) / bins.length;
}

/** Returns a RootSIFT descriptor: a unit vector of gradient histograms on a 4 x 4 grid. */
export function describePatch(image: FloatImage, center: Vector2, angleRad: number): Float32Array {
  const bins = new Float32Array(DESCRIPTOR_LENGTH);
  let totalWeight = 0;
  visitGradients(image, center, angleRad, CELLS_PER_SIDE * CELL_SIZE, (x, y, turn, weight) => {
    const cellX = x / CELL_SIZE + (CELLS_PER_SIDE - 1) / 2;
    const cellY = y / CELL_SIZE + (CELLS_PER_SIDE - 1) / 2;
    for (let row = cellY | 0; row < Math.min(cellY + 1, CELLS_PER_SIDE); row++) {
      for (let column = cellX | 0; column < Math.min(cellX + 1, CELLS_PER_SIDE); column++) {
        const cellWeight = weight * (1 - Math.abs(cellX - column)) * (1 - Math.abs(cellY - row));
        const offset = (row * CELLS_PER_SIDE + column) * CELL_BIN_COUNT;
        addToHistogram(bins, offset, CELL_BIN_COUNT, turn, cellWeight);
        totalWeight += cellWeight;
      }
    }
  });
  for (let index = 0; index < bins.length; index++)
    bins[index] = Math.sqrt(bins[index]! / totalWeight);
  return bins;
}
