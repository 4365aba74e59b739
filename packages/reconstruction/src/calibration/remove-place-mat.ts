import { fitRaisedRim } from "../cameras/fit-round-rim";
import type { TaskPool } from "../workers/task-pool";
import { TOP, type PerPhoto } from "./calibration";
import { replaceMasks, type CaptureEstimate, type WorkingPhoto } from "./capture-estimate";

const MAX_MAT_HEIGHT_WIDTHS = 0.02;

/**
 * A mat is as flat as a slate, but carries a plate. If `extended` added one to the masks of
 * `initial`, returns the photos with the plate alone. Otherwise returns null.
 */
export async function removePlaceMat(
  initial: CaptureEstimate,
  extended: CaptureEstimate,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const { cameras, rimHeight, tableHeight } = extended.scene;
  if (rimHeight === null || tableHeight === null) return null;
  if (rimHeight - tableHeight > MAX_MAT_HEIGHT_WIDTHS) return null;
  const rim = fitRaisedRim(initial.priors, cameras, tableHeight);
  if (rim === null) return null;
  const topMask = await pool.run("createDiscMask", { circle: rim, camera: cameras[TOP] });
  return replaceMasks(initial.photos, [null, null, topMask]);
}
