import { range } from "d3-array";
import type { SeedTrackingTask } from "../features/track-seeds";
import { getDistance } from "../geometry/vector";
import type { TaskPool } from "../workers/task-pool";
import type { Scene, SceneEstimate } from "./scene";

const MAX_ROUND_COUNT = 3;
const TASK_COUNT = 4;
/** A camera that moves less than this would find the same tracks again. */
const CONVERGED_MOVEMENT_WIDTHS = 0.02;

function hasConverged(previous: Scene, current: Scene): boolean {
  return previous.cameras.every(
    ({ position }, index) =>
      getDistance(position, current.cameras[index]!.position) < CONVERGED_MOVEMENT_WIDTHS,
  );
}

/** Alternates between tracking the seeds with the cameras and refining the cameras with the tracks. */
export async function trackScene(task: SeedTrackingTask, pool: TaskPool): Promise<SceneEstimate> {
  const { images, priors } = task;
  let estimate: SceneEstimate = { scene: task.scene, tracks: [] };
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const { scene } = estimate;
    const trackLists = await Promise.all(
      range(TASK_COUNT).map((taskIndex) => {
        const seeds = task.seeds.filter((_, index) => index % TASK_COUNT === taskIndex);
        return pool.run("trackSeeds", { images, priors, scene, seeds });
      }),
    );
    estimate = await pool.run("refineScene", { priors, scene, tracks: trackLists.flat() });
    if (hasConverged(scene, estimate.scene)) break;
  }
  return estimate;
}
