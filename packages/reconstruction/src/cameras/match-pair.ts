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
/** The side of the table's plane as it appears in the oblique photo. */
const TABLE_PLANE_SIDE_PX = 1800;
/** More than a repeated pattern yields for a wrong pose. */
export const SUFFICIENT_INLIER_COUNT = 36;

interface MatchingAttempt {
  /** The sides of the rectified images. */
  dishSizePx: number;
  tableSizePx: number;
  /** Added to the prior elevations. */
  elevationOffsetsDeg: PerPhoto<number>;
}

/** Most captures need only the first attempt. */
const GUIDED_ATTEMPTS: MatchingAttempt[] = [
  { dishSizePx: 400, tableSizePx: 560, elevationOffsetsDeg: [0, 0, 0] },
  { dishSizePx: 760, tableSizePx: 720, elevationOffsetsDeg: [0, 0, 0] },
];
const UNGUIDED_ATTEMPTS: MatchingAttempt[] = [
  { dishSizePx: 400, tableSizePx: 560, elevationOffsetsDeg: [0, 0, 0] },
  { dishSizePx: 760, tableSizePx: 720, elevationOffsetsDeg: [13, 0, -17] },
  { dishSizePx: 760, tableSizePx: 720, elevationOffsetsDeg: [-7, -3, 0] },
];

function listPlanes(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  targetIndex: TargetIndex,
  { dishSizePx, tableSizePx }: MatchingAttempt,
): MatchingPlane[] {
  const { diameterPx } = priors[OBLIQUE].outline;
  const tablePlane: MatchingPlane = {
    region: "background",
    height: mean(getTableHeightRange(priors, cameras))!,
    tiltRad: 0,
    sideLength: TABLE_PLANE_SIDE_PX / diameterPx,
    sizePx: tableSizePx,
  };
  const dishPlanes = DISH_PLANE_TILTS_DEG[targetIndex].map((tiltDeg): MatchingPlane => ({
    region: "dish",
    height: 0,
    tiltRad: glMatrix.toRadian(tiltDeg),
    sideLength: DISH_PLANE_SIDE,
    sizePx: Math.min(dishSizePx, Math.round(diameterPx)),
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
  const attempts = priors[targetIndex].isTiltMeasured ? GUIDED_ATTEMPTS : UNGUIDED_ATTEMPTS;
  for (const attempt of attempts) {
    const cameras = mapPhotos(priors, ({ camera }, index) =>
      orbitCamera(camera, [-glMatrix.toRadian(attempt.elevationOffsetsDeg[index]), 0, 0]),
    );
    const planeMatches = await Promise.all(
      listPlanes(priors, cameras, targetIndex, attempt).map((plane) =>
        pool.run("matchOnPlane", { images, cameras, targetIndex, plane }),
      ),
    );
    matches.push(...planeMatches.flat());
    estimate = await pool.run("estimatePair", { priors, targetIndex, matches });
    if (estimate.tracks.length >= SUFFICIENT_INLIER_COUNT) break;
  }
  return estimate!;
}
