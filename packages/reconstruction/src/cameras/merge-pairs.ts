import { least, range } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { Camera } from "../geometry/camera";
import { adjustBundle, getBundleCost, GRADUATED_LOSS_SCALES } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import {
  subsampleTracks,
  TARGET_INDICES,
  type Scene,
  type SceneEstimate,
  type TargetIndex,
} from "./scene";
import { orbitCamera, transferCamera } from "./transform-camera";

const MAX_TRACKS_PER_PAIR = 200;
const UNMATCHED_AZIMUTHS_RAD = range(0, 2 * Math.PI, Math.PI / 3);

export interface MergeTask {
  priors: PerPhoto<CameraPrior>;
  front: SceneEstimate;
  top: SceneEstimate;
}

/** A target without matches may be at any azimuth, and only its outline can tell which. */
function listStartCameras(
  { scene, tracks }: SceneEstimate,
  targetIndex: TargetIndex,
  oblique: Camera,
): Camera[] {
  const camera = transferCamera(scene.cameras[targetIndex], scene.cameras[OBLIQUE], oblique);
  const azimuthsRad = tracks.length > 0 ? [0] : UNMATCHED_AZIMUTHS_RAD;
  return azimuthsRad.map((azimuthRad) => orbitCamera(camera, [0, azimuthRad, 0]));
}

/** Joins the pairs at the oblique camera, trying each pair's gravity and focal length. */
export function mergePairs({ priors, front, top }: MergeTask): SceneEstimate {
  const tracks = [front, top].flatMap((pair) => subsampleTracks(pair.tracks, MAX_TRACKS_PER_PAIR));
  const bundle = { priors, targetIndices: TARGET_INDICES, tracks };
  const scenes: Scene[] = [];
  for (const oblique of new Set([front, top].map(({ scene }) => scene.cameras[OBLIQUE]))) {
    for (const frontCamera of listStartCameras(front, FRONT, oblique)) {
      for (const topCamera of listStartCameras(top, TOP, oblique)) {
        const start: Scene = {
          cameras: [frontCamera, oblique, topCamera],
          rimHeight: null,
          tableHeight: null,
        };
        scenes.push(adjustBundle(bundle, start, GRADUATED_LOSS_SCALES));
      }
    }
  }
  return { scene: least(scenes, (scene) => getBundleCost(bundle, scene))!, tracks };
}
