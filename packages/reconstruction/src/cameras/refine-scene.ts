import { OBLIQUE, type PerPhoto } from "../calibration/calibration";
import { adjustBundle, GRADUATED_LOSS_SCALES } from "./adjust-bundle";
import { alignBaselines } from "./align-baselines";
import type { CameraPrior } from "./camera-prior";
import { findTable, labelTableTracks } from "./find-table";
import { fitRim } from "./fit-rim";
import { isTargetMatched, TARGET_INDICES, type SceneEstimate } from "./scene";
import { COARSE_INLIER_ERROR, INLIER_ERROR, selectInliers } from "./triangulate-track";

export interface RefinementTask extends SceneEstimate {
  priors: PerPhoto<CameraPrior>;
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
  const withRim = fitRim(priors, onTable);
  // A rim may be slightly warped, so it moves the cameras only if nothing better determines them.
  const isGravityKnown = onTable.tableHeight !== null || priors[OBLIQUE].isTiltMeasured;
  const isDetermined =
    isGravityKnown && TARGET_INDICES.every((index) => isTargetMatched(inliers, index));
  const final = adjustBundle({ ...bundle, tracks: inliers }, isDetermined ? onTable : withRim);
  return { scene: { ...final, rimHeight: final.rimHeight ?? withRim.rimHeight }, tracks: inliers };
}
