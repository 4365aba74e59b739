import type { Matte } from "../segmenter";

const SIZE_PX = 600;

export type Disc = [x: number, y: number, radius: number, matte: number];
export const PLATE: Disc = [300, 300, 150, 255];

/** Later discs cover earlier ones. */
export function paintDiscs(discs: Disc[]): Matte {
  const data = new Uint8Array(SIZE_PX ** 2);
  for (const [x, y, radius, value] of discs) {
    for (let pixel = 0; pixel < data.length; pixel++) {
      if (((pixel % SIZE_PX) - x) ** 2 + (pixel / SIZE_PX - y) ** 2 < radius ** 2)
        data[pixel] = value;
    }
  }
  return { width: SIZE_PX, height: SIZE_PX, data };
}
