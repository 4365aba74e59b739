import { FRONT, OBLIQUE, TOP } from "../calibration/calibration";
import { getDotProduct } from "../geometry/vector";
import type { TaskPool } from "../workers/task-pool";
import type { DepthMap } from "./estimate-depth";
import type { FramedView } from "./frame-view";

/** Two photos' depth maps, each matched against the other photo. */
export interface StereoPair {
  viewIndices: [number, number];
  maps: [DepthMap, DepthMap];
}

/** Front and top photos further apart than about 60 degrees have too little surface in common. */
const MIN_PAIR_COSINE = 0.5;

export async function measureDepth(views: FramedView[], pool: TaskPool): Promise<StereoPair[]> {
  const pairs: [number, number][] = [
    [TOP, OBLIQUE],
    [OBLIQUE, FRONT],
  ];
  const cosine = getDotProduct(views[TOP]!.camera.forward, views[FRONT]!.camera.forward);
  if (cosine > MIN_PAIR_COSINE) pairs.push([TOP, FRONT]);
  return Promise.all(
    pairs.map(async ([first, second]) => ({
      viewIndices: [first, second],
      maps: await Promise.all([
        pool.run("estimateDepth", { views, referenceIndex: first, sourceIndex: second }),
        pool.run("estimateDepth", { views, referenceIndex: second, sourceIndex: first }),
      ]),
    })),
  );
}
