import { createFloatImage, type FloatImage } from "../image/raster";

const KERNEL_RADIUS_SIGMAS = 2.5;

/** Gaussian blur, in place, along the axis of `length` samples that lie `stride` apart. */
export function blurAxis(data: Float32Array, length: number, stride: number, sigma: number): void {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
  const kernel = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const kernelSum = kernel.reduce((sum, weight) => sum + weight);
  const line = new Float32Array(length + 2 * radius);
  for (let lineIndex = 0; lineIndex < data.length / length; lineIndex++) {
    const start = Math.floor(lineIndex / stride) * stride * length + (lineIndex % stride);
    for (let index = 0; index < line.length; index++) {
      line[index] = data[start + stride * Math.max(0, Math.min(length - 1, index - radius))]!;
    }
    for (let index = 0; index < length; index++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap]! * line[index + tap]!;
      data[start + stride * index] = sum / kernelSum;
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
