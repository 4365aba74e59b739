import { greatest, range } from "d3-array";
import { glMatrix } from "gl-matrix";
import { FRONT, TOP, type PerPhoto } from "../calibration/calibration";
import type { FeatureImage } from "../features/feature-image";
import { trackSeeds } from "../features/track-seeds";
import type { CameraPrior } from "./camera-prior";
import { fitDishMotion, turnTarget } from "./dish-motion";
import {
  findObservation,
  isTargetMatched,
  selectDishTracks,
  subsampleTracks,
  type Scene,
  type SceneEstimate,
  type Track,
} from "./scene";
import { COARSE_INLIER_ERROR, selectInliers } from "./triangulate-track";

/** Beyond these turns, the front and oblique photos share too little surface to match. */
const CANDIDATE_TURNS_RAD = range(-60, 61, 4).map(glMatrix.toRadian);
const PROBE_COUNT = 60;

export interface FrontTurnTask {
  images: PerPhoto<FeatureImage>;
  priors: PerPhoto<CameraPrior>;
  estimate: SceneEstimate;
}

/**
 * Searches the front photo for the points that the other two photos share, as if the dish had been
 * turned after it was taken. Returns null if no turn makes them match.
 */
export function searchFrontTurn({ images, priors, estimate }: FrontTurnTask): SceneEstimate | null {
  const trackInFrontPhoto = (scene: Scene, seeds: Track[]): Track[] =>
    trackSeeds({ images, priors, scene, seeds }).filter((track) => findObservation(track, FRONT));
  const seeds = selectDishTracks(estimate.tracks).flatMap((track) => {
    const observation = findObservation(track, TOP);
    return observation === undefined ? [] : { ...track, observations: [observation] };
  });
  if (!isTargetMatched(seeds, TOP)) return null;
  const probes = subsampleTracks(seeds, PROBE_COUNT);
  const scene = greatest(
    CANDIDATE_TURNS_RAD.map((turnRad) =>
      turnTarget({ priors, targetIndices: [FRONT], tracks: [] }, estimate.scene, turnRad),
    ),
    (candidate) => trackInFrontPhoto(candidate, probes).length,
  )!;
  const dishTracks = trackInFrontPhoto(scene, seeds);
  if (!isTargetMatched(dishTracks, FRONT)) return null;
  const turned = fitDishMotion({ priors, estimate, targetIndex: FRONT, dishTracks });
  const inliers = selectInliers(turned.scene, dishTracks, COARSE_INLIER_ERROR);
  return isTargetMatched(inliers, FRONT) ? turned : null;
}
