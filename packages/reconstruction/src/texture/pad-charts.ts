import type { Mask, RgbImage } from "../image/raster";

/**
 * Extends each chart's colours over the empty pixels around it, so that filtering, mipmaps and JPEG
 * blocks do not darken the seams.
 */
export function padCharts({ texture, coverage }: { texture: RgbImage; coverage: Mask }): void {
  const { width, data } = texture;
  const isFilled = coverage.data.slice();
  const queue = new Uint32Array(isFilled.length);
  let tail = 0;
  for (let pixel = 0; pixel < isFilled.length; pixel++) {
    if (isFilled[pixel] === 1) queue[tail++] = pixel;
  }
  const offsets = [-1, 1, -width, width];
  for (let head = 0; head < tail; head++) {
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
