import { mean } from "d3-array";
import { glMatrix } from "gl-matrix";
import { FRONT, mapPhotos, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { FeatureImage } from "../features/feature-image";
import type { FeatureMatch, MatchingPlane } from "../features/match-on-plane";
import type { Camera } from "../geometry/camera";
import type { TaskPool } from "../workers/task-pool";
import type { CameraPrior } from "./camera-prior";
import type { PairEstimate } from "./estimate-pair";
import { getTableHeightRange } from "./measure-dish";
import type { TargetIndex } from "./scene";
import { orbitCamera } from "./transform-camera";

/** The slopes of the dish's surfaces that the oblique photo shares with each target. */
const DISH_PLANE_TILTS_DEG: Record<TargetIndex, number[]> = { [FRONT]: [6, 40], [TOP]: [0, 28] };
/** In dish widths. */
const DISH_PLANE_SIDE = 1.4;
const MAX_DISH_PLANE_SIZE_PX = 560;
/** The side of the table's plane as it appears in the oblique photo, and once rectified. */
const TABLE_PLANE_SIDE_PX = 1800;
const TABLE_PLANE_SIZE_PX = 800;
/** More than a repeated pattern yields for a wrong pose. */
const SUFFICIENT_INLIER_COUNT = 36;

interface MatchingAttempt {
  resolution: number;
  /** Added to the prior elevations, in standard deviations. */
  elevationOffsets: PerPhoto<number>;
}

/** Most captures need only the first. Unguided photos tend to be closer together than asked. */
const ATTEMPTS: MatchingAttempt[] = [
  { resolution: 0.7, elevationOffsets: [0, 0, 0] },
  { resolution: 1, elevationOffsets: [1.3, 0, -1.7] },
];

function listPlanes(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  targetIndex: TargetIndex,
  resolution: number,
): MatchingPlane[] {
  const { diameterPx } = priors[OBLIQUE].outline;
  const tablePlane: MatchingPlane = {
    region: "background",
    height: mean(getTableHeightRange(priors, cameras))!,
    tiltRad: 0,
    sideLength: TABLE_PLANE_SIDE_PX / diameterPx,
    sizePx: Math.round(resolution * TABLE_PLANE_SIZE_PX),
  };
  const dishPlanes = DISH_PLANE_TILTS_DEG[targetIndex].map((tiltDeg): MatchingPlane => ({
    region: "dish",
    height: 0,
    tiltRad: glMatrix.toRadian(tiltDeg),
    sideLength: DISH_PLANE_SIDE,
    sizePx: Math.round(resolution * Math.min(diameterPx, MAX_DISH_PLANE_SIZE_PX)),
  }));
  return [tablePlane, ...dishPlanes];
}

/** Matches the oblique photo with one target, knowing only the priors, and estimates its pose. */
export async function matchPair(
  images: PerPhoto<FeatureImage>,
  priors: PerPhoto<CameraPrior>,
  targetIndex: TargetIndex,
  pool: TaskPool,
): Promise<PairEstimate> {
  const matches: FeatureMatch[] = [];
  let estimate: PairEstimate | undefined;
  for (const { resolution, elevationOffsets } of ATTEMPTS) {
    const cameras = mapPhotos(priors, ({ camera, elevationSigmaRad }, index) =>
      orbitCamera(camera, [-elevationOffsets[index] * elevationSigmaRad, 0, 0]),
    );
    const planeMatches = await Promise.all(
      listPlanes(priors, cameras, targetIndex, resolution).map((plane) =>
        pool.run("matchOnPlane", { images, cameras, targetIndex, plane }),
      ),
    );
    matches.push(...planeMatches.flat());
    estimate = await pool.run("estimatePair", { priors, targetIndex, matches });
    if (estimate.tracks.length >= SUFFICIENT_INLIER_COUNT) break;
  }
  return estimate!;
}
