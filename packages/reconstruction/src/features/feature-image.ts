import { applyHomography, type Homography } from "../geometry/homography";
import type { Vector2 } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { isInsideMask, type FloatImage, type Mask, type RgbImage } from "../image/raster";

/** Suppresses sensor noise, and aliasing when patches are sampled every second pixel. */
const INTENSITY_BLUR_PX = 1.1;
const UNIT_SQUARE_CORNERS: Vector2[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** A photo as feature matching reads it. */
export interface FeatureImage {
  intensity: FloatImage;
  mask: Mask;
}

export type Region = "dish" | "background";

export function computeIntensity({ width, height, data }: RgbImage): FloatImage {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] = (data[3 * index]! + data[3 * index + 1]! + data[3 * index + 2]!) / 3;
  }
  return blurImage({ width, height, data: values }, INTENSITY_BLUR_PX);
}

/** Pixel coordinates outside the frame are in neither region. */
export function isPixelInRegion(mask: Mask, region: Region, x: number, y: number): boolean {
  const isInFrame = x >= 0 && y >= 0 && x < mask.width && y < mask.height;
  return isInFrame && isInsideMask(mask, x, y) === (region === "dish");
}

/** Tests the corners of the square of half-size `radius`, as `toPhoto` maps them. */
export function isPatchInRegion(
  mask: Mask,
  region: Region,
  toPhoto: Homography,
  radius: number,
): boolean {
  return UNIT_SQUARE_CORNERS.every(([u, v]) =>
    isPixelInRegion(mask, region, ...applyHomography(toPhoto, u * radius, v * radius)),
  );
}
