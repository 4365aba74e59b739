import { greatest, sum } from "d3-array";
import { mapPhotos, type PerPhoto } from "../calibration/calibration";
import type { FeatureMatch } from "../features/match-on-plane";
import { adjustBundle, getBundleCost, WIDEST_LOSS_SCALE, type Bundle } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import { createRandomSampler, type RandomSampler } from "./random-sampler";
import {
  selectDishTracks,
  selectOffDishTracks,
  subsampleTracks,
  type Scene,
  type SceneEstimate,
  type TargetIndex,
  type Track,
} from "./scene";
import { orbitCamera } from "./transform-camera";
import {
  COARSE_INLIER_ERROR,
  getTrackError,
  INLIER_ERROR,
  selectInliers,
} from "./triangulate-track";

const MIN_HYPOTHESIS_COUNT = 4;
const MAX_HYPOTHESIS_COUNT = 30;
/** The search ends early once this fraction of the matches agrees. */
const CONSENSUS_FRACTION = 0.7;
/** In dish widths. */
const INITIAL_TABLE_HEIGHT = -0.1;
const SAMPLE_SIZE = 5;
const REFINEMENT_TRACK_COUNT = 60;
/** Matches of one sample agree on the azimuth within about 35 degrees. */
const MIN_AZIMUTH_COSINE = 0.82;
/** Fewer matches than this can agree with a pose by chance. */
export const MIN_INLIER_COUNT = 12;
const MIN_INLIER_FRACTION = 0.2;
/** A pattern around a plate also suggests a turn, but only to a minority of the dish's matches. */
const MIN_MOVED_DISH_FRACTION = 0.5;

export interface PairTask {
  priors: PerPhoto<CameraPrior>;
  targetIndex: TargetIndex;
  matches: FeatureMatch[];
}

/** Of its cameras, only the oblique and the target are estimated. */
export interface PairEstimate extends SceneEstimate {
  /** Whether the dish was turned or moved on the table between the two photos. */
  hasDishMoved: boolean;
  /** The pose that the matches off the dish give alone. */
  onTable: SceneEstimate | null;
}

function createBundle({ priors, targetIndex }: PairTask, tracks: Track[]): Bundle {
  return { priors, targetIndices: [targetIndex], tracks };
}

function createInitialScene({ priors, targetIndex, matches }: PairTask, azimuthRad: number): Scene {
  const cameras = mapPhotos(priors, ({ camera }, index) =>
    index === targetIndex ? orbitCamera(camera, [0, azimuthRad, 0]) : camera,
  );
  const isOnTable = matches.length > 0 && matches.every(({ surface }) => surface === "table");
  return { cameras, rimHeight: null, tableHeight: isOnTable ? INITIAL_TABLE_HEIGHT : null };
}

function createHypothesis(task: PairTask, pickItem: RandomSampler): SceneEstimate {
  const { azimuthRad } = pickItem(task.matches);
  const candidates = task.matches.filter(
    (match) => Math.cos(match.azimuthRad - azimuthRad) > MIN_AZIMUTH_COSINE,
  );
  const sample = Array.from({ length: SAMPLE_SIZE }, () => pickItem(candidates));
  const scene = adjustBundle(createBundle(task, sample), createInitialScene(task, azimuthRad), [
    WIDEST_LOSS_SCALE,
  ]);
  return { scene, tracks: selectInliers(scene, candidates, COARSE_INLIER_ERROR) };
}

function refineHypothesis(task: PairTask, hypothesis: SceneEstimate): SceneEstimate {
  let { scene, tracks } = hypothesis;
  for (const maxError of [COARSE_INLIER_ERROR, INLIER_ERROR]) {
    scene = adjustBundle(
      createBundle(task, subsampleTracks(tracks, REFINEMENT_TRACK_COUNT)),
      scene,
    );
    tracks = selectInliers(scene, task.matches, maxError);
  }
  return { scene, tracks };
}

function getScore(task: PairTask, { scene, tracks }: SceneEstimate): number {
  const support = sum(tracks, (track) => (INLIER_ERROR - getTrackError(scene, track)) ** 2);
  return support - getBundleCost(createBundle(task, []), scene);
}

/** RANSAC with local optimisation. Returns null if too few matches agree with any pose. */
function findConsensus(task: PairTask): SceneEstimate | null {
  const minInlierCount = Math.max(MIN_INLIER_COUNT, MIN_INLIER_FRACTION * task.matches.length);
  if (task.matches.length < minInlierCount) return null;
  const pickItem = createRandomSampler();
  const estimates: SceneEstimate[] = [];
  let bestInlierCount = 0;
  for (let index = 0; index < MAX_HYPOTHESIS_COUNT; index++) {
    const hasConsensus = bestInlierCount > CONSENSUS_FRACTION * task.matches.length;
    if (hasConsensus && index >= MIN_HYPOTHESIS_COUNT) break;
    const hypothesis = createHypothesis(task, pickItem);
    if (hypothesis.tracks.length <= Math.max(bestInlierCount, minInlierCount / 2)) continue;
    const estimate = refineHypothesis(task, hypothesis);
    bestInlierCount = Math.max(bestInlierCount, estimate.tracks.length);
    if (estimate.tracks.length >= minInlierCount) estimates.push(estimate);
  }
  return greatest(estimates, (estimate) => getScore(task, estimate)) ?? null;
}

/** Whether `estimate` agrees with most of the tracks of `part`. */
function explainsTracks(estimate: SceneEstimate, part: SceneEstimate): boolean {
  return selectInliers(estimate.scene, part.tracks, INLIER_ERROR).length > part.tracks.length / 2;
}

/** Estimates the pose of one target relative to the oblique photo, in the frame of the dish. */
export function estimatePair(task: PairTask): PairEstimate {
  const dishMatches = selectDishTracks(task.matches);
  const onDish = findConsensus({ ...task, matches: dishMatches });
  const onTable = findConsensus({ ...task, matches: selectOffDishTracks(task.matches) });
  const parts = [onDish, onTable].filter((part) => part !== null);
  const tracks = parts.flatMap((part) => part.tracks);
  const overall =
    greatest(
      parts.map(({ scene }) =>
        refineHypothesis(task, { scene: { ...scene, tableHeight: null }, tracks }),
      ),
      (estimate) => getScore(task, estimate),
    ) ?? findConsensus(task);
  if (overall === null)
    return {
      scene: createInitialScene({ ...task, matches: [] }, 0),
      tracks: [],
      hasDishMoved: false,
      onTable,
    };

  const hasDishMoved =
    onDish !== null &&
    onDish.tracks.length > MIN_MOVED_DISH_FRACTION * dishMatches.length &&
    !parts.every((part) => explainsTracks(overall, part));
  return { ...(hasDishMoved ? onDish : overall), hasDishMoved, onTable };
}
