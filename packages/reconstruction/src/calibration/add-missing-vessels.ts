import { getTangentErrors } from "../cameras/epipolar-tangents";
import { fitVisibleRim, isRoundFromAbove } from "../cameras/fit-round-rim";
import { getMaskOutline, type Outline } from "../cameras/outline";
import type { Scene } from "../cameras/scene";
import type { Mask } from "../image/raster";
import { isMaskUncertain } from "../segmentation/faint-matte";
import { countBorderPixels } from "../segmentation/measure-mask";
import { recoverVessel } from "../segmentation/recover-vessel";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { FRONT, mapPhotos, OBLIQUE, TOP, type PerPhoto, type PhotoIndex } from "./calibration";
import { replaceMasks, type CaptureEstimate, type WorkingPhoto } from "./capture-estimate";
import { checkMaskInFrame } from "./check-photos";

const OUTLINE_TOLERANCE_WIDTHS = 0.025;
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
  return minError > OUTLINE_TOLERANCE_WIDTHS || maxError < -OUTLINE_TOLERANCE_WIDTHS;
}

/** What runs out of the frame is a mat or the table, unless it is round and the dish on it is not. */
function isTopVessel(mask: Mask, { priors, scene: { cameras } }: CaptureEstimate): boolean {
  if (countBorderPixels(mask) === 0) return true;
  return (
    isRoundFromAbove({ camera: cameras[TOP], outline: getMaskOutline(mask) }) &&
    fitVisibleRim(priors, cameras) === null
  );
}

/**
 * Adds the plate to the masks that lack it. `topMask` is what `recoverVessel` found in the top photo.
 * Returns null if no mask changes, and rejects with a `ReconstructionError` if the plate is cut off.
 */
export async function addMissingVessels(
  estimate: CaptureEstimate,
  topMask: Mask | null,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const { photos, priors, scene } = estimate;
  const outlines = mapPhotos(priors, ({ outline }) => outline);
  const isTopNarrower = SIDE_INDICES.some((index) =>
    isOutlineNarrower(outlines, scene, TOP, index),
  );
  const masks: PerPhoto<Mask | null> = [null, null, null];
  if (topMask !== null && isTopVessel(topMask, estimate)) {
    checkMaskInFrame(topMask);
    masks[TOP] = topMask;
    outlines[TOP] = getMaskOutline(topMask);
  }

  const isRimUnconfirmed = scene.rimHeight === null || masks[TOP] !== null;
  const uncertainIndices = SIDE_INDICES.filter(
    (index) => isRimUnconfirmed && isMaskUncertain(photos[index]),
  );
  for (const index of SIDE_INDICES) {
    const isNarrower = isOutlineNarrower(outlines, scene, index, TOP);
    if (!isNarrower && !uncertainIndices.includes(index)) continue;
    const mask = await recoverVessel(photos[index], false, segmenter, pool);
    if (mask !== null && (isNarrower || countBorderPixels(mask) === 0)) {
      checkMaskInFrame(mask);
      masks[index] = mask;
    }
  }

  // What only the top photo shows as an object is a pattern on the table.
  const isVesselFound =
    SIDE_INDICES.some((index) => masks[index] !== null) || (isTopNarrower && masks[TOP] !== null);
  if (!isVesselFound) return null;
  for (const index of uncertainIndices) {
    masks[index] ??= await pool.run("extractFaintMask", photos[index].matte);
  }
  return replaceMasks(photos, masks);
}
