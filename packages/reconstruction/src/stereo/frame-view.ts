import type { CalibratedView } from "../calibration/calibration";
import { getRayDirection, projectPoint, resizeCamera, unprojectPixel } from "../geometry/camera";
import type { Camera } from "../geometry/camera";
import { addVectors, getCrossProduct, getDotProduct, normalizeVector } from "../geometry/vector";
import type { Vector3 } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { sampleColor, sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import { createFloatImage, createRgbImage, isInsideMask } from "../image/raster";
import type { FloatImage, RgbImage } from "../image/raster";

/** A photo resampled so that the dish fills the frame, whatever its size in the original. */
export interface FramedView {
  camera: Camera;
  image: RgbImage;
  /** Signed distance to the dish's outline in pixels, positive inside. */
  silhouette: FloatImage;
}

/** The frame has the area of a square with this side. */
const FRAME_SIZE_PX = 600;
const FRAME_MARGIN_FACTOR = 1.06;
/** Frames can be halved three times without a remainder. */
const FRAME_MULTIPLE_PX = 8;
const MASK_STRIDE_PX = 4;
const OUTLINE_BLUR_PX = 1;
const SUBPIXEL_OFFSETS = [0.25, 0.75];

/** Turns and zooms the camera, without moving it, until the dish fills its frame. */
function aimCamera({ camera, mask }: CalibratedView, sizePx: number): Camera {
  const rays: Vector3[] = [];
  for (let y = 0; y < mask.height; y += MASK_STRIDE_PX) {
    for (let x = 0; x < mask.width; x += MASK_STRIDE_PX) {
      if (isInsideMask(mask, x, y)) rays.push(getRayDirection(camera, x, y));
    }
  }
  const forward = normalizeVector(rays.reduce(addVectors));
  const right = normalizeVector(getCrossProduct(camera.down, forward));
  const down = getCrossProduct(forward, right);
  const getExtent = (axis: Vector3): number =>
    rays
      .map((ray) => Math.abs(getDotProduct(ray, axis) / getDotProduct(ray, forward)))
      .reduce((max, tangent) => Math.max(max, 2 * FRAME_MARGIN_FACTOR * tangent), 0);
  const focalLengthPx = sizePx / Math.sqrt(getExtent(right) * getExtent(down));
  const getSize = (axis: Vector3): number =>
    Math.ceil((focalLengthPx * getExtent(axis)) / FRAME_MULTIPLE_PX) * FRAME_MULTIPLE_PX;
  const { position } = camera;
  return {
    width: getSize(right),
    height: getSize(down),
    focalLengthPx,
    position,
    right,
    down,
    forward,
  };
}

export function frameView(view: CalibratedView, sizePx: number = FRAME_SIZE_PX): FramedView {
  const camera = aimCamera(view, sizePx);
  const image = createRgbImage(camera.width, camera.height);
  const coverage = createFloatImage(camera.width, camera.height);
  const sampleCount = SUBPIXEL_OFFSETS.length ** 2;
  for (let pixel = 0; pixel < coverage.data.length; pixel++) {
    const column = pixel % camera.width;
    const row = Math.floor(pixel / camera.width);
    let sum: Vector3 = [0, 0, 0];
    for (const offsetY of SUBPIXEL_OFFSETS) {
      for (const offsetX of SUBPIXEL_OFFSETS) {
        const point = unprojectPixel(camera, column + offsetX, row + offsetY, 1);
        const [x, y] = projectPoint(view.camera, point);
        sum = addVectors(sum, sampleColor(view.image, x, y));
        if (isInsideMask(view.mask, x, y)) coverage.data[pixel]! += 1 / sampleCount;
      }
    }
    for (let channel = 0; channel < 3; channel++) {
      image.data[3 * pixel + channel] = Math.round(sum[channel]! / sampleCount);
    }
  }
  return { camera, image, silhouette: blurImage(computeSignedDistance(coverage), OUTLINE_BLUR_PX) };
}

export function halveView(view: FramedView): FramedView {
  const width = view.camera.width / 2;
  const height = view.camera.height / 2;
  const image = createRgbImage(width, height);
  const silhouette = createFloatImage(width, height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = 2 * (pixel % width) + 1;
    const y = 2 * Math.floor(pixel / width) + 1;
    image.data.set(sampleColor(view.image, x, y).map(Math.round), 3 * pixel);
    silhouette.data[pixel] = sampleFloat(view.silhouette, x, y) / 2;
  }
  return { camera: resizeCamera(view.camera, width, height), image, silhouette };
}
