import { replaceData, type FloatImage, type Mask, type Raster } from "../image/raster";

/** A 4-connected region of a mask. */
export interface Component {
  /** Row-major pixel indices. */
  pixels: Int32Array;
  touchesBorder: boolean;
}

const NEIGHBOR_XS = Int8Array.of(-1, 1, 0, 0);
const NEIGHBOR_YS = Int8Array.of(0, 0, -1, 1);
/** Neither of a mask's values. */
const VISITED = 2;

/** Marks the region around `seed` as `VISITED`, and lists its pixels at the start of `queue`. */
function visitComponent({ width, data }: Mask, seed: number, queue: Int32Array): Component {
  const value = data[seed]!;
  let touchesBorder = false;
  let queueLength = 1;
  queue[0] = seed;
  data[seed] = VISITED;
  for (let head = 0; head < queueLength; head++) {
    const pixel = queue[head]!;
    const x = pixel % width;
    for (let side = 0; side < 4; side++) {
      const neighborX = x + NEIGHBOR_XS[side]!;
      const neighbor = pixel + NEIGHBOR_XS[side]! + NEIGHBOR_YS[side]! * width;
      if (neighborX < 0 || neighborX >= width || neighbor < 0 || neighbor >= data.length) {
        touchesBorder = true;
      } else if (data[neighbor] === value) {
        data[neighbor] = VISITED;
        queue[queueLength++] = neighbor;
      }
    }
  }
  return { pixels: queue.subarray(0, queueLength), touchesBorder };
}

/** Returns the connected regions whose pixels equal `value`. */
export function findComponents(mask: Mask, value: 0 | 1): Component[] {
  const components: Component[] = [];
  const remaining = replaceData(mask, new Uint8Array(mask.data));
  let queue = new Int32Array(mask.data.length);
  let seed = remaining.data.indexOf(value);
  while (seed >= 0) {
    const component = visitComponent(remaining, seed, queue);
    components.push(component);
    queue = queue.subarray(component.pixels.length);
    seed = remaining.data.indexOf(value, seed);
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
