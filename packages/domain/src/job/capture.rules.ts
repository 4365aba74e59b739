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
const SHARPNESS_CROP_FRACTION = 0.7;
/** The side to which that square is resized. */
export const SHARPNESS_SAMPLE_SIZE_PX = 256;
/**
 * A photo whose `measureSharpness` is lower is blurry. Sharp photos score from 4.8 (a smooth soup
 * 5.0), and at most 2.5 after a Gaussian blur of 4 px in 1200.
 */
export const MIN_SHARPNESS = 2.6;

const COARSE_STEP_PX = 4;

/** The variance that rounding to 8 bits and JPEG coding add to a second difference. */
const NOISE_VARIANCE = 1;

/** Returns the variance of the green channel's second difference, `offset` pixel indices apart. */
function measureDetailVariance(rgba: Uint8Array, sizePx: number, offset: number): number {
  let squareSum = 0;
  let sampleCount = 0;
  for (let y = COARSE_STEP_PX; y < sizePx - COARSE_STEP_PX; y += 2) {
    for (let x = COARSE_STEP_PX; x < sizePx - COARSE_STEP_PX; x += 2) {
      const index = (y * sizePx + x) * 4 + 1;
      const difference = rgba[index - offset * 4]! + rgba[index + offset * 4]! - 2 * rgba[index]!;
      squareSum += difference * difference;
      sampleCount++;
    }
  }
  return squareSum / sampleCount;
}

/**
 * Returns the variance of a square RGBA image's fine detail as a percentage of its coarse detail's.
 * The ratio does not depend on exposure or on how busy the dish is. Camera shake blurs along one
 * direction, so the worse of the two axes counts.
 */
export function measureSharpness(rgba: Uint8Array, sizePx: number): number {
  const ratios = [1, sizePx].map((offset) => {
    const fineVariance = measureDetailVariance(rgba, sizePx, offset);
    const coarseVariance = measureDetailVariance(rgba, sizePx, offset * COARSE_STEP_PX);
    return Math.max(0, fineVariance - NOISE_VARIANCE) / (coarseVariance + NOISE_VARIANCE);
  });
  return 100 * Math.min(...ratios);
}

/** Returns the centred square of a photo in which its sharpness is measured. */
export function getSharpnessCrop(
  width: number,
  height: number,
): { left: number; top: number; sidePx: number } {
  const sidePx = Math.ceil(Math.min(width, height) * SHARPNESS_CROP_FRACTION);
  return { left: Math.floor((width - sidePx) / 2), top: Math.floor((height - sidePx) / 2), sidePx };
}
