import type { CameraPrior } from "../cameras/camera-prior";
import { getTangentErrors } from "../cameras/epipolar-tangents";
import { getOutlineDistance } from "../cameras/fit-rim";
import { locateTopOutline } from "../cameras/measure-dish";
import { getMaskOutline, type Outline } from "../cameras/outline";
import { selectDishTracks, type Scene, type SceneEstimate } from "../cameras/scene";
import { triangulateTrack } from "../cameras/triangulate-track";
import type { FeatureImage } from "../features/feature-image";
import type { Mask } from "../image/raster";
import { isMatteUncertain } from "../segmentation/extract-dish-mask";
import { recoverVessel } from "../segmentation/recover-vessel";
import type { Matte, Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import {
  FRONT,
  mapPhotos,
  OBLIQUE,
  TOP,
  type PerPhoto,
  type PhotoIndex,
  type SegmentedPhoto,
} from "./calibration";

// The network segments each photo alone. Once the cameras are known, the masks correct each other.

/** In dish widths. */
const OUTLINE_TOLERANCE = 0.025;
const DISH_POINT_TOLERANCE = 0.01;
const SIDE_INDICES: PhotoIndex[] = [OBLIQUE, FRONT];

export type WorkingPhoto = SegmentedPhoto & FeatureImage & { matte: Matte };

/** Segmented photos and the cameras estimated from them. */
export interface CaptureEstimate extends SceneEstimate {
  photos: PerPhoto<WorkingPhoto>;
  priors: PerPhoto<CameraPrior>;
}

/** Whether the outline of photo `otherIndex` shows that the dish extends beyond that of `index`. */
function isOutlineNarrower(
  outlines: PerPhoto<Outline>,
  { cameras }: Scene,
  index: PhotoIndex,
  otherIndex: PhotoIndex,
): boolean {
  const [minError, maxError] = getTangentErrors(
    cameras[index],
    outlines[index],
    cameras[otherIndex],
    outlines[otherIndex],
  );
  return minError > OUTLINE_TOLERANCE || maxError < -OUTLINE_TOLERANCE;
}

function replaceMasks(
  photos: PerPhoto<WorkingPhoto>,
  masks: PerPhoto<Mask | null>,
): PerPhoto<WorkingPhoto> | null {
  if (masks.every((mask) => mask === null)) return null;
  return mapPhotos(photos, (photo, index) => ({ ...photo, mask: masks[index] ?? photo.mask }));
}

/** Adds the plate to the masks that lack it. Returns null if no mask changes. */
export async function addMissingVessels(
  { photos, priors, scene }: CaptureEstimate,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const outlines = mapPhotos(priors, ({ outline }) => outline);
  const masks: PerPhoto<Mask | null> = [null, null, null];
  // Outlines also agree if all three lack the vessel, but then they have no rim.
  const isVesselDoubtful =
    scene.rimHeight === null ||
    SIDE_INDICES.some((index) => isOutlineNarrower(outlines, scene, TOP, index));
  if (isVesselDoubtful) {
    masks[TOP] = await recoverVessel(photos[TOP], true, segmenter, pool);
    outlines[TOP] = getMaskOutline(masks[TOP] ?? photos[TOP].mask);
  }
  for (const index of SIDE_INDICES) {
    const isDoubtful = isVesselDoubtful && isMatteUncertain(photos[index].matte);
    if (!isDoubtful && !isOutlineNarrower(outlines, scene, index, TOP)) continue;
    masks[index] = await recoverVessel(photos[index], false, segmenter, pool);
  }
  return replaceMasks(photos, masks);
}

/** Removes from each mask what the other two rule out. Returns null if no mask changes. */
export async function removeOverlappingClutter(
  { photos, priors, scene, tracks }: CaptureEstimate,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const { cameras, tableHeight } = scene;
  const views = mapPhotos(photos, (photo, index) => ({ ...photo, camera: cameras[index] }));
  const dishPoints = selectDishTracks(tracks)
    .map((track) => triangulateTrack(scene, track))
    .concat(locateTopOutline(priors, cameras))
    .filter(([, height]) => tableHeight === null || height > tableHeight)
    .filter((point) =>
      priors.every(
        ({ outline }, index) =>
          getOutlineDistance(cameras[index]!, outline, point) < DISH_POINT_TOLERANCE,
      ),
    );
  const masks: PerPhoto<Mask | null> = [null, null, null];
  // The same clutter may overlap the dish in two photos, so each trimmed mask informs the next.
  for (const index of [TOP, ...SIDE_INDICES] as const) {
    const view = views[index];
    const otherViews = views.filter((other) => other !== view);
    masks[index] = await pool.run("trimMask", { view, otherViews, dishPoints, tableHeight });
    view.mask = masks[index] ?? view.mask;
  }
  return replaceMasks(photos, masks);
}
