import { composeHomographies, createSimilarity, type Homography } from "../geometry/homography";
import { blurImage } from "../grid/blur-grid";
import { describePatch, findOrientation } from "./describe-patch";
import { detectBlobs } from "./detect-blobs";
import { isPatchInRegion, type FeatureImage, type Region } from "./feature-image";
import { warpImage } from "./warp-image";

const LEVEL_COUNT = 4;
const LEVEL_SCALE = Math.SQRT2;
/** Each level ends with a blur of 1.6 px, part of which it inherits from its source. */
const FIRST_LEVEL_BLUR_PX = 1.5;
const LEVEL_BLUR_PX = 1.13;
const FEATURE_SPACING_PX: Record<Region, number> = { dish: 4, background: 7 };
const FEATURE_RADIUS_PX = 6;

export interface Feature {
  /** Index of the pyramid level; 0 is the finest. */
  level: number;
  /** Orientation in the rectified image. */
  angleRad: number;
  /** From the feature's own centred, oriented and scaled coordinates to the photo's pixels. */
  toPhoto: Homography;
  descriptor: Float32Array;
}

/**
 * Finds features in `region` of the photo after rectifying it to a square of side `sizePx`.
 * Two photos rectified onto the same plane differ by little more than a rotation.
 */
export function extractFeatures(
  { intensity, mask }: FeatureImage,
  region: Region,
  rectifiedToPhoto: Homography,
  sizePx: number,
): Feature[] {
  const features: Feature[] = [];
  const toFinerLevel = createSimilarity([0, 0], LEVEL_SCALE);
  let levelToPhoto = rectifiedToPhoto;
  let image = blurImage(warpImage(intensity, levelToPhoto, sizePx, sizePx), FIRST_LEVEL_BLUR_PX);
  for (let level = 0; level < LEVEL_COUNT; level++) {
    for (const center of detectBlobs(image, FEATURE_SPACING_PX[region])) {
      const uprightToPhoto = composeHomographies(levelToPhoto, createSimilarity(center));
      const isBehindCamera = uprightToPhoto[8] <= 0;
      if (isBehindCamera || !isPatchInRegion(mask, region, uprightToPhoto, FEATURE_RADIUS_PX))
        continue;
      const angleRad = findOrientation(image, center);
      const toPhoto = composeHomographies(levelToPhoto, createSimilarity(center, 1, angleRad));
      features.push({
        level,
        angleRad,
        toPhoto,
        descriptor: describePatch(image, center, angleRad),
      });
    }
    const size = Math.floor(image.width / LEVEL_SCALE);
    image = blurImage(warpImage(image, toFinerLevel, size, size), LEVEL_BLUR_PX);
    levelToPhoto = composeHomographies(levelToPhoto, toFinerLevel);
  }
  return features;
}
