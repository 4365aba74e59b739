import { max } from "d3-array";
import type { CalibratedView } from "../calibration/calibration";
import {
  createCamera,
  getRayDirection,
  projectPoint,
  resizeCamera,
  type Camera,
} from "../geometry/camera";
import { applyHomography, getTransferHomography } from "../geometry/homography";
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  type Vector3,
} from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { sampleColor, sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import {
  createFloatImage,
  createRgbImage,
  isInsideMask,
  type FloatImage,
  type RgbImage,
} from "../image/raster";

/** A photo resampled so that the dish fills the frame, whatever its size in the original. */
export interface FramedView {
  camera: Camera;
  image: RgbImage;
  /** Signed distance to the dish's outline in pixels, positive inside. */
  silhouette: FloatImage;
}

const MAX_FRAME_SIZE_PX = 640;
/** A small dish is reduced too, because single pixels of a phone's photo are mostly noise. */
const MAX_MAGNIFICATION = 0.85;
const FRAME_MARGIN_FACTOR = 1.06;
/** Frames can be halved three times without a remainder. */
const FRAME_MULTIPLE_PX = 8;
const MASK_STRIDE_PX = 6;
const OUTLINE_BLUR_PX = 0.8;
/** Each pixel is the mean of 2 x 2 samples. */
const SAMPLE_COUNT = 4;

/** Turns and zooms the camera, without moving it, until the dish fills its frame. */
function aimCamera({ camera, mask }: CalibratedView): Camera {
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
    2 *
    FRAME_MARGIN_FACTOR *
    max(rays, (ray) => Math.abs(getDotProduct(ray, axis) / getDotProduct(ray, forward)))!;
  const focalLengthPx = Math.min(
    MAX_FRAME_SIZE_PX / Math.max(getExtent(right), getExtent(down)),
    MAX_MAGNIFICATION * camera.focalLengthPx,
  );
  const getSize = (axis: Vector3): number =>
    (Math.ceil((focalLengthPx * getExtent(axis)) / FRAME_MULTIPLE_PX) + 1) * FRAME_MULTIPLE_PX;
  return createCamera({
    ...camera,
    width: getSize(right),
    height: getSize(down),
    focalLengthPx,
    right,
    down,
    forward,
  });
}

export function frameView(photo: CalibratedView): FramedView {
  const camera = aimCamera(photo);
  const planeOrigin = addVectors(camera.position, camera.forward);
  const toPhoto = getTransferHomography(camera, photo.camera, planeOrigin, camera.forward);
  const levels = new Float32Array(3 * camera.width * camera.height);
  const coverage = createFloatImage(camera.width, camera.height);
  for (let pixel = 0; pixel < coverage.data.length; pixel++) {
    const left = (pixel % camera.width) + 0.25;
    const top = Math.floor(pixel / camera.width) + 0.25;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const source = applyHomography(toPhoto, left + (sample & 1) / 2, top + (sample >> 1) / 2);
      const color = sampleColor(photo.image, source[0], source[1]);
      levels[3 * pixel]! += color[0] / SAMPLE_COUNT;
      levels[3 * pixel + 1]! += color[1] / SAMPLE_COUNT;
      levels[3 * pixel + 2]! += color[2] / SAMPLE_COUNT;
      if (isInsideMask(photo.mask, source[0], source[1])) coverage.data[pixel]! += 1 / SAMPLE_COUNT;
    }
  }
  const image = createRgbImage(camera.width, camera.height);
  image.data.set(new Uint8ClampedArray(levels));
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
    const color = sampleColor(view.image, x, y);
    for (let channel = 0; channel < 3; channel++)
      image.data[3 * pixel + channel] = color[channel]! + 0.5;
    silhouette.data[pixel] = sampleFloat(view.silhouette, x, y) / 2;
  }
  return { camera: resizeCamera(view.camera, width, height), image, silhouette };
}

/** Returns the ray through the centre of a pixel, given by its row-major index. */
export function getPixelRay(camera: Camera, pixel: number): Vector3 {
  return getRayDirection(
    camera,
    (pixel % camera.width) + 0.5,
    Math.floor(pixel / camera.width) + 0.5,
  );
}

/** Returns the row-major index of the pixel that shows `point`, or -1 if it is out of frame. */
export function findPixel(camera: Camera, point: Vector3): number {
  const [x, y] = projectPoint(camera, point);
  const isInFrame = x >= 0 && y >= 0 && x < camera.width && y < camera.height;
  return isInFrame ? Math.floor(y) * camera.width + Math.floor(x) : -1;
}
