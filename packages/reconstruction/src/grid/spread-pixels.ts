import type { Raster } from "../image/raster";

export const EMPTY = 0;
export const FILLED = 1;
export const BLOCKED = 2;

/** Fills the `EMPTY` pixels of `states` from their nearest `FILLED` pixel, through `copyPixel`. */
export function spreadPixels(
  { width, data: states }: Raster<Uint8Array>,
  copyPixel: (source: number, target: number) => void,
): void {
  const queue = new Uint32Array(states.length);
  let tail = 0;
  for (let pixel = 0; pixel < states.length; pixel++) {
    if (states[pixel] === FILLED) queue[tail++] = pixel;
  }
  const offsets = [-1, 1, -width, width];
  for (let head = 0; head < tail; head++) {
    const pixel = queue[head]!;
    for (const offset of offsets) {
      const neighbor = pixel + offset;
      if (neighbor < 0 || neighbor >= states.length || states[neighbor] !== EMPTY) continue;
      copyPixel(pixel, neighbor);
      states[neighbor] = FILLED;
      queue[tail++] = neighbor;
    }
  }
}
