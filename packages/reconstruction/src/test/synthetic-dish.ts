import { mapPhotos, type CalibratedView, type PerPhoto } from "../calibration/calibration";
import { getCameraAxes, type Camera } from "../geometry/camera";
import { addScaledVector, type Vector3 } from "../geometry/vector";
import type { DistanceField } from "../grid/volume";
import { createMask, createRgbImage } from "../image/raster";
import { traceRay } from "../shape/trace-ray";
import { getPixelRay } from "../stereo/frame-view";

/** A dish of unit width that stands on y = 0. */
export interface SyntheticDish {
  field: DistanceField;
  getColor: (point: Vector3) => Vector3;
}

const PHOTO_SIZE_PX = 280;
const PORCELAIN: Vector3 = [235, 235, 230];
const SOUP: Vector3 = [220, 110, 30];
const TABLE: Vector3 = [0, 0, 255];
export const CAKE_HEIGHT = 0.35;
export const SOUP_LEVEL = 0.3;

function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

function getCrumbColor([x, y, z]: Vector3): Vector3 {
  const first =
    Math.sin(61 * x + 3 * Math.sin(37 * z)) + Math.sin(53 * y + 47 * z + 2 * Math.sin(29 * x));
  const second = Math.sin(43 * z + 3 * Math.sin(31 * y + 23 * x)) + Math.sin(67 * y - 41 * x);
  return [180 + 30 * first, 110 + 30 * second, 30];
}

function getPlateDistance(point: Vector3): number {
  return Math.min(0.5 - getLength(point[0], point[2]), 0.03 - point[1]);
}

/** A block, off the centre of the plate. */
function getCakeDistance(point: Vector3): number {
  return Math.min(
    0.2 - Math.abs(point[0] - 0.1),
    0.12 - Math.abs(point[2]),
    CAKE_HEIGHT - point[1],
  );
}

function createBowl(soupLevel: number): SyntheticDish {
  const getWallDepth = (point: Vector3): number =>
    0.5 - getLength(point[0], point[1] - 0.42, point[2]);
  return {
    field(point) {
      const depth = getWallDepth(point);
      return Math.min(
        depth,
        0.42 - point[1],
        Math.max(0.025 - depth, Math.max(0.03, soupLevel) - point[1]),
      );
    },
    getColor: (point) => (soupLevel > 0 && getWallDepth(point) > 0.028 ? SOUP : PORCELAIN),
  };
}

function placeOnPlate(cake: DistanceField): SyntheticDish {
  return {
    field: (point) => Math.max(getPlateDistance(point), cake(point)),
    getColor: (point) => (cake(point) > getPlateDistance(point) ? getCrumbColor(point) : PORCELAIN),
  };
}

function createRoundCake(bottomRadius: number, topRadius: number, height: number): SyntheticDish {
  return placeOnPlate(([x, y, z]) =>
    Math.min(
      bottomRadius + ((topRadius - bottomRadius) * y) / height - getLength(x, z),
      height - y,
    ),
  );
}

export const CAKE_ON_PLATE = placeOnPlate(getCakeDistance);
export const TALL_CAKE = createRoundCake(0.42, 0.42, 0.5);
export const TAPERED_CAKE = createRoundCake(0.49, 0.3, 0.4);
export const EMPTY_BOWL = createBowl(0);
export const SMOOTH_SOUP = createBowl(SOUP_LEVEL);
export const BALL: SyntheticDish = {
  field: (point) => 0.5 - getLength(point[0], point[1] - 0.45, point[2]),
  getColor: getCrumbColor,
};

export function renderViews(
  dish: SyntheticDish,
  elevationsDeg: PerPhoto<number> = [15, 45, 88],
): PerPhoto<CalibratedView> {
  return mapPhotos(elevationsDeg, (elevationDeg) => {
    const axes = getCameraAxes({
      azimuthRad: 0,
      elevationRad: (elevationDeg * Math.PI) / 180,
      rollRad: 0,
    });
    const camera: Camera = {
      width: PHOTO_SIZE_PX,
      height: PHOTO_SIZE_PX,
      focalLengthPx: 1.5 * PHOTO_SIZE_PX,
      position: addScaledVector([0, 0.3, 0], axes.forward, -2.1),
      ...axes,
    };
    const image = createRgbImage(PHOTO_SIZE_PX, PHOTO_SIZE_PX);
    const mask = createMask(PHOTO_SIZE_PX, PHOTO_SIZE_PX);
    for (let pixel = 0; pixel < mask.data.length; pixel++) {
      const ray = getPixelRay(camera, pixel);
      const hit = traceRay(dish.field, camera.position, ray);
      mask.data[pixel] = hit ? 1 : 0;
      image.data.set(
        hit ? dish.getColor(addScaledVector(camera.position, ray, hit[0])) : TABLE,
        3 * pixel,
      );
    }
    return { camera, image, mask };
  });
}
