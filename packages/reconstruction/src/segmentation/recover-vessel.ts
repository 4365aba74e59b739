import type { SegmentedPhoto } from "../calibration/calibration";
import type { Mask } from "../image/raster";
import type { TaskPool } from "../workers/task-pool";
import type { Matte, Segmenter } from "./segmenter";

/** A vessel has a simple outline, which needs fewer pixels than that of food. */
const RECOVERY_SIZE_PX = 640;

/**
 * The network often picks the food and leaves out its plate. With the food painted over, the plate
 * is the salient object. Returns the mask of both, or null if no vessel appears.
 */
export async function recoverVessel(
  { image, mask, matte }: SegmentedPhoto & { matte: Matte },
  isTopView: boolean,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<Mask | null> {
  const inpainted = await pool.run("inpaintForeground", { image, matte });
  const vesselMatte = await segmenter.segmentImage(inpainted, RECOVERY_SIZE_PX);
  return pool.run("extractVesselMask", { mask, foodMatte: matte, vesselMatte, isTopView });
}
