import { cross, least, range, sum } from "d3-array";
import {
  FRONT,
  mapPhotos,
  OBLIQUE,
  TOP,
  type PerPhoto,
  type PhotoIndex,
} from "../calibration/calibration";
import { getRayDirection, projectPoint, type Camera } from "../geometry/camera";
import { getPolygonDistance } from "../geometry/convex-polygon";
import { addScaledVector, type Vector3 } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import type { Outline } from "./outline";
import type { Scene } from "./scene";
import { orbitCamera } from "./transform-camera";

// The rim of a plate, bowl or board is a level curve of any shape. It is the outline of the top
// photo, and it forms part of the other outlines. That gives gravity where the table does not, and
// constrains cameras that have few matches. Lengths are in dish widths.

/** About half the thickness of a rim. */
export const RIM_SIGMA = 0.006;
/** The errors of a rim's points are correlated, so together they count as a few measurements. */
const RIM_WEIGHT = 0.3;
/** A rim point further inside an outline than this is hidden or in front of the vessel's wall. */
export const CONTACT_DISTANCE = 0.012;
/** The fraction of a rim that lies on the oblique outline. Food without a vessel has less. */
const MIN_RIM_SUPPORT = 0.5;
/** Some tilted plane passes near the outline of any thick object, so a free tilt needs more. */
const MIN_TILTED_RIM_SUPPORT = 0.62;
const CANDIDATE_HEIGHTS = range(-0.5, 0.5, 0.008);
/** Corrections of gravity's elevation and roll, in standard deviations of the prior. */
const CANDIDATE_TILTS = cross(range(-1.2, 1.3, 0.4), [-1, 0, 1]);

/** Returns how far `point` projects outside the outline, in dish widths; negative inside. */
export function getOutlineDistance(camera: Camera, outline: Outline, point: Vector3): number {
  const [x, y] = projectPoint(camera, point);
  return getPolygonDistance(outline.edges, x, y) / outline.diameterPx;
}

/** Projects the top photo's outline, through the plane y = `rimHeight`, against another outline. */
function getPhotoResiduals(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  rimHeight: number,
  photoIndex: PhotoIndex,
): number[] {
  const { position } = cameras[TOP];
  return priors[TOP].outline.samples.map(([x, y]) => {
    const ray = getRayDirection(cameras[TOP], x, y);
    const point = addScaledVector(position, ray, (rimHeight - position[1]) / ray[1]);
    const distance = getOutlineDistance(cameras[photoIndex], priors[photoIndex].outline, point);
    return Math.max(distance, -CONTACT_DISTANCE) / RIM_SIGMA;
  });
}

export function getRimResiduals(
  priors: PerPhoto<CameraPrior>,
  { cameras, rimHeight }: Scene,
): number[] {
  if (rimHeight === null) return [];
  return [
    ...getPhotoResiduals(priors, cameras, rimHeight, FRONT),
    ...getPhotoResiduals(priors, cameras, rimHeight, OBLIQUE),
  ].map((residual) => RIM_WEIGHT * residual);
}

function getRimCost(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  rimHeight: number,
): number {
  return sum(getPhotoResiduals(priors, cameras, rimHeight, OBLIQUE), (residual) =>
    Math.log1p(residual ** 2),
  );
}

/** Returns the height at which the top photo's outline best follows the oblique photo's. */
export function findRimHeight(priors: PerPhoto<CameraPrior>, cameras: PerPhoto<Camera>): number {
  return least(CANDIDATE_HEIGHTS, (height) => getRimCost(priors, cameras, height))!;
}

function getRimSupport(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  rimHeight: number,
): number {
  const residuals = getPhotoResiduals(priors, cameras, rimHeight, OBLIQUE);
  return residuals.filter((residual) => Math.abs(residual) < 1).length / residuals.length;
}

/** Returns `scene` turned by `rotationVector`, if its outline is then a rim with `minSupport`. */
function testRim(
  priors: PerPhoto<CameraPrior>,
  scene: Scene,
  rotationVector: Vector3,
  minSupport: number,
): Scene | null {
  const cameras = mapPhotos(scene.cameras, (camera) => orbitCamera(camera, rotationVector));
  const rimHeight = findRimHeight(priors, cameras);
  return getRimSupport(priors, cameras, rimHeight) >= minSupport
    ? { ...scene, cameras, rimHeight }
    : null;
}

/** Sets the scene's `rimHeight` if the dish has a rim, levelling by it if no table was found. */
export function fitRim(priors: PerPhoto<CameraPrior>, scene: Scene): Scene {
  const { elevationSigmaRad, rollSigmaRad, isTiltMeasured } = priors[OBLIQUE];
  const minSupport = isTiltMeasured ? MIN_RIM_SUPPORT : MIN_TILTED_RIM_SUPPORT;
  const tiltedScenes = (scene.tableHeight === null ? CANDIDATE_TILTS : [])
    .map(([elevation, roll]): Vector3 => [elevation * elevationSigmaRad, 0, roll * rollSigmaRad])
    .flatMap((tilt) => testRim(priors, scene, tilt, minSupport) ?? []);
  return (
    least(tiltedScenes, ({ cameras, rimHeight }) => getRimCost(priors, cameras, rimHeight!)) ??
    testRim(priors, scene, [0, 0, 0], MIN_RIM_SUPPORT) ?? { ...scene, rimHeight: null }
  );
}
