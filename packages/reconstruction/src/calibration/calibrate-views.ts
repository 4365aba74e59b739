import {
  CAPTURE_ANGLES,
  capturePhotoSchema,
  DEFAULT_DISH_WIDTH_CM,
  type Capture,
  type CaptureAngle,
  type CapturePhoto,
  type JobStage,
} from "@cloche/domain";
import { normalizeScene } from "../cameras/normalize-scene";
import type { RgbImage } from "../image/raster";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { mapPhotos, TOP, type Calibration, type PerPhoto } from "./calibration";
import { checkDishFound, checkPhotosDiffer } from "./check-photos";
import { decodePhoto } from "./decode-photo";
import { readFocalLength } from "./read-focal-length";
import type { WorkingPhoto } from "./capture-estimate";
import { solveCapture } from "./solve-capture";

const CENTIMETRES_PER_METRE = 100;
/** ISNet was trained at 1024 px. This size takes 77% of that time, and smaller ones miss dishes. */
const SEGMENTATION_SIZE_PX = 896;

export interface CalibrationInput {
  /** Encoded images. */
  photos: PerPhoto<Uint8Array>;
  capture?: Capture;
}

export interface CalibrationContext {
  segmenter: Segmenter;
  pool: TaskPool;
  onStage?: (stage: JobStage) => void;
}

async function getReadings(
  encodedPhoto: Uint8Array,
  angle: CaptureAngle,
  capture?: Capture,
): Promise<CapturePhoto> {
  const readings =
    capture?.photos.find((photo) => photo.angle === angle) ?? capturePhotoSchema.parse({ angle });
  return {
    ...readings,
    focalLength35mm: readings.focalLength35mm ?? (await readFocalLength(encodedPhoto)),
  };
}

async function segmentPhoto(
  image: RgbImage,
  isTopView: boolean,
  { segmenter, pool }: CalibrationContext,
): Promise<WorkingPhoto> {
  const [matte, intensity] = await Promise.all([
    segmenter.segmentImage(image, SEGMENTATION_SIZE_PX),
    pool.run("computeIntensity", image),
  ]);
  const mask = await pool.run("extractDishMask", { matte, isTopView });
  checkDishFound(mask, matte);
  return { image, intensity, matte, mask };
}

/**
 * Finds the dish in each photo and the camera that took it. Rejects with a `ReconstructionError`
 * if the photos cannot give a faithful model.
 */
export async function calibrateViews(
  { photos: encodedPhotos, capture }: CalibrationInput,
  context: CalibrationContext,
): Promise<Calibration> {
  context.onStage?.("segmentation");
  const images = await Promise.all(mapPhotos(encodedPhotos, decodePhoto));
  const readings = await Promise.all(
    mapPhotos(encodedPhotos, (photo, index) => getReadings(photo, CAPTURE_ANGLES[index], capture)),
  );
  await checkPhotosDiffer(images);
  const segmentedPhotos = await Promise.all(
    mapPhotos(images, (image, index) => segmentPhoto(image, index === TOP, context)),
  );

  context.onStage?.("cameras");
  const { photos, priors, scene, tracks } = await solveCapture(
    segmentedPhotos,
    readings,
    context.segmenter,
    context.pool,
  );
  const tableHeight =
    scene.tableHeight ??
    (await context.pool.run("sweepTableHeight", { images: photos, priors, scene, tracks }));
  const dishWidthM = (capture?.dishWidthCm ?? DEFAULT_DISH_WIDTH_CM) / CENTIMETRES_PER_METRE;
  const cameras = normalizeScene(priors, scene.cameras, tableHeight, dishWidthM);
  return {
    views: mapPhotos(photos, ({ image, mask }, index) => ({ image, mask, camera: cameras[index] })),
    dishWidthM,
  };
}
