import type { CaptureAngle, CapturePhoto } from "@cloche/domain";
import { glMatrix } from "gl-matrix";
import { getCameraAxes, getRayDirection, projectPoint, type Camera } from "../geometry/camera";
import { scaleVector } from "../geometry/vector";
import type { Outline } from "./outline";

const { toRadian } = glMatrix;

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const DEFAULT_FOCAL_LENGTH_35MM = 27;
const DEFAULT_ELEVATIONS_DEG: Record<CaptureAngle, number> = { front: 18, oblique: 45, top: 82 };

const MEASURED_TILT_SIGMA_RAD = toRadian(1.5);
const DEFAULT_ELEVATION_SIGMA_RAD = toRadian(10);
const DEFAULT_ROLL_SIGMA_RAD = toRadian(4);
const AZIMUTH_SIGMA_RAD = toRadian(12);
/** Standard deviations of the focal length's logarithm. */
const MEASURED_FOCAL_SIGMA = 0.01;
const DEFAULT_FOCAL_SIGMA = 0.15;
/** How far the centre of an outline is from the centre of the dish, in dish widths. */
const CENTER_SIGMA = 0.15;
/** Relative difference between the diameter of an outline and the width of the dish. */
const DIAMETER_SIGMA = 0.15;

/** What is known about a camera before any feature is matched. */
export interface CameraPrior {
  /** The most likely camera, at azimuth 0, for a dish of unit width at the origin. */
  camera: Camera;
  outline: Outline;
  isTiltMeasured: boolean;
  elevationSigmaRad: number;
  rollSigmaRad: number;
  focalSigma: number;
}

export function createCameraPrior(
  { width, height }: Pick<Camera, "width" | "height">,
  outline: Outline,
  { angle, elevationDeg, rollDeg, focalLength35mm }: CapturePhoto,
): CameraPrior {
  const pixelsPerMm = Math.hypot(width, height) / FULL_FRAME_DIAGONAL_MM;
  const focalLengthPx = (focalLength35mm ?? DEFAULT_FOCAL_LENGTH_35MM) * pixelsPerMm;
  const axes = getCameraAxes({
    azimuthRad: 0,
    elevationRad: toRadian(elevationDeg ?? DEFAULT_ELEVATIONS_DEG[angle]),
    rollRad: toRadian(rollDeg ?? 0),
  });
  const camera: Camera = { width, height, focalLengthPx, position: [0, 0, 0], ...axes };
  const depth = focalLengthPx / outline.diameterPx;
  const position = scaleVector(getRayDirection(camera, ...outline.center), -depth);
  return {
    camera: { ...camera, position },
    outline,
    isTiltMeasured: elevationDeg !== null,
    elevationSigmaRad:
      elevationDeg === null ? DEFAULT_ELEVATION_SIGMA_RAD : MEASURED_TILT_SIGMA_RAD,
    rollSigmaRad: rollDeg === null ? DEFAULT_ROLL_SIGMA_RAD : MEASURED_TILT_SIGMA_RAD,
    focalSigma: focalLength35mm === null ? DEFAULT_FOCAL_SIGMA : MEASURED_FOCAL_SIGMA,
  };
}

function getElevation({ forward }: Camera): number {
  return Math.atan2(-forward[1], Math.hypot(forward[0], forward[2]));
}

export function getPriorResiduals(prior: CameraPrior, camera: Camera): number[] {
  const { center, diameterPx } = prior.outline;
  const [originX, originY, originDepth] = projectPoint(camera, [0, 0, 0]);
  return [
    (getElevation(camera) - getElevation(prior.camera)) / prior.elevationSigmaRad,
    // The slope and heading of the image's x axis stay defined when the camera points straight down.
    (camera.right[1] - prior.camera.right[1]) / prior.rollSigmaRad,
    Math.atan2(-camera.right[2], camera.right[0]) / AZIMUTH_SIGMA_RAD,
    Math.log(camera.focalLengthPx / prior.camera.focalLengthPx) / prior.focalSigma,
    (originX - center[0]) / diameterPx / CENTER_SIGMA,
    (originY - center[1]) / diameterPx / CENTER_SIGMA,
    ((originDepth * diameterPx) / camera.focalLengthPx - 1) / DIAMETER_SIGMA,
  ];
}
