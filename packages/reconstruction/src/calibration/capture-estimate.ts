import type { CameraPrior } from "../cameras/camera-prior";
import type { SceneEstimate } from "../cameras/scene";
import type { FeatureImage } from "../features/feature-image";
import type { Mask } from "../image/raster";
import type { Matte } from "../segmentation/segmenter";
import { mapPhotos, type PerPhoto, type SegmentedPhoto } from "./calibration";

export type WorkingPhoto = SegmentedPhoto & FeatureImage & { matte: Matte };

/** Segmented photos and the cameras estimated from them. */
export interface CaptureEstimate extends SceneEstimate {
  photos: PerPhoto<WorkingPhoto>;
  priors: PerPhoto<CameraPrior>;
}

/** A null mask keeps the photo's own. Returns null if every mask is null. */
export function replaceMasks(
  photos: PerPhoto<WorkingPhoto>,
  masks: PerPhoto<Mask | null>,
): PerPhoto<WorkingPhoto> | null {
  if (masks.every((mask) => mask === null)) return null;
  return mapPhotos(photos, (photo, index) => ({ ...photo, mask: masks[index] ?? photo.mask }));
}
