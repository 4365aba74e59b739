import { isMaskUncertain } from "../segmentation/faint-matte";
import type { TaskPool } from "../workers/task-pool";
import { mapPhotos, TOP, type PerPhoto } from "./calibration";
import { replaceMasks, type CaptureEstimate, type WorkingPhoto } from "./capture-estimate";

/** Makes the masks of which the network was unsure follow a round rim. Returns null if none changes. */
export async function repairRoundVessel(
  { photos, priors, scene }: CaptureEstimate,
  pool: TaskPool,
): Promise<PerPhoto<WorkingPhoto> | null> {
  const areUncertain = mapPhotos(photos, isMaskUncertain);
  const rim = areUncertain.includes(true) ? await pool.run("fitRoundRim", { priors, scene }) : null;
  if (rim === null) return null;
  const masks = await Promise.all(
    mapPhotos(photos, async ({ mask, matte }, index) =>
      areUncertain[index]
        ? pool.run("repairRoundMask", {
            mask,
            matte,
            camera: scene.cameras[index],
            rim,
            isTopView: index === TOP,
          })
        : null,
    ),
  );
  return replaceMasks(photos, masks);
}
