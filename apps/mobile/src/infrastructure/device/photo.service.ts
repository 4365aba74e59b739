import { capturePhotoSchema, getSharpnessCrop, SHARPNESS_SAMPLE_SIZE_PX } from "@cloche/domain";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import jpeg from "jpeg-js";
import {
  CameraPermissionError,
  type LocalPhoto,
  type PhotoFile,
  type PhotoFormat,
  type PhotoService,
  type PhotoSource,
  type RawPhoto,
} from "@/domain/device/photo-service.interface";

/** Larger photos upload slowly and add nothing to a rendition or a model. */
const MAX_SHORT_SIDE_PX = 1536;
const JPEG_QUALITY = 0.9;
const PREFETCH_BATCH_SIZE = 4;
const DATA_URL_WIDTH_PX = 800;

const SAVE_FORMATS: Record<PhotoFormat, SaveFormat> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

/** iOS and Android name the EXIF tag differently, and some cameras write 0 for unknown. */
function readFocalLength35mm(exif: RawPhoto["exif"]): number | null {
  const value = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm);
  return capturePhotoSchema.shape.focalLength35mm.safeParse(value).data ?? null;
}

async function convertPhoto(photo: RawPhoto, format: PhotoFormat = "jpeg"): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(photo.uri);
  // Rendering applies the EXIF orientation, so only a rendered image has the true dimensions.
  const original = await context.renderAsync();
  const scale = MAX_SHORT_SIDE_PX / Math.min(original.width, original.height);
  const image =
    scale < 1
      ? await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
      : original;
  const { uri, width, height } = await image.saveAsync({
    format: SAVE_FORMATS[format],
    compress: JPEG_QUALITY,
  });
  for (const nativeObject of new Set([image, original, context])) nativeObject.release();
  return { uri, format, width, height, focalLength35mm: readFocalLength35mm(photo.exif) };
}

async function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  const options: ImagePicker.ImagePickerOptions = { mediaTypes: "images", exif: true, quality: 1 };
  if (source === "library") return ImagePicker.launchImageLibraryAsync(options);
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) throw new CameraPermissionError();
  return ImagePicker.launchCameraAsync(options);
}

async function pickPhoto(source: PhotoSource, format?: PhotoFormat): Promise<LocalPhoto | null> {
  const asset = (await launchPicker(source)).assets?.[0];
  return asset ? convertPhoto(asset, format) : null;
}

async function readSharpnessSample({ uri, width, height }: LocalPhoto): Promise<Uint8Array> {
  const { left, top, sidePx } = getSharpnessCrop(width, height);
  const sample = await ImageManipulator.manipulate(uri)
    .crop({ originX: left, originY: top, width: sidePx, height: sidePx })
    // Android's bilinear filter aliases beyond a factor of two, which would measure as detail.
    .resize({ width: SHARPNESS_SAMPLE_SIZE_PX * 2 })
    .resize({ width: SHARPNESS_SAMPLE_SIZE_PX, height: SHARPNESS_SAMPLE_SIZE_PX })
    .renderAsync();
  const file = new File((await sample.saveAsync({ format: SaveFormat.JPEG, compress: 1 })).uri);
  const { data } = jpeg.decode(await file.bytes(), { useTArray: true });
  file.delete();
  return data;
}

const cachedUrls = new Set<string>();

async function prefetchImage(url: string): Promise<void> {
  const isCached = (await Image.getCachePathAsync(url)) !== null;
  if (isCached || (await Image.prefetch(url, "disk"))) cachedUrls.add(url);
}

/** Small batches leave the connection free for the outbox and for visible images. */
async function prefetchImages(urls: string[]): Promise<void> {
  const missingUrls = urls.filter((url) => !cachedUrls.has(url));
  for (let index = 0; index < missingUrls.length; index += PREFETCH_BATCH_SIZE) {
    await Promise.all(missingUrls.slice(index, index + PREFETCH_BATCH_SIZE).map(prefetchImage));
  }
}

/** The server stores every rendition that the app displays as WebP. */
async function readCachedImage(url: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(url);
  return path && `data:image/webp;base64,${await new File(`file://${path}`).base64()}`;
}

async function readLocalImage({ uri, format }: PhotoFile): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize({ width: DATA_URL_WIDTH_PX }).renderAsync();
  const result = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
  for (const nativeObject of [image, context]) nativeObject.release();
  const file = new File(result.uri);
  const dataUrl = `data:image/${format};base64,${await file.base64()}`;
  file.delete();
  return dataUrl;
}

export const devicePhotoService: PhotoService = {
  pickPhoto,
  convertPhoto,
  readSharpnessSample,
  prefetchImages,
  readCachedImage,
  readLocalImage,
};
