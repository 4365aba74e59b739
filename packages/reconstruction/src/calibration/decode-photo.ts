import sharp from "sharp";
import { readRgbImage } from "../image/convert-image";
import type { RgbImage } from "../image/raster";

/** Every stage works at this size, so a photo's resolution affects neither time nor memory. */
const WORKING_LONG_SIDE_PX = 1600;

/** Decodes a photo to upright sRGB at the working size. JPEG files shrink while they load. */
export function decodePhoto(encodedPhoto: Uint8Array): Promise<RgbImage> {
  return readRgbImage(
    sharp(encodedPhoto, { autoOrient: true })
      .resize(WORKING_LONG_SIDE_PX, WORKING_LONG_SIDE_PX, { fit: "inside" })
      .flatten({ background: "white" }),
  );
}
