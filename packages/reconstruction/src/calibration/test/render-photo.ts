import { vec3 } from "gl-matrix";
import { FOOD_RADIUS, TABLE_HEIGHT } from "../../cameras/test/plate-scene";
import { createNoiseTexture } from "../../features/test/noise-texture";
import {
  getRayDirection,
  intersectLevelPlane,
  resizeCamera,
  type Camera,
} from "../../geometry/camera";
import {
  addScaledVector,
  getDotProduct,
  normalizeVector,
  type Vector3,
} from "../../geometry/vector";
import { clamp, sampleFloat } from "../../grid/sample-grid";
import { createSharpPipeline } from "../../image/convert-image";
import { createRgbImage, type RgbImage } from "../../image/raster";
import type { Matte } from "../../segmentation/segmenter";

// Each surface has a colour channel to itself, so that a fake segmenter can tell them apart.
export const FOOD_CHANNEL = 0;
export const PLATE_CHANNEL = 1;
const TABLE_CHANNEL = 2;

const TABLE_TURN_RAD = 0.5;
const TEXTURE_SIZE_PX = 600;
const TEXELS_PER_UNIT = 160;
const texture = createNoiseTexture(TEXTURE_SIZE_PX, 0.3);

function traceRay(
  camera: Camera,
  x: number,
  y: number,
): { channel: number; point: Vector3 | null } {
  const ray = normalizeVector(getRayDirection(camera, x, y));
  const nearest = addScaledVector(camera.position, ray, -getDotProduct(camera.position, ray));
  const squaredHalfChord = FOOD_RADIUS ** 2 - getDotProduct(nearest, nearest);
  const onFood =
    squaredHalfChord > 0 ? addScaledVector(nearest, ray, -Math.sqrt(squaredHalfChord)) : null;
  if (onFood !== null && onFood[1] > 0) return { channel: FOOD_CHANNEL, point: onFood };
  const onPlate = intersectLevelPlane(camera, x, y, 0);
  if (onPlate !== null && getDotProduct(onPlate, onPlate) < 0.25)
    return { channel: PLATE_CHANNEL, point: onPlate };
  return { channel: TABLE_CHANNEL, point: intersectLevelPlane(camera, x, y, TABLE_HEIGHT) };
}

/** Renders the plate scene as a PNG. A plain table shows only the plate's shadow. */
export function renderPhoto(
  fullCamera: Camera,
  table: "textured" | "turned" | "plain" = "textured",
): Promise<Buffer> {
  const camera = resizeCamera(fullCamera, 480, 640);
  const image = createRgbImage(camera.width, camera.height);
  for (let pixel = 0; pixel < camera.width * camera.height; pixel++) {
    const { channel, point } = traceRay(
      camera,
      (pixel % camera.width) + 0.5,
      Math.floor(pixel / camera.width) + 0.5,
    );
    const turnRad = channel === TABLE_CHANNEL && table === "turned" ? TABLE_TURN_RAD : 0;
    const [x, , z] = vec3.rotateY([0, 0, 0], point ?? [0, 0, -10], [0, 0, 0], turnRad) as Vector3;
    const value =
      channel === TABLE_CHANNEL && table === "plain"
        ? 1200 * (Math.hypot(x, z - 0.25) - 0.4)
        : sampleFloat(
            texture,
            TEXTURE_SIZE_PX / 2 + TEXELS_PER_UNIT * x,
            TEXTURE_SIZE_PX / 2 + TEXELS_PER_UNIT * z,
          );
    image.data[3 * pixel + channel] = clamp(value, 60, 200);
  }
  return createSharpPipeline(image).png().toBuffer();
}

/** Returns the matte of the pixels that show one of `channels`. */
export function selectChannels({ width, height, data }: RgbImage, channels: number[]): Matte {
  const matte = new Uint8Array(width * height);
  for (let pixel = 0; pixel < matte.length; pixel++) {
    let selected = 0;
    for (const channel of channels) selected += data[3 * pixel + channel]!;
    if (2 * selected > data[3 * pixel]! + data[3 * pixel + 1]! + data[3 * pixel + 2]!)
      matte[pixel] = 255;
  }
  return { width, height, data: matte };
}
