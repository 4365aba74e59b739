import type { PerPhoto } from "../calibration/calibration";
import { adjustBundle, GRADUATED_LOSS_SCALES } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import { findTable, labelTableTracks } from "./find-table";
import { findRimHeight, getRimSupport } from "./fit-rim";
import { TARGET_INDICES, type SceneEstimate } from "./scene";
import { selectInliers } from "./triangulate-track";

/** In standard deviations. */
const COARSE_INLIER_ERROR = 8;
const INLIER_ERROR = 4;
/** Below this, the outline is not a level rim, as for a burger without a plate. */
const MIN_RIM_SUPPORT = 0.5;

export interface RefinementTask extends SceneEstimate {
  priors: PerPhoto<CameraPrior>;
}

/** Bundle-adjusts all cameras, adding the table plane and the rim where they exist. */
export function refineScene({ priors, scene, tracks }: RefinementTask): SceneEstimate {
  const bundle = { priors, targetIndices: TARGET_INDICES, tracks };
  const free = adjustBundle(bundle, scene, GRADUATED_LOSS_SCALES.slice(1));

  const leveled = findTable(priors, free, selectInliers(free, tracks, INLIER_ERROR));
  const labeledTracks = labelTableTracks(leveled, selectInliers(free, tracks, COARSE_INLIER_ERROR));
  const onTable = adjustBundle({ ...bundle, tracks: labeledTracks }, leveled);

  const inliers = selectInliers(onTable, labelTableTracks(onTable, tracks), INLIER_ERROR);
  const rimHeight = findRimHeight(priors, onTable.cameras);
  const hasRim = getRimSupport(priors, onTable.cameras, rimHeight) >= MIN_RIM_SUPPORT;
  const withRim = { ...onTable, rimHeight: hasRim ? rimHeight : null };
  return { scene: adjustBundle({ ...bundle, tracks: inliers }, withRim), tracks: inliers };
}
