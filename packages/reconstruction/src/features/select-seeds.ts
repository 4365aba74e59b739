import type { Track } from "../cameras/scene";
import { applyHomography, createSimilarity, type Homography } from "../geometry/homography";
import { blurImage } from "../grid/blur-grid";
import { PATCH_RADIUS } from "./align-patch";
import { detectBlobs } from "./detect-blobs";
import { isPatchInRegion, type FeatureImage, type Region } from "./feature-image";
import { warpImage } from "./warp-image";

const DOWNSAMPLING_FACTOR = 3;
/** In downsampled pixels. */
const BLUR_PX = 1.2;
const SEED_SPACING_PX: Record<Region, number> = { dish: 4, background: 7 };
/** In squared intensity levels: a small spot about 40 levels from its surroundings. */
const STRONG_RESPONSE = 16;
/** In photo pixels. Tables are flat and often faint, so their patches are larger. */
const DISH_SAMPLE_SPACING_PX = 1.8;
const TABLE_SAMPLE_SPACING_PX = 3;

/** Maps the centred coordinates of a track's patch to the oblique photo's pixels. */
export function getPatchHomography({ pixel, surface }: Track): Homography {
  return createSimilarity(
    pixel,
    surface === "dish" ? DISH_SAMPLE_SPACING_PX : TABLE_SAMPLE_SPACING_PX,
  );
}

function findSeeds(
  { intensity, mask }: FeatureImage,
  surface: Region,
  minResponse?: number,
): Track[] {
  const width = Math.floor(intensity.width / DOWNSAMPLING_FACTOR);
  const height = Math.floor(intensity.height / DOWNSAMPLING_FACTOR);
  const toPhoto = createSimilarity([0, 0], DOWNSAMPLING_FACTOR);
  const image = blurImage(warpImage(intensity, toPhoto, width, height), BLUR_PX);
  return detectBlobs(image, SEED_SPACING_PX[surface], minResponse)
    .map(([x, y]): Track => ({ pixel: applyHomography(toPhoto, x, y), surface, observations: [] }))
    .filter((seed) => isPatchInRegion(mask, surface, getPatchHomography(seed), PATCH_RADIUS));
}

/** Returns a track without observations for each distinctive patch of the oblique photo. */
export function selectSeeds(image: FeatureImage): Track[] {
  return [...findSeeds(image, "dish"), ...findSeeds(image, "background")];
}

/** Counts the high-contrast spots on the dish, which any other photo of it would show too. */
export function countStrongFeatures(image: FeatureImage): number {
  return findSeeds(image, "dish", STRONG_RESPONSE).length;
}
