import { range } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { FeatureImage } from "../features/feature-image";
import { getDistance } from "../geometry/vector";
import type { TaskPool } from "../workers/task-pool";
import type { CameraPrior } from "./camera-prior";
import { MIN_INLIER_COUNT } from "./estimate-pair";
import { matchPair } from "./match-pair";
import { selectDishTracks, subsampleTracks, type Scene, type SceneEstimate } from "./scene";

const MAX_TRACKING_ROUND_COUNT = 3;
const TRACKING_TASK_COUNT = 4;
/** Photos that match this easily reach full accuracy with a subset of the seeds. */
const WELL_MATCHED_INLIER_COUNT = 70;
const WELL_MATCHED_SEED_COUNT = 700;
/** A camera that moves less than this, in dish widths, would find the same tracks again. */
const CONVERGED_MOVEMENT = 0.02;

/** Once the dish has moved on it, the table says nothing about the cameras around the dish. */
function dropTable({ scene, tracks }: SceneEstimate): SceneEstimate {
  const dishTracks = selectDishTracks(tracks);
  return { scene, tracks: dishTracks.length >= MIN_INLIER_COUNT ? dishTracks : [] };
}

function hasConverged(previous: Scene, current: Scene): boolean {
  return previous.cameras.every(
    ({ position }, index) =>
      getDistance(position, current.cameras[index]!.position) < CONVERGED_MOVEMENT,
  );
}

/**
 * Recovers the cameras: first from wide-baseline matches of each pair, then from the denser and
 * more accurate tracks that those cameras make it possible to find.
 */
export async function estimateCameras(
  images: PerPhoto<FeatureImage>,
  priors: PerPhoto<CameraPrior>,
  pool: TaskPool,
): Promise<SceneEstimate> {
  const [front, top, newSeeds] = await Promise.all([
    matchPair(images, priors, FRONT, pool),
    matchPair(images, priors, TOP, pool),
    pool.run("selectSeeds", images[OBLIQUE]),
  ]);
  const hasDishMoved = front.hasDishMoved || top.hasDishMoved;
  const pairs = hasDishMoved ? { front: dropTable(front), top: dropTable(top) } : { front, top };
  const merged = await pool.run("mergePairs", { priors, ...pairs });
  const isWellMatched =
    Math.min(pairs.front.tracks.length, pairs.top.tracks.length) >= WELL_MATCHED_INLIER_COUNT;
  const seedCount = isWellMatched ? WELL_MATCHED_SEED_COUNT : newSeeds.length;
  const allSeeds = [
    ...merged.tracks,
    ...subsampleTracks(hasDishMoved ? selectDishTracks(newSeeds) : newSeeds, seedCount),
  ];

  let estimate = await pool.run("refineScene", { priors, ...merged });
  for (let round = 0; round < MAX_TRACKING_ROUND_COUNT; round++) {
    const { scene } = estimate;
    const trackLists = await Promise.all(
      range(TRACKING_TASK_COUNT).map((taskIndex) => {
        const seeds = allSeeds.filter((_, index) => index % TRACKING_TASK_COUNT === taskIndex);
        return pool.run("trackSeeds", { images, priors, scene, seeds });
      }),
    );
    estimate = await pool.run("refineScene", { priors, scene, tracks: trackLists.flat() });
    if (hasConverged(scene, estimate.scene)) break;
  }
  return estimate;
}
