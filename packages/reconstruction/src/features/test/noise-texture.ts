import { randomLcg } from "d3-random";
import { blurImage } from "../../grid/blur-grid";
import type { FloatImage } from "../../image/raster";

/** Returns a square of seeded blobs around mid-grey. `seed` is from 0 to 1. */
export function createNoiseTexture(sizePx: number, seed: number): FloatImage {
  const getRandom = randomLcg(seed);
  const data = new Float32Array(sizePx ** 2).map(() => 128 + 800 * (getRandom() - 0.5));
  return blurImage({ width: sizePx, height: sizePx, data }, 2);
}
