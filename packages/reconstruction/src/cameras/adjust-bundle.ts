import { mapPhotos, OBLIQUE, type PerPhoto, type PhotoIndex } from "../calibration/calibration";
import type { Vector3 } from "../geometry/vector";
import { getPriorResiduals, type CameraPrior } from "./camera-prior";
import { getTangentErrors } from "./epipolar-tangents";
import { getRimResiduals } from "./fit-rim";
import { getRobustCost, minimizeCost, type LeastSquaresProblem } from "./least-squares";
import type { Scene, TargetIndex, Track } from "./scene";
import { dollyZoomCamera, orbitCamera, translateCamera } from "./transform-camera";
import { getTrackResiduals } from "./triangulate-track";

/** Accuracy of a segmented outline, in dish widths. */
const TANGENT_SIGMA = 0.002;
/** Focal length, two angles of gravity, rim height and table height. */
const SHARED_PARAMETER_COUNT = 5;
const POSE_PARAMETER_COUNT = 6;
/** In standard deviations. */
const FINAL_LOSS_SCALE = 2;
/** Wide scales first, so that a distant start converges before outliers are discounted. */
export const GRADUATED_LOSS_SCALES = [30, 8, FINAL_LOSS_SCALE];

/** The measurements that a scene is fitted to. */
export interface Bundle {
  priors: PerPhoto<CameraPrior>;
  /** The cameras to solve for. The oblique camera fixes the position, heading and scale. */
  targetIndices: TargetIndex[];
  tracks: Track[];
}

/** Returns the tangent errors of every pair of photos in `bundle`, in dish widths. */
export function getSilhouetteErrors(
  { priors, targetIndices }: Bundle,
  { cameras }: Scene,
): number[] {
  const indices: PhotoIndex[] = [OBLIQUE, ...targetIndices];
  return indices.flatMap((a, position) =>
    indices
      .slice(position + 1)
      .flatMap((b) =>
        getTangentErrors(cameras[a], priors[a].outline, cameras[b], priors[b].outline),
      ),
  );
}

function getResiduals(bundle: Bundle, scene: Scene): number[] {
  const { priors, targetIndices, tracks } = bundle;
  const { cameras, rimHeight } = scene;
  return getTrackResiduals(scene, tracks).concat(
    getPriorResiduals(priors[OBLIQUE], cameras[OBLIQUE]),
    ...targetIndices.map((index) => getPriorResiduals(priors[index], cameras[index])),
    getSilhouetteErrors(bundle, scene).map((error) => error / TANGENT_SIGMA),
    rimHeight === null ? [] : getRimResiduals(priors, cameras, rimHeight),
  );
}

function applyStep({ targetIndices }: Bundle, scene: Scene, step: number[]): Scene {
  const [logZoom = 0, tiltX = 0, tiltZ = 0, rimOffset = 0, tableOffset = 0] = step;
  const cameras: Scene["cameras"] = [...scene.cameras];
  for (const [position, targetIndex] of targetIndices.entries()) {
    const start = SHARED_PARAMETER_COUNT + position * POSE_PARAMETER_COUNT;
    const orbited = orbitCamera(cameras[targetIndex], step.slice(start, start + 3) as Vector3);
    cameras[targetIndex] = translateCamera(orbited, step.slice(start + 3, start + 6) as Vector3);
  }
  return {
    cameras: mapPhotos(cameras, (camera) =>
      orbitCamera(dollyZoomCamera(camera, Math.exp(logZoom)), [tiltX, 0, tiltZ]),
    ),
    rimHeight: scene.rimHeight === null ? null : scene.rimHeight + rimOffset,
    tableHeight: scene.tableHeight === null ? null : scene.tableHeight + tableOffset,
  };
}

export function getBundleCost(bundle: Bundle, scene: Scene): number {
  return getRobustCost(getResiduals(bundle, scene), FINAL_LOSS_SCALE);
}

/** Fits `scene` to the tracks, outlines and priors of `bundle`, once for each loss scale. */
export function adjustBundle(
  bundle: Bundle,
  scene: Scene,
  lossScales: number[] = [FINAL_LOSS_SCALE],
): Scene {
  const problem: LeastSquaresProblem<Scene> = {
    parameterCount: SHARED_PARAMETER_COUNT + POSE_PARAMETER_COUNT * bundle.targetIndices.length,
    applyStep: (state, step) => applyStep(bundle, state, step),
    getResiduals: (state) => getResiduals(bundle, state),
  };
  return lossScales.reduce((state, lossScale) => minimizeCost(problem, state, lossScale), scene);
}
