import type { CapturePhoto } from "@cloche/domain";
import { createCameraPrior } from "../cameras/camera-prior";
import { estimateCameras } from "../cameras/estimate-cameras";
import { getMaskOutline } from "../cameras/outline";
import { rebaseScene } from "../cameras/rebase-scene";
import { isTableMatched, isTargetMatched, TARGET_INDICES } from "../cameras/scene";
import { countMaskPixels } from "../segmentation/measure-mask";
import { recoverVessel } from "../segmentation/recover-vessel";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { addMissingVessels } from "./add-missing-vessels";
import { mapPhotos, TOP, type PerPhoto } from "./calibration";
import type { CaptureEstimate, WorkingPhoto } from "./capture-estimate";
import {
  checkEstimate,
  checkMasksSupported,
  checkSameDish,
  checkViewpointsDiffer,
} from "./check-estimate";
import { removeOverlappingClutter } from "./remove-overlapping-clutter";
import { removePlaceMat } from "./remove-place-mat";
import { repairRoundVessel } from "./repair-round-vessel";

/** Clutter disturbs the first cameras, so the masks are trimmed again with the corrected ones. */
const TRIMMING_ROUND_COUNT = 2;
const MAX_AREA_CHANGE = 0.15;

/** Cameras that the table does not determine depend on the outlines, and may be far off. */
function canRefineEstimate(previous: CaptureEstimate, photos: PerPhoto<WorkingPhoto>): boolean {
  if (isTableMatched(previous.tracks)) return true;
  const areaChanges = mapPhotos(photos, ({ mask }, index) =>
    Math.abs(countMaskPixels(mask) / countMaskPixels(previous.photos[index].mask) - 1),
  );
  return (
    Math.max(...areaChanges) < MAX_AREA_CHANGE &&
    TARGET_INDICES.every((index) => isTargetMatched(previous.tracks, index))
  );
}

/**
 * Estimates the cameras and checks the result. The network segments each photo alone; once the
 * cameras are known, the masks correct each other.
 */
export async function solveCapture(
  segmentedPhotos: PerPhoto<WorkingPhoto>,
  readings: PerPhoto<CapturePhoto>,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<CaptureEstimate> {
  async function estimateCapture(
    photos: PerPhoto<WorkingPhoto>,
    previous?: CaptureEstimate,
  ): Promise<CaptureEstimate> {
    const priors = mapPhotos(photos, ({ mask }, index) =>
      createCameraPrior(mask, getMaskOutline(mask), readings[index]),
    );
    if (previous === undefined || !canRefineEstimate(previous, photos)) {
      return { photos, priors, ...(await estimateCameras(photos, priors, pool)) };
    }
    const scene = rebaseScene(previous.scene, previous.priors, priors);
    return {
      photos,
      priors,
      ...(await pool.run("refineScene", { priors, scene, tracks: previous.tracks })),
    };
  }

  /** A correction returns null if it changes no mask. */
  async function applyCorrection(
    estimate: CaptureEstimate,
    photos: PerPhoto<WorkingPhoto> | null,
  ): Promise<CaptureEstimate> {
    return photos === null ? estimate : estimateCapture(photos, estimate);
  }

  // Outlines also agree if all three lack the vessel, so the top photo is always searched for one.
  const [topMask, initial] = await Promise.all([
    recoverVessel(segmentedPhotos[TOP], true, segmenter, pool),
    estimateCapture(segmentedPhotos),
  ]);
  checkViewpointsDiffer(initial);

  const completedPhotos = await addMissingVessels(initial, topMask, segmenter, pool);
  let corrected = await applyCorrection(initial, completedPhotos);
  checkSameDish(corrected);
  if (corrected !== initial) {
    corrected = await applyCorrection(corrected, await removePlaceMat(initial, corrected, pool));
  }
  corrected = await applyCorrection(corrected, await repairRoundVessel(corrected, pool));

  let trimmed = corrected;
  for (let round = 0; round < TRIMMING_ROUND_COUNT; round++) {
    const photos = await removeOverlappingClutter({ ...trimmed, photos: corrected.photos }, pool);
    if (photos === null) break;
    checkMasksSupported(corrected.photos, photos);
    trimmed = await estimateCapture(photos, trimmed);
  }
  checkEstimate(trimmed);
  return trimmed;
}
