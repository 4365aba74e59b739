import { getTangentErrors } from "../cameras/epipolar-tangents";
import { getMaskOutline, type Outline } from "../cameras/outline";
import type { Scene } from "../cameras/scene";
import type { Mask } from "../image/raster";
import { isMaskUncertain } from "../segmentation/faint-matte";
import { recoverVessel } from "../segmentation/recover-vessel";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { FRONT, mapPhotos, OBLIQUE, TOP, type PerPhoto, type PhotoIndex } from "./calibration";
import { replaceMasks, type CaptureEstimate, type WorkingPhoto } from "./capture-estimate";

/** In dish widths. */
const OUTLINE_TOLERANCE = 0.025;
const SIDE_INDICES: PhotoIndex[] = [OBLIQUE, FRONT];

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

/** Adds the plate to the masks that lack it. Returns null if no mask changes. */
export async function addMissingVessels(
  { photos, priors, scene }: CaptureEstimate,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const outlines = mapPhotos(priors, ({ outline }) => outline);
  const isTopNarrower = SIDE_INDICES.some((index) =>
    isOutlineNarrower(outlines, scene, TOP, index),
  );
  // Outlines also agree if all three lack the vessel, so the top photo is always searched.
  const masks: PerPhoto<Mask | null> = [
    null,
    null,
    await recoverVessel(photos[TOP], true, segmenter, pool),
  ];
  outlines[TOP] = getMaskOutline(masks[TOP] ?? photos[TOP].mask);

  const isRimUnconfirmed = scene.rimHeight === null || masks[TOP] !== null;
  const uncertainIndices = SIDE_INDICES.filter(
    (index) => isRimUnconfirmed && isMaskUncertain(photos[index]),
  );
  for (const index of SIDE_INDICES) {
    if (uncertainIndices.includes(index) || isOutlineNarrower(outlines, scene, index, TOP)) {
      masks[index] = await recoverVessel(photos[index], false, segmenter, pool);
    }
  }

  // What no side photo shows as an object is flat: a place mat or a pattern on the table.
  const isVesselFound =
    SIDE_INDICES.some((index) => masks[index] !== null) || (isTopNarrower && masks[TOP] !== null);
  if (!isVesselFound) return null;
  for (const index of uncertainIndices) {
    masks[index] ??= await pool.run("extractFaintMask", photos[index].matte);
  }
  return replaceMasks(photos, masks);
}
