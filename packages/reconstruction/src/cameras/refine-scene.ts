import type { PerPhoto } from "../calibration/calibration";
import { adjustBundle, GRADUATED_LOSS_SCALES, type Bundle } from "./adjust-bundle";
import { alignBaselines } from "./align-baselines";
import type { CameraPrior } from "./camera-prior";
import { findTable, labelTableTracks, levelFlatTop } from "./find-table";
import { fitRim } from "./fit-rim";
import { isTableMatched, TARGET_INDICES, type Scene, type SceneEstimate } from "./scene";
import { COARSE_INLIER_ERROR, INLIER_ERROR, selectInliers } from "./triangulate-track";

export interface RefinementTask extends SceneEstimate {
  priors: PerPhoto<CameraPrior>;
}

function adjustWithRim(bundle: Bundle, scene: Scene): Scene {
  const { priors, tracks } = bundle;
  const withRim = fitRim(priors, scene);
  // A rim may be slightly warped, so it does not move cameras that the table determines.
  if (isTableMatched(tracks)) {
    return { ...adjustBundle(bundle, scene), rimHeight: withRim.rimHeight };
  }
  const adjusted = adjustBundle(bundle, withRim);
  const hasLevelPlane = adjusted.tableHeight !== null || adjusted.rimHeight !== null;
  return hasLevelPlane ? adjusted : levelFlatTop(priors, adjusted, tracks);
}

/** Bundle-adjusts all cameras, adding the table plane and the rim where they exist. */
export function refineScene({ priors, scene, tracks }: RefinementTask): SceneEstimate {
  const bundle = { priors, targetIndices: TARGET_INDICES, tracks };
  const adjusted = adjustBundle(
    bundle,
    alignBaselines({ ...scene, rimHeight: null }, tracks),
    GRADUATED_LOSS_SCALES.slice(1),
  );

  const leveled = findTable(priors, adjusted, selectInliers(adjusted, tracks, INLIER_ERROR));
  const candidates = selectInliers(adjusted, tracks, COARSE_INLIER_ERROR);
  const onTable = adjustBundle(
    { ...bundle, tracks: labelTableTracks(leveled, candidates) },
    leveled,
  );

  const inliers = selectInliers(onTable, labelTableTracks(onTable, tracks), INLIER_ERROR);
  return { scene: adjustWithRim({ ...bundle, tracks: inliers }, onTable), tracks: inliers };
}
