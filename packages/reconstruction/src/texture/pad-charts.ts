import type { RgbImage } from "../image/raster";

/**
 * Extends each chart's colours over the empty pixels around it, so that filtering, mipmaps and JPEG
 * blocks do not darken the seams.
 */
export function padCharts({ width, height, data }: RgbImage, covered: number[]): void {
  const isFilled = new Uint8Array(width * height);
  const queue = new Uint32Array(width * height);
  queue.set(covered);
  for (const pixel of covered) isFilled[pixel] = 1;
  const offsets = [-1, 1, -width, width];
  for (let head = 0, tail = covered.length; head < tail; head++) {
    const pixel = queue[head]!;
    for (const offset of offsets) {
      const neighbor = pixel + offset;
      if (isFilled[neighbor] !== 0) continue;
      for (let channel = 0; channel < 3; channel++)
        data[3 * neighbor + channel] = data[3 * pixel + channel]!;
      isFilled[neighbor] = 1;
      queue[tail++] = neighbor;
    }
  }
}
