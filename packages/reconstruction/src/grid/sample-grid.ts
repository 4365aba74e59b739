import type { Vector3 } from "../geometry/vector";
import type { FloatImage, RgbImage } from "../image/raster";

/** Keeps the second pixel of an interpolation inside the image. */
const EDGE_MARGIN_PX = 1.001;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Bilinear sample. Pixel centres are at half-integer coordinates, and the border repeats. */
export function sampleFloat({ width, height, data }: FloatImage, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - EDGE_MARGIN_PX);
  const row = clamp(y - 0.5, 0, height - EDGE_MARGIN_PX);
  const index = (row | 0) * width + (column | 0);
  const fraction = column - (column | 0);
  const upper = data[index]! + fraction * (data[index + 1]! - data[index]!);
  const lower = data[index + width]! + fraction * (data[index + width + 1]! - data[index + width]!);
  return upper + (row - (row | 0)) * (lower - upper);
}

/** As `sampleFloat`, for three channels. */
export function sampleColor({ width, height, data }: RgbImage, x: number, y: number): Vector3 {
  const column = clamp(x - 0.5, 0, width - EDGE_MARGIN_PX);
  const row = clamp(y - 0.5, 0, height - EDGE_MARGIN_PX);
  const upper = 3 * ((row | 0) * width + (column | 0));
  const lower = upper + 3 * width;
  const d = (column - (column | 0)) * (row - (row | 0));
  const b = column - (column | 0) - d;
  const c = row - (row | 0) - d;
  const a = 1 - b - c - d;
  return [
    a * data[upper]! + b * data[upper + 3]! + c * data[lower]! + d * data[lower + 3]!,
    a * data[upper + 1]! + b * data[upper + 4]! + c * data[lower + 1]! + d * data[lower + 4]!,
    a * data[upper + 2]! + b * data[upper + 5]! + c * data[lower + 2]! + d * data[lower + 5]!,
  ];
}
