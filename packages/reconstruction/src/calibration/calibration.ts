import type { Camera } from "../geometry/camera";
import type { Mask, RgbImage } from "../image/raster";

/** One value for each photo of a capture. */
export type PerPhoto<Value> = [front: Value, oblique: Value, top: Value];

export const FRONT = 0;
export const OBLIQUE = 1;
export const TOP = 2;

export type PhotoIndex = typeof FRONT | typeof OBLIQUE | typeof TOP;

export function mapPhotos<Value, Result>(
  values: PerPhoto<Value>,
  convertValue: (value: Value, index: PhotoIndex) => Result,
): PerPhoto<Result> {
  return [
    convertValue(values[FRONT], FRONT),
    convertValue(values[OBLIQUE], OBLIQUE),
    convertValue(values[TOP], TOP),
  ];
}

export interface SegmentedPhoto {
  image: RgbImage;
  /** The dish with its plate, bowl or board. */
  mask: Mask;
}

/** The image, mask and camera have the same dimensions. */
export interface CalibratedView extends SegmentedPhoto {
  camera: Camera;
}

/** Views in the world frame: the dish is centred on the Y axis and the front camera is on +Z. */
export interface Calibration {
  views: PerPhoto<CalibratedView>;
  /** Largest horizontal extent of the dish in any direction. */
  dishWidthM: number;
}
