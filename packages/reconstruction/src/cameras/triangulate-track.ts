import { OBLIQUE } from "../calibration/calibration";
import { getRayDirection, projectPoint } from "../geometry/camera";
import { addScaledVector, getDotProduct, type Vector3 } from "../geometry/vector";
import { clamp } from "../grid/sample-grid";
import type { Scene, Track } from "./scene";

/** Depth limits around the origin, in dish widths. A match that implies more is an outlier. */
const MAX_DISH_DEPTH_OFFSET = 0.8;
const MAX_BACKGROUND_DEPTH_OFFSET = 10;
const MIN_DEPTH = 0.1;

/** In standard deviations, for converged cameras and for cameras that are still approximate. */
export const INLIER_ERROR = 4;
export const COARSE_INLIER_ERROR = 10;

/** Returns the depth along the oblique camera's `ray` that minimises the algebraic error. */
function solveDepth({ cameras }: Scene, track: Track, ray: Vector3): number {
  const origin = cameras[OBLIQUE].position;
  let numerator = 0;
  let denominator = 0;
  for (const { targetIndex, pixel, whitening } of track.observations) {
    const { right, down, forward, position, width, height, focalLengthPx } = cameras[targetIndex];
    const u = (pixel[0] - width / 2) / focalLengthPx;
    const v = (pixel[1] - height / 2) / focalLengthPx;
    // Each whitening row defines a weighted plane through the target's ray.
    for (const row of whitening) {
      let slope = 0;
      let offset = 0;
      for (let axis = 0; axis < 3; axis++) {
        const normal =
          row[0] * (right[axis]! - u * forward[axis]!) +
          row[1] * (down[axis]! - v * forward[axis]!);
        slope += normal * ray[axis]!;
        offset += normal * (position[axis]! - origin[axis]!);
      }
      numerator += slope * offset;
      denominator += slope * slope;
    }
  }
  return numerator / denominator;
}

/** Returns the point on the track's oblique ray that agrees best with its observations. */
export function triangulateTrack(scene: Scene, track: Track): Vector3 {
  const camera = scene.cameras[OBLIQUE];
  const ray = getRayDirection(camera, track.pixel[0], track.pixel[1]);
  const depth =
    track.surface === "table" && scene.tableHeight !== null
      ? (scene.tableHeight - camera.position[1]) / ray[1]
      : solveDepth(scene, track, ray);
  const originDepth = -getDotProduct(camera.position, camera.forward);
  const maxOffset = track.surface === "dish" ? MAX_DISH_DEPTH_OFFSET : MAX_BACKGROUND_DEPTH_OFFSET;
  const minDepth = Math.max(originDepth - maxOffset, MIN_DEPTH);
  return addScaledVector(camera.position, ray, clamp(depth, minDepth, originDepth + maxOffset));
}

/** Returns two reprojection errors for each observation, in standard deviations. */
export function getTrackResiduals(scene: Scene, tracks: Track[]): number[] {
  const residuals: number[] = [];
  for (const track of tracks) {
    const point = triangulateTrack(scene, track);
    for (const { targetIndex, pixel, whitening } of track.observations) {
      const projection = projectPoint(scene.cameras[targetIndex], point);
      const errorX = projection[0] - pixel[0];
      const errorY = projection[1] - pixel[1];
      for (const row of whitening) residuals.push(row[0] * errorX + row[1] * errorY);
    }
  }
  return residuals;
}

/** Returns the norm of the track's residuals, in standard deviations. */
export function getTrackError(scene: Scene, track: Track): number {
  return Math.hypot(...getTrackResiduals(scene, [track]));
}

export function selectInliers(scene: Scene, tracks: Track[], maxError: number): Track[] {
  return tracks.filter((track) => getTrackError(scene, track) < maxError);
}
