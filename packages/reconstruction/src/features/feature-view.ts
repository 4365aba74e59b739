import type { Camera } from "../geometry/camera";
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

/** A photo as feature matching reads it, with the current estimate of its camera. */
export interface FeatureView {
  intensity: FloatImage;
  mask: Mask;
  camera: Camera;
}

export type Region = "dish" | "background";

export function computeIntensity({ width, height, data }: RgbImage): FloatImage {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] = (data[3 * index]! + data[3 * index + 1]! + data[3 * index + 2]!) / 3;
  }
  return blurImage({ width, height, data: values }, INTENSITY_BLUR_PX);
}

/** Whether the square of half-size `radius`, mapped by `toPhoto`, is in the frame and in `region`. */
export function isPatchInRegion(
  mask: Mask,
  region: Region,
  toPhoto: Homography,
  radius: number,
): boolean {
  return UNIT_SQUARE_CORNERS.every(([u, v]) => {
    const [x, y] = applyHomography(toPhoto, u * radius, v * radius);
    const isInFrame = x >= 0 && y >= 0 && x < mask.width && y < mask.height;
    return isInFrame && isInsideMask(mask, x, y) === (region === "dish");
  });
}
