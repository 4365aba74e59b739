export const CAPTURE_ANGLES = ["front", "oblique", "top"] as const;

export type CaptureAngle = (typeof CAPTURE_ANGLES)[number];

/** The angle of the optical axis below the horizon that guided capture asks for. */
export const TARGET_ELEVATION_DEG: Record<CaptureAngle, number> = {
  front: 15,
  oblique: 45,
  top: 88,
};

export const DEFAULT_DISH_WIDTH_CM = 26;
export const MIN_CAPTURE_SHORT_SIDE_PX = 1024;

/** Sharpness is measured on a centred square of this fraction of the photo's short side. */
export const SHARPNESS_CROP_FRACTION = 0.7;
/** The side to which that square is resized. */
export const SHARPNESS_SAMPLE_SIZE_PX = 256;
/** A photo whose `measureSharpness` is lower is blurry. */
export const MIN_SHARPNESS = 15;

/** Returns the variance of the Laplacian of the green channel of a square RGBA image. */
export function measureSharpness(rgba: Uint8Array, sizePx: number): number {
  function readGreen(x: number, y: number): number {
    return rgba[(y * sizePx + x) * 4 + 1] ?? 0;
  }
  let sum = 0;
  let squareSum = 0;
  for (let y = 1; y < sizePx - 1; y++) {
    for (let x = 1; x < sizePx - 1; x++) {
      const neighborSum =
        readGreen(x - 1, y) + readGreen(x + 1, y) + readGreen(x, y - 1) + readGreen(x, y + 1);
      const laplacian = neighborSum - 4 * readGreen(x, y);
      sum += laplacian;
      squareSum += laplacian * laplacian;
    }
  }
  const sampleCount = (sizePx - 2) ** 2;
  return squareSum / sampleCount - (sum / sampleCount) ** 2;
}
