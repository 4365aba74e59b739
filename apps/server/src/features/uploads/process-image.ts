import {
  ApiError,
  getSharpnessCrop,
  LIMITS,
  measureSharpness,
  SHARPNESS_SAMPLE_SIZE_PX,
} from "@cloche/domain";
import sharp, { type OutputInfo, type Sharp } from "sharp";
import type { UploadFileName } from "./upload-urls";

export interface UploadFile {
  name: UploadFileName;
  bytes: Uint8Array;
}

export interface ProcessedImage {
  widthPx: number;
  heightPx: number;
  sharpness: number;
  files: UploadFile[];
}

interface Pixels {
  data: Buffer;
  info: OutputInfo;
}

/** "heif" covers AVIF. SVG is left out because it is a document that can refer to other files. */
const ACCEPTED_FORMATS: string[] = ["jpeg", "png", "webp", "gif", "heif"];
const SOURCE_LONG_SIDE_PX = 2048;
const SOURCE_JPEG_OPTIONS = { quality: 93, chromaSubsampling: "4:4:4" };
const WEBP_OPTIONS = { quality: 78, effort: 2 };
const RENDITIONS = [
  { name: "thumb.webp", longSidePx: 400 },
  { name: "medium.webp", longSidePx: 800 },
  { name: "large.webp", longSidePx: 1400 },
] as const;

function createUnreadableError(): ApiError {
  return new ApiError(
    "unsupported_media_type",
    "The file is not a complete JPEG, PNG, WebP, AVIF or GIF image",
  );
}

function shrinkImage(image: Sharp, longSidePx: number): Sharp {
  return image.resize(longSidePx, longSidePx, { fit: "inside", withoutEnlargement: true });
}

function openPixels({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

async function measurePixelSharpness(pixels: Pixels): Promise<number> {
  const { width, height } = pixels.info;
  const { left, top, sidePx } = getSharpnessCrop(width, height);
  const sample = await openPixels(pixels)
    .extract({ left, top, width: sidePx, height: sidePx })
    .resize(SHARPNESS_SAMPLE_SIZE_PX, SHARPNESS_SAMPLE_SIZE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer();
  return measureSharpness(sample, SHARPNESS_SAMPLE_SIZE_PX);
}

async function encodeFile(name: UploadFileName, image: Sharp): Promise<UploadFile> {
  return { name, bytes: await image.toBuffer() };
}

/** Every file is encoded from the decoded, upright sRGB pixels, so no metadata survives. */
export async function processImage(bytes: Uint8Array): Promise<ProcessedImage> {
  if (bytes.length === 0) throw createUnreadableError();
  // Some phone cameras write JPEGs that decode with a warning.
  const image = sharp(bytes, { failOn: "error", limitInputPixels: false }).autoOrient();
  const metadata = await image.metadata().catch(() => null);
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) throw createUnreadableError();

  const { width: widthPx, height: heightPx } = metadata.autoOrient;
  if (widthPx * heightPx > LIMITS.uploadPixels) {
    throw new ApiError(
      "payload_too_large",
      `The image has ${widthPx} x ${heightPx} pixels; the limit is ${LIMITS.uploadPixels}`,
    );
  }

  const pixels = await shrinkImage(image, SOURCE_LONG_SIDE_PX)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!pixels) throw createUnreadableError();

  const [sharpness, ...files] = await Promise.all([
    measurePixelSharpness(pixels),
    encodeFile(
      "source.jpg",
      openPixels(pixels).flatten({ background: "white" }).jpeg(SOURCE_JPEG_OPTIONS),
    ),
    ...RENDITIONS.map(({ name, longSidePx }) =>
      encodeFile(name, shrinkImage(openPixels(pixels), longSidePx).webp(WEBP_OPTIONS)),
    ),
  ]);
  return { widthPx, heightPx, sharpness, files };
}
