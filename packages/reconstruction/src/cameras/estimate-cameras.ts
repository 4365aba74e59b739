import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { FeatureImage } from "../features/feature-image";
import type { TaskPool } from "../workers/task-pool";
import type { CameraPrior } from "./camera-prior";
import { MIN_INLIER_COUNT, type PairEstimate } from "./estimate-pair";
import { matchPair, SUFFICIENT_INLIER_COUNT } from "./match-pair";
import {
  isTargetMatched,
  selectDishTracks,
  selectOffDishTracks,
  subsampleTracks,
  TARGET_INDICES,
  type SceneEstimate,
  type TargetIndex,
  type Track,
} from "./scene";
import { trackScene } from "./track-scene";

/** Photos that match this easily reach full accuracy with a subset of the seeds. */
const WELL_MATCHED_INLIER_COUNT = 70;
const WELL_MATCHED_SEED_COUNT = 700;

interface EstimationContext {
  images: PerPhoto<FeatureImage>;
  priors: PerPhoto<CameraPrior>;
  pool: TaskPool;
}

function addTracks(
  { images, priors, pool }: EstimationContext,
  { scene, tracks }: SceneEstimate,
  seeds: Track[],
): Promise<SceneEstimate> {
  return trackScene({ images, priors, scene, seeds: [...tracks, ...seeds] }, pool);
}

async function joinPairs(
  context: EstimationContext,
  front: SceneEstimate,
  top: SceneEstimate,
  seeds: Track[],
): Promise<SceneEstimate> {
  const { priors, pool } = context;
  const merged = await pool.run("mergePairs", { priors, front, top });
  const { scene } = await pool.run("refineScene", { priors, ...merged });
  return addTracks(context, { scene, tracks: merged.tracks }, seeds);
}

function dropTable({ scene, tracks }: SceneEstimate): SceneEstimate {
  const dishTracks = selectDishTracks(tracks);
  return { scene, tracks: dishTracks.length >= MIN_INLIER_COUNT ? dishTracks : [] };
}

function hasSufficientInliers(onTable: SceneEstimate | null): onTable is SceneEstimate {
  return onTable !== null && onTable.tracks.length >= SUFFICIENT_INLIER_COUNT;
}

/** A textured table still gives each camera's height and tilt. A plain one leaves only the dish. */
async function followMovedDish(
  context: EstimationContext,
  pairs: Record<TargetIndex, PairEstimate>,
  seeds: Track[],
): Promise<SceneEstimate> {
  const { priors, pool } = context;
  const { [FRONT]: front, [TOP]: top } = pairs;
  if (!hasSufficientInliers(front.onTable) || !hasSufficientInliers(top.onTable)) {
    return joinPairs(context, dropTable(front), dropTable(top), selectDishTracks(seeds));
  }
  let estimate = await joinPairs(context, front.onTable, top.onTable, selectOffDishTracks(seeds));
  for (const targetIndex of TARGET_INDICES.filter((index) => pairs[index].hasDishMoved)) {
    const dishTracks = pairs[targetIndex].tracks;
    estimate = await pool.run("fitDishMotion", { priors, estimate, targetIndex, dishTracks });
  }
  return addTracks(context, estimate, selectDishTracks(seeds));
}

/**
 * Recovers the cameras in the frame of the dish: first from wide-baseline matches of each pair, then
 * from the denser and more accurate tracks that those cameras make it possible to find.
 */
export async function estimateCameras(
  images: PerPhoto<FeatureImage>,
  priors: PerPhoto<CameraPrior>,
  pool: TaskPool,
): Promise<SceneEstimate> {
  const context = { images, priors, pool };
  const [front, top, allSeeds] = await Promise.all([
    matchPair(images, priors, FRONT, pool),
    matchPair(images, priors, TOP, pool),
    pool.run("selectSeeds", images[OBLIQUE]),
  ]);
  const isWellMatched =
    Math.min(front.tracks.length, top.tracks.length) >= WELL_MATCHED_INLIER_COUNT;
  const seeds = isWellMatched ? subsampleTracks(allSeeds, WELL_MATCHED_SEED_COUNT) : allSeeds;
  const estimate =
    front.hasDishMoved || top.hasDishMoved
      ? await followMovedDish(context, { [FRONT]: front, [TOP]: top }, seeds)
      : await joinPairs(context, front, top, seeds);

  if (isTargetMatched(selectDishTracks(estimate.tracks), FRONT)) return estimate;
  const turned = await pool.run("searchFrontTurn", { images, priors, estimate });
  return turned === null ? estimate : addTracks(context, turned, selectDishTracks(seeds));
}
