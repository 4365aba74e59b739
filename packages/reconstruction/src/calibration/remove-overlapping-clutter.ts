import { getOutlineDistance } from "../cameras/fit-rim";
import { locateTopOutline } from "../cameras/measure-dish";
import { selectDishTracks } from "../cameras/scene";
import { triangulateTrack } from "../cameras/triangulate-track";
import type { Mask } from "../image/raster";
import type { TaskPool } from "../workers/task-pool";
import { FRONT, mapPhotos, OBLIQUE, TOP, type PerPhoto } from "./calibration";
import { replaceMasks, type CaptureEstimate, type WorkingPhoto } from "./capture-estimate";

const DISH_POINT_TOLERANCE_WIDTHS = 0.01;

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
          getOutlineDistance(cameras[index]!, outline, point) < DISH_POINT_TOLERANCE_WIDTHS,
      ),
    );
  const masks: PerPhoto<Mask | null> = [null, null, null];
  // The same clutter may overlap the dish in two photos, so each trimmed mask informs the next.
  for (const index of [TOP, OBLIQUE, FRONT] as const) {
    const view = views[index];
    const otherViews = views.filter((other) => other !== view);
    masks[index] = await pool.run("trimMask", { view, otherViews, dishPoints, tableHeight });
    view.mask = masks[index] ?? view.mask;
  }
  return replaceMasks(photos, masks);
}
