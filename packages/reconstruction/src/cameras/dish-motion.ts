import { least, range } from "d3-array";
import { mapPhotos, type PerPhoto } from "../calibration/calibration";
import { intersectLevelPlane, projectPoint } from "../geometry/camera";
import { getBundleCost, getResiduals, GRADUATED_LOSS_SCALES, type Bundle } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import { minimizeCost } from "./least-squares";
import type { Scene, SceneEstimate, TargetIndex, Track } from "./scene";
import { orbitCamera, translateCamera } from "./transform-camera";

// Turning or sliding the dish on the table is the same as moving the camera around it: the camera
// keeps its height, tilt and focal length.

const START_TURNS_RAD = range(0, 2 * Math.PI, Math.PI / 3);

/** Offsets along X and Z in dish widths, and a rotation about Y in radians. */
type PlanarMotion = [x?: number, z?: number, turnRad?: number];

export interface DishMotionTask {
  priors: PerPhoto<CameraPrior>;
  estimate: SceneEstimate;
  targetIndex: TargetIndex;
  /** Matches on the dish between the oblique photo and the target. */
  dishTracks: Track[];
}

function moveTarget(
  scene: Scene,
  targetIndex: TargetIndex,
  [x = 0, z = 0, turnRad = 0]: PlanarMotion,
): Scene {
  const cameras = mapPhotos(scene.cameras, (camera, index) =>
    index === targetIndex
      ? translateCamera(orbitCamera(camera, [0, turnRad, 0]), [x, 0, z])
      : camera,
  );
  return { ...scene, cameras };
}

/**
 * Turns the one target of `bundle` by `turnRad`, then fits its position. Only tracks refine the turn,
 * since the outline of a round dish does not determine it.
 */
export function turnTarget(bundle: Bundle, scene: Scene, turnRad: number): Scene {
  const targetIndex = bundle.targetIndices[0]!;
  return GRADUATED_LOSS_SCALES.reduce(
    (start, lossScale) =>
      minimizeCost<Scene>(
        {
          parameterCount: bundle.tracks.length > 0 ? 3 : 2,
          applyStep: (state, step) => moveTarget(state, targetIndex, step as PlanarMotion),
          getResiduals: (state) => getResiduals(bundle, state, lossScale),
        },
        start,
        lossScale,
      ),
    moveTarget(scene, targetIndex, [0, 0, turnRad]),
  );
}

/** Returns the table's tracks as the cameras of `moved` would see them. */
function reprojectTable({ scene, tracks }: SceneEstimate, moved: Scene): Track[] {
  const { cameras, tableHeight } = scene;
  if (tableHeight === null) return [];
  return tracks
    .filter(({ surface }) => surface === "table")
    .map((track) => ({
      ...track,
      observations: track.observations.map((observation) => {
        const { targetIndex, pixel } = observation;
        const point = intersectLevelPlane(cameras[targetIndex], ...pixel, tableHeight);
        if (point === null) return observation;
        const [x, y] = projectPoint(moved.cameras[targetIndex], point);
        return { ...observation, pixel: [x, y] };
      }),
    }));
}

/**
 * Moves the target's camera until it agrees with `dishTracks`. The table moves with it, so that its
 * tracks keep holding the camera's height and tilt in later adjustments.
 */
export function fitDishMotion(task: DishMotionTask): SceneEstimate {
  const { priors, estimate, targetIndex, dishTracks } = task;
  const bundle = { priors, targetIndices: [targetIndex], tracks: dishTracks };
  const scene = least(
    START_TURNS_RAD.map((turnRad) => turnTarget(bundle, estimate.scene, turnRad)),
    (candidate) => getBundleCost(bundle, candidate),
  )!;
  return { scene, tracks: [...reprojectTable(estimate, scene), ...dishTracks] };
}
