import { sum } from "d3-array";
import { randomLcg } from "d3-random";
import { mapPhotos, type PerPhoto } from "../calibration/calibration";
import type { FeatureMatch } from "../features/match-on-plane";
import { adjustBundle, getBundleCost, type Bundle } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import type { Scene, TargetIndex, Track } from "./scene";
import { orbitCamera } from "./transform-camera";
import { getTrackError, selectInliers } from "./triangulate-track";

const RANDOM_SEED = 0.5;
const HYPOTHESIS_COUNT = 40;
const SAMPLE_SIZE = 5;
/** Matches of one sample agree on the azimuth within about 35 degrees. */
const MIN_AZIMUTH_COSINE = 0.82;
/** In standard deviations. */
const SAMPLE_LOSS_SCALE = 30;
const COARSE_INLIER_ERROR = 10;
const INLIER_ERROR = 3;
/** Any pose fits this many matches by chance. */
const MIN_INLIER_COUNT = 8;

export interface PairTask {
  priors: PerPhoto<CameraPrior>;
  targetIndex: TargetIndex;
  matches: FeatureMatch[];
}

export interface PairEstimate {
  /** Only the oblique and target cameras are meaningful. */
  scene: Scene;
  inliers: Track[];
}

export function createInitialScene(priors: PerPhoto<CameraPrior>): Scene {
  return { cameras: mapPhotos(priors, ({ camera }) => camera), rimHeight: null, tableHeight: null };
}

/** Fits a pose to a random sample, then to the matches that agree with it. */
function createHypothesis(
  { priors, targetIndex, matches }: PairTask,
  random: () => number,
): PairEstimate {
  const pickMatch = (pool: FeatureMatch[]): FeatureMatch =>
    pool[Math.floor(random() * pool.length)]!;
  const { azimuthRad } = pickMatch(matches);
  const candidates = matches.filter(
    (match) => Math.cos(match.azimuthRad - azimuthRad) > MIN_AZIMUTH_COSINE,
  );
  const sample = Array.from({ length: SAMPLE_SIZE }, () => pickMatch(candidates));
  const bundle: Bundle = { priors, targetIndices: [targetIndex], tracks: sample };

  let scene = createInitialScene(priors);
  scene.cameras[targetIndex] = orbitCamera(scene.cameras[targetIndex], [0, azimuthRad, 0]);
  scene = adjustBundle(bundle, scene, [SAMPLE_LOSS_SCALE]);
  return { scene, inliers: selectInliers(scene, candidates, COARSE_INLIER_ERROR) };
}

/** RANSAC on the pose of one target. Returns null if too few matches agree with any pose. */
export function estimatePair(task: PairTask): PairEstimate | null {
  const { priors, targetIndex, matches } = task;
  if (matches.length < MIN_INLIER_COUNT) return null;
  const bundle: Bundle = { priors, targetIndices: [targetIndex], tracks: [] };
  const random = randomLcg(RANDOM_SEED);
  let best: PairEstimate | null = null;
  let bestCost = 0;
  for (let index = 0; index < HYPOTHESIS_COUNT; index++) {
    let { scene, inliers } = createHypothesis(task, random);
    if (inliers.length < Math.max(MIN_INLIER_COUNT, 0.7 * (best?.inliers.length ?? 0))) continue;
    for (const maxError of [COARSE_INLIER_ERROR, INLIER_ERROR]) {
      const stride = Math.ceil(inliers.length / 60);
      scene = adjustBundle(
        { ...bundle, tracks: inliers.filter((_, index) => index % stride === 0) },
        scene,
      );
      inliers = selectInliers(scene, matches, maxError);
    }
    const reward = sum(inliers, (track) => INLIER_ERROR ** 2 - getTrackError(scene, track) ** 2);
    const cost = getBundleCost(bundle, scene) - reward;
    if (inliers.length >= MIN_INLIER_COUNT && cost < bestCost) {
      best = { scene, inliers };
      bestCost = cost;
    }
    if (index > 5 && best && best.inliers.length > 0.7 * matches.length) break;
  }
  return best;
}
