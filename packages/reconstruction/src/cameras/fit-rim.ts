import { least, range, sum } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import { getRayDirection, projectPoint, type Camera } from "../geometry/camera";
import { getPolygonDistance } from "../geometry/convex-polygon";
import { addScaledVector, type Vector3 } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import type { Outline } from "./outline";

// The rim of a plate, bowl or board is a level curve of any shape. It is the outline of the top
// photo, and it forms part of the other outlines. That constrains cameras that have no matches.
// Lengths are in dish widths.

/** About half the thickness of a rim. */
const RIM_SIGMA = 0.006;
/** A rim point further inside an outline than this is hidden or in front of the vessel's wall. */
const CONTACT_DISTANCE = 0.012;
const CANDIDATE_HEIGHTS = range(-0.5, 0.5, 0.005);

/** Returns the top photo's outline on the plane y = `rimHeight`. */
function getRimPoints(camera: Camera, outline: Outline, rimHeight: number): Vector3[] {
  return outline.samples.map(([x, y]) => {
    const ray = getRayDirection(camera, x, y);
    return addScaledVector(camera.position, ray, (rimHeight - camera.position[1]) / ray[1]);
  });
}

/** Returns how far `point` projects outside the outline, in dish widths; negative inside. */
export function getOutlineDistance(camera: Camera, outline: Outline, point: Vector3): number {
  const [x, y] = projectPoint(camera, point);
  return getPolygonDistance(outline.edges, x, y) / outline.diameterPx;
}

export function getRimResiduals(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  rimHeight: number,
): number[] {
  const residuals: number[] = [];
  for (const point of getRimPoints(cameras[TOP], priors[TOP].outline, rimHeight)) {
    for (const index of [FRONT, OBLIQUE] as const) {
      const distance = getOutlineDistance(cameras[index], priors[index].outline, point);
      residuals.push(Math.max(distance, -CONTACT_DISTANCE) / RIM_SIGMA);
    }
  }
  return residuals;
}

/** Returns the height at which the top photo's outline best follows the other two. */
export function findRimHeight(priors: PerPhoto<CameraPrior>, cameras: PerPhoto<Camera>): number {
  return least(CANDIDATE_HEIGHTS, (height) =>
    sum(getRimResiduals(priors, cameras, height), (residual) => Math.log1p(residual ** 2)),
  )!;
}

/** Returns the fraction of the rim that lies on the oblique photo's outline. */
export function getRimSupport(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  rimHeight: number,
): number {
  const distances = getRimPoints(cameras[TOP], priors[TOP].outline, rimHeight).map((point) =>
    getOutlineDistance(cameras[OBLIQUE], priors[OBLIQUE].outline, point),
  );
  return distances.filter((distance) => Math.abs(distance) < RIM_SIGMA).length / distances.length;
}
