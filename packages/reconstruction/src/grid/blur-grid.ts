import { createFloatImage, type FloatImage } from "../image/raster";
import type { Volume } from "./volume";

const KERNEL_RADIUS_SIGMAS = 2.5;

/** Gaussian blur, in place, along the axis of `length` samples that lie `stride` apart. */
export function blurAxis(data: Float32Array, length: number, stride: number, sigma: number): void {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
  const kernel = Float64Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const scale = 1 / kernel.reduce((sum, weight) => sum + weight);
  const line = new Float32Array(length + 2 * radius);
  for (let lineIndex = 0; lineIndex < data.length / length; lineIndex++) {
    const start = Math.floor(lineIndex / stride) * stride * length + (lineIndex % stride);
    // Most of a volume is constant, and a blur changes only what is near a change.
    let firstChange = length;
    let lastChange = -1;
    line[radius] = data[start]!;
    for (let index = 1; index < length; index++) {
      line[radius + index] = data[start + stride * index]!;
      if (line[radius + index] === line[radius + index - 1]) continue;
      firstChange = Math.min(firstChange, index);
      lastChange = index;
    }
    if (lastChange < 0) continue;
    line.fill(line[radius], 0, radius).fill(line[radius + length - 1]!, radius + length);
    const end = Math.min(length, lastChange + radius);
    for (let index = Math.max(0, firstChange - radius); index < end; index++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap]! * line[index + tap]!;
      data[start + stride * index] = scale * sum;
    }
  }
}

/** Gaussian blur of signed floats, which sharp would clip to its integer range. */
export function blurImage({ width, height, data }: FloatImage, sigmaPx: number): FloatImage {
  const blurred = createFloatImage(width, height);
  blurred.data.set(data);
  blurAxis(blurred.data, width, 1, sigmaPx);
  blurAxis(blurred.data, height, width, sigmaPx);
  return blurred;
}

/** Blurs in place. */
export function blurVolume(
  { size, data }: Pick<Volume, "size" | "data">,
  sigmaCells: number,
): void {
  blurAxis(data, size[0], 1, sigmaCells);
  blurAxis(data, size[1], size[0], sigmaCells);
  blurAxis(data, size[2], size[0] * size[1], sigmaCells);
}
