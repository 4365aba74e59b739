import { composeHomographies, createSimilarity, type Homography } from "../geometry/homography";
import { sampleFloat } from "../grid/sample-grid";
import type { FloatImage } from "../image/raster";

/** Resamples `source`. `toSource` maps the result's pixel coordinates to those of `source`. */
export function warpImage(
  source: FloatImage,
  toSource: Homography,
  width: number,
  height: number,
): FloatImage {
  const [xx, xy, xw, yx, yy, yw, offsetX, offsetY, offsetW] = toSource;
  const data = new Float32Array(width * height);
  let index = 0;
  for (let y = 0.5; y < height; y++) {
    for (let x = 0.5; x < width; x++) {
      const scale = 1 / (xw * x + yw * y + offsetW);
      const sourceX = (xx * x + yx * y + offsetX) * scale;
      data[index++] = sampleFloat(source, sourceX, (xy * x + yy * y + offsetY) * scale);
    }
  }
  return { width, height, data };
}

/** As `warpImage`, with `toSource` taking coordinates relative to the centre of the result. */
export function samplePatch(
  source: FloatImage,
  toSource: Homography,
  width: number,
  height: number = width,
): FloatImage {
  const toCentered = createSimilarity([-width / 2, -height / 2]);
  return warpImage(source, composeHomographies(toSource, toCentered), width, height);
}
