import { createSimilarity } from "../geometry/homography";
import type { Vector2 } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { PATCH_RADIUS } from "./align-patch";
import { detectBlobs } from "./detect-blobs";
import { isPatchInRegion, type FeatureView, type Region } from "./feature-view";
import { warpImage } from "./warp-image";

const DOWNSAMPLING_FACTOR = 3;
/** In downsampled pixels. */
const BLUR_PX = 1.2;
const SEED_SPACING_PX: Record<Region, number> = { dish: 4, background: 7 };
/** Tables are flat and often faint, so their patches are larger. In photo pixels. */
const SAMPLE_SPACING_PX: Record<Region, number> = { dish: 1.8, background: 3 };

/** A distinctive patch of the oblique photo, to be found in the other two. */
export interface Seed {
  pixel: Vector2;
  region: Region;
  sampleSpacingPx: number;
}

export function selectSeeds({ intensity, mask }: FeatureView): Seed[] {
  const width = Math.floor(intensity.width / DOWNSAMPLING_FACTOR);
  const height = Math.floor(intensity.height / DOWNSAMPLING_FACTOR);
  const toPhoto = createSimilarity([0, 0], DOWNSAMPLING_FACTOR);
  const image = blurImage(warpImage(intensity, toPhoto, width, height), BLUR_PX);
  return (["dish", "background"] as const).flatMap((region) =>
    detectBlobs(image, SEED_SPACING_PX[region])
      .map(([x, y]): Seed => ({
        pixel: [x * DOWNSAMPLING_FACTOR, y * DOWNSAMPLING_FACTOR],
        region,
        sampleSpacingPx: SAMPLE_SPACING_PX[region],
      }))
      .filter(({ pixel, sampleSpacingPx }) =>
        isPatchInRegion(mask, region, createSimilarity(pixel, sampleSpacingPx), PATCH_RADIUS),
      ),
  );
}
