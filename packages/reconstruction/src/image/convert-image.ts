import sharp, { type Sharp } from "sharp";
import { createRgbImage, type RgbImage } from "./raster";

export function createSharpPipeline({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Runs `pipeline` and copies its output into shared memory. */
export async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const image = createRgbImage(info.width, info.height);
  image.data.set(data);
  return image;
}
