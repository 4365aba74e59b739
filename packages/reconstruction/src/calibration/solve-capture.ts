import type { CapturePhoto } from "@cloche/domain";
import { createCameraPrior } from "../cameras/camera-prior";
import { estimateCameras } from "../cameras/estimate-cameras";
import { getMaskOutline } from "../cameras/outline";
import { rebaseScene } from "../cameras/rebase-scene";
import { isTableMatched, isTargetMatched, TARGET_INDICES } from "../cameras/scene";
import { countMaskPixels } from "../segmentation/measure-mask";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { mapPhotos, type PerPhoto } from "./calibration";
import {
  checkEstimate,
  checkMasksSupported,
  checkSameDish,
  checkViewpointsDiffer,
} from "./check-estimate";
import {
  addMissingVessels,
  removeOverlappingClutter,
  type CaptureEstimate,
  type WorkingPhoto,
} from "./reconcile-masks";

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

/** Estimates the cameras, corrects the masks with them, and checks the result. */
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

  const initial = await estimateCapture(segmentedPhotos);
  checkViewpointsDiffer(initial);

  const completedPhotos = await addMissingVessels(initial, segmenter, pool);
  const completed =
    completedPhotos === null ? initial : await estimateCapture(completedPhotos, initial);
  checkSameDish(completed);

  let trimmed = completed;
  for (let round = 0; round < TRIMMING_ROUND_COUNT; round++) {
    const photos = await removeOverlappingClutter({ ...trimmed, photos: completed.photos }, pool);
    if (photos === null) break;
    checkMasksSupported(completed.photos, photos);
    trimmed = await estimateCapture(photos, trimmed);
  }
  checkEstimate(trimmed);
  return trimmed;
}
