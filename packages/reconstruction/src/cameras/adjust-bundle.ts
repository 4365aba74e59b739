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
/** Relative change of the focal length between photos, from refocusing. */
const FOCAL_DRIFT_SIGMA = 0.001;
/** Focal length, two angles of gravity, rim height and table height. */
const SHARED_PARAMETER_COUNT = 5;
/** Rotation, translation and focal length. */
const CAMERA_PARAMETER_COUNT = 7;
/** In standard deviations. */
const FINAL_LOSS_SCALE = 2;
export const WIDEST_LOSS_SCALE = 30;
/** Wide scales first, so that a distant start converges before outliers are discounted. */
export const GRADUATED_LOSS_SCALES = [WIDEST_LOSS_SCALE, 8, FINAL_LOSS_SCALE];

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

export function getResiduals(bundle: Bundle, scene: Scene, lossScale: number): number[] {
  // Clutter can displace a tangent, so tangents count less until the loss can reject one.
  const tangentSigma = (TANGENT_SIGMA * lossScale) / FINAL_LOSS_SCALE;
  const { priors, targetIndices, tracks } = bundle;
  const { cameras } = scene;
  const logZooms = mapPhotos(cameras, ({ focalLengthPx }, index) =>
    Math.log(focalLengthPx / priors[index].camera.focalLengthPx),
  );
  return getTrackResiduals(scene, tracks).concat(
    getPriorResiduals(priors[OBLIQUE], cameras[OBLIQUE]),
    ...targetIndices.map((index) => getPriorResiduals(priors[index], cameras[index])),
    targetIndices.map((index) => (logZooms[index] - logZooms[OBLIQUE]) / FOCAL_DRIFT_SIGMA),
    getSilhouetteErrors(bundle, scene).map((error) => error / tangentSigma),
    getRimResiduals(priors, scene),
  );
}

function applyStep({ targetIndices }: Bundle, scene: Scene, step: number[]): Scene {
  const [logZoom = 0, tiltX = 0, tiltZ = 0, rimOffset = 0, tableOffset = 0] = step;
  const cameras: Scene["cameras"] = [...scene.cameras];
  for (const [position, targetIndex] of targetIndices.entries()) {
    const start = SHARED_PARAMETER_COUNT + position * CAMERA_PARAMETER_COUNT;
    const zoomed = dollyZoomCamera(cameras[targetIndex], Math.exp(step[start + 6]!));
    const orbited = orbitCamera(zoomed, step.slice(start, start + 3) as Vector3);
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

function createProblem(bundle: Bundle, lossScale: number): LeastSquaresProblem<Scene> {
  return {
    parameterCount: SHARED_PARAMETER_COUNT + CAMERA_PARAMETER_COUNT * bundle.targetIndices.length,
    applyStep: (scene, step) => applyStep(bundle, scene, step),
    getResiduals: (scene) => getResiduals(bundle, scene, lossScale),
  };
}

export function getBundleCost(bundle: Bundle, scene: Scene): number {
  return getRobustCost(getResiduals(bundle, scene, FINAL_LOSS_SCALE), FINAL_LOSS_SCALE);
}

/** Fits `scene` to the tracks, outlines and priors of `bundle`, once for each loss scale. */
export function adjustBundle(
  bundle: Bundle,
  scene: Scene,
  lossScales: number[] = [FINAL_LOSS_SCALE],
): Scene {
  return lossScales.reduce(
    (state, lossScale) => minimizeCost(createProblem(bundle, lossScale), state, lossScale),
    scene,
  );
}
