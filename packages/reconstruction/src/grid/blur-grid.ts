import { createFloatImage, type FloatImage } from "../image/raster";
import { correlateLine } from "./correlate-line";
import type { Volume } from "./volume";

const KERNEL_RADIUS_SIGMAS = 2.5;

function createKernel(sigma: number): Float64Array {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
  return Float64Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
}

/** Gaussian blur, in place, along the axis of `length` samples that lie `stride` apart. */
export function blurAxis(data: Float32Array, length: number, stride: number, sigma: number): void {
  const kernel = createKernel(sigma);
  const radius = kernel.length >> 1;
  const scale = 1 / kernel.reduce((sum, weight) => sum + weight);
  const line = new Float32Array(length + 2 * radius);
  const sums = new Float64Array(length);
  for (let block = 0; block < data.length; block += stride * length) {
    for (let start = block; start < block + stride; start++) {
      // Most of a volume is constant, and a blur changes only what is near a change.
      const firstValue = data[start]!;
      const lastValue = data[start + stride * (length - 1)]!;
      let firstChange = 1;
      while (firstChange < length && data[start + stride * firstChange] === firstValue)
        firstChange++;
      if (firstChange === length) continue;
      let lastChange = length - 1;
      while (data[start + stride * (lastChange - 1)] === lastValue) lastChange--;

      line.fill(firstValue, 0, radius + firstChange).fill(lastValue, radius + lastChange);
      for (let index = firstChange; index < lastChange; index++) {
        line[radius + index] = data[start + stride * index]!;
      }
      const first = Math.max(0, firstChange - radius);
      const count = Math.min(length, lastChange + radius) - first;
      correlateLine(line, first, kernel, sums.fill(0), count);
      for (let index = 0; index < count; index++) {
        data[start + stride * (first + index)] = scale * sums[index]!;
      }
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
