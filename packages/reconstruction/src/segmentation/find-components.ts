import type { FloatImage, Mask, Raster } from "../image/raster";

/** A 4-connected region of a mask. */
export interface Component {
  /** Row-major pixel indices. */
  pixels: Int32Array;
  touchesBorder: boolean;
}

/** Returns the connected regions whose pixels equal `value`. */
export function findComponents({ width, data }: Mask, value: 0 | 1): Component[] {
  const components: Component[] = [];
  const isVisited = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  let queueLength = 0;

  function enqueuePixel(pixel: number): void {
    if (data[pixel] !== value || isVisited[pixel] === 1) return;
    isVisited[pixel] = 1;
    queue[queueLength++] = pixel;
  }

  for (let seed = 0; seed < data.length; seed++) {
    const start = queueLength;
    let touchesBorder = false;
    enqueuePixel(seed);
    for (let head = start; head < queueLength; head++) {
      const pixel = queue[head]!;
      const x = pixel % width;
      if (x > 0) enqueuePixel(pixel - 1);
      if (x < width - 1) enqueuePixel(pixel + 1);
      if (pixel >= width) enqueuePixel(pixel - width);
      if (pixel + width < data.length) enqueuePixel(pixel + width);
      touchesBorder ||= x === 0 || x === width - 1 || pixel < width || pixel + width >= data.length;
    }
    if (queueLength > start)
      components.push({ pixels: queue.subarray(start, queueLength), touchesBorder });
  }
  return components;
}

export function paintComponent(
  { data }: Mask | FloatImage,
  { pixels }: Component,
  value: 0 | 1,
): void {
  for (const pixel of pixels) data[pixel] = value;
}

export function getMeanValue({ data }: Raster<Uint8Array>, { pixels }: Component): number {
  return pixels.reduce((sum, pixel) => sum + data[pixel]!, 0) / pixels.length;
}
