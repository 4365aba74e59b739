import { range } from "d3-array";
import type { RgbImage } from "../image/raster";

export const UNKNOWN_LABEL = 2;
const MAX_CONTRAST = 255;

/** The largest colour difference across `pixel`, horizontally or vertically. */
function getContrast({ width, data }: RgbImage, pixel: number): number {
  let contrast = 0;
  for (let offset = 3 * pixel; offset < 3 * pixel + 3; offset++) {
    for (const stride of [3, 3 * width]) {
      contrast = Math.max(
        contrast,
        Math.abs((data[offset + stride] ?? 0) - (data[offset - stride] ?? 0)),
      );
    }
  }
  return contrast;
}

/**
 * Watershed segmentation, in place. Known labels spread over the pixels marked `UNKNOWN_LABEL`,
 * lowest contrast first, so that different labels meet on the strongest edge between them.
 */
export function growLabels(image: RgbImage, labels: Uint8Array): void {
  const steps = [-1, 1, -image.width, image.width];
  const queues = range(MAX_CONTRAST + 1).map((): number[] => []);
  for (let pixel = 0; pixel < labels.length; pixel++) {
    if (labels[pixel] !== UNKNOWN_LABEL) continue;
    for (const step of steps) {
      if ((labels[pixel + step] ?? UNKNOWN_LABEL) !== UNKNOWN_LABEL) queues[0]!.push(pixel + step);
    }
  }
  for (const [contrast, queue] of queues.entries()) {
    for (const pixel of queue) {
      for (const step of steps) {
        if (labels[pixel + step] !== UNKNOWN_LABEL) continue;
        labels[pixel + step] = labels[pixel]!;
        queues[Math.max(contrast, getContrast(image, pixel + step))]!.push(pixel + step);
      }
    }
  }
}
