import { CAPTURE_ANGLES } from "@cloche/domain";
import { cross, range } from "d3-array";
import { polygonHull } from "d3-polygon";
import { glMatrix, vec3 } from "gl-matrix";
import { mapPhotos, OBLIQUE, type PerPhoto } from "../../calibration/calibration";
import { getCameraAxes, projectPoint, type Camera } from "../../geometry/camera";
import { scaleVector, type Vector2, type Vector3 } from "../../geometry/vector";
import { createCameraPrior, type CameraPrior } from "../camera-prior";
import { createOutline } from "../outline";
import { TARGET_INDICES, type Scene, type TargetIndex, type Track } from "../scene";

// A plate of unit width, with its rim at y = 0 and a dome of food on it.
export const TABLE_HEIGHT = -0.1;
export const FOOD_RADIUS = 0.25;
const ELEVATIONS_DEG: PerPhoto<number> = [15, 48, 86];
const FOCAL_LENGTH_35MM = 26;

export function createCameras(azimuthsDeg: PerPhoto<number> = [0, 0, 0]): PerPhoto<Camera> {
  return mapPhotos(azimuthsDeg, (azimuthDeg, index) => {
    const axes = getCameraAxes({
      azimuthRad: glMatrix.toRadian(azimuthDeg),
      elevationRad: glMatrix.toRadian(ELEVATIONS_DEG[index]),
      rollRad: 0,
    });
    return {
      width: 1200,
      height: 1600,
      focalLengthPx: 1202,
      position: scaleVector(axes.forward, -1.6),
      ...axes,
    };
  });
}

function getPixel(camera: Camera, point: Vector3): Vector2 {
  const [x, y] = projectPoint(camera, point);
  return [x, y];
}

function createCircle(radius: number, height: number, pointCount: number): Vector3[] {
  return range(pointCount).map((index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return [radius * Math.cos(angleRad), height, radius * Math.sin(angleRad)];
  });
}

const PLATE_POINTS = [...createCircle(0.5, 0, 90), ...createCircle(0.3, TABLE_HEIGHT, 90)];
export const FOOD_POINTS = [0.05, 0.12, 0.18, 0.23].flatMap((height) =>
  createCircle(Math.sqrt(FOOD_RADIUS ** 2 - height ** 2), height, 10),
);
export const TABLE_POINTS = cross(
  range(-0.8, 0.9, 0.25),
  range(-0.8, 0.9, 0.25),
  (x, z): Vector3 => [x, TABLE_HEIGHT, z],
);

/** Returns priors with the plate's exact outlines, and with exact readings or none. */
export function createPriors(cameras: PerPhoto<Camera>, hasReadings = true): PerPhoto<CameraPrior> {
  return mapPhotos(cameras, (camera, index) => {
    const hull = polygonHull(
      [...PLATE_POINTS, ...FOOD_POINTS].map((point) => getPixel(camera, point)),
    )!;
    return createCameraPrior(camera, createOutline(hull), {
      angle: CAPTURE_ANGLES[index],
      elevationDeg: hasReadings ? ELEVATIONS_DEG[index] : null,
      rollDeg: hasReadings ? 0 : null,
      focalLength35mm: hasReadings ? FOCAL_LENGTH_35MM : null,
    });
  });
}

export function createTracks(
  cameras: PerPhoto<Camera>,
  points: Vector3[],
  surface: Track["surface"],
  targetIndices: TargetIndex[] = TARGET_INDICES,
): Track[] {
  return points.map((point) => ({
    pixel: getPixel(cameras[OBLIQUE], point),
    surface,
    observations: targetIndices.map((targetIndex) => ({
      targetIndex,
      pixel: getPixel(cameras[targetIndex], point),
      whitening: [
        [2, 0],
        [0, 2],
      ],
    })),
  }));
}

export function createScene(cameras: PerPhoto<Camera>): Scene {
  return { cameras, rimHeight: null, tableHeight: null };
}

export function getAngleDeg(a: Vector3, b: Vector3): number {
  return glMatrix.toDegree(vec3.angle(a, b));
}
