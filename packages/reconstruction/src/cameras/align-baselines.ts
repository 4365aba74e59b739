import { median } from "d3-array";
import { FRONT, OBLIQUE, TOP } from "../calibration/calibration";
import { createCamera } from "../geometry/camera";
import { addScaledVector, getDistance, subtractVectors } from "../geometry/vector";
import type { Scene, TargetIndex, Track } from "./scene";
import { triangulateTrack } from "./triangulate-track";

const MIN_TRACK_COUNT = 3;

/** Returns the distance from the oblique camera to the track's point, according to one target. */
function measureRange(scene: Scene, track: Track, targetIndex: TargetIndex): number {
  const observations = track.observations.filter(
    (observation) => observation.targetIndex === targetIndex,
  );
  const point = triangulateTrack(scene, { ...track, surface: "background", observations });
  return getDistance(scene.cameras[OBLIQUE].position, point);
}

/**
 * Two photos determine the direction between their cameras but not its length. Slides the front
 * camera along that direction until it agrees with the top camera on the points that both see.
 */
export function alignBaselines(scene: Scene, tracks: Track[]): Scene {
  const ratios = tracks
    .filter(({ observations }) => observations.length === 2)
    .map((track) => measureRange(scene, track, TOP) / measureRange(scene, track, FRONT));
  if (ratios.length < MIN_TRACK_COUNT) return scene;
  const [front, oblique, top] = scene.cameras;
  const position = addScaledVector(
    oblique.position,
    subtractVectors(front.position, oblique.position),
    median(ratios)!,
  );
  return { ...scene, cameras: [createCamera({ ...front, position }), oblique, top] };
}
