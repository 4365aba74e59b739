import { CAPTURE_ANGLES, DEFAULT_DISH_WIDTH_CM, type Capture, type JobStage } from "@cloche/domain";
import { mean } from "d3-array";
import { createCameraPrior } from "../cameras/camera-prior";
import { estimateCameras } from "../cameras/estimate-cameras";
import { getTableHeightRange, locateTopOutline } from "../cameras/measure-dish";
import { normalizeScene } from "../cameras/normalize-scene";
import { getMaskOutline } from "../cameras/outline";
import type { Segmenter } from "../segmentation/segmenter";
import type { TaskPool } from "../workers/task-pool";
import { mapPhotos, type Calibration, type PerPhoto } from "./calibration";
import { decodePhoto } from "./decode-photo";

export interface CalibrationInput {
  photos: PerPhoto<Uint8Array>;
  capture?: Capture;
}

export interface CalibrationContext {
  segmenter: Segmenter;
  pool: TaskPool;
  onStage?: (stage: JobStage) => void;
}

/** Finds the dish in each photo and the camera that took it. */
export async function calibrateViews(
  { photos, capture }: CalibrationInput,
  { segmenter, pool, onStage }: CalibrationContext,
): Promise<Calibration> {
  onStage?.("segmentation");
  const images = await Promise.all(mapPhotos(photos, decodePhoto));
  const views = await Promise.all(
    mapPhotos(images, async (image) => ({
      intensity: await pool.run("computeIntensity", image),
      mask: await pool.run("extractDishMask", await segmenter.segment(image)),
    })),
  );

  onStage?.("cameras");
  const priors = mapPhotos(views, ({ mask }, index) => {
    const readings = capture?.photos.find(({ angle }) => angle === CAPTURE_ANGLES[index]);
    return createCameraPrior(
      index,
      mask,
      getMaskOutline(mask),
      readings ?? { elevationDeg: null, rollDeg: null, focalLength35mm: null },
    );
  });
  const { scene } = await estimateCameras(views, priors, pool);
  const dishWidthM = (capture?.dishWidthCm ?? DEFAULT_DISH_WIDTH_CM) / 100;
  const tableHeight = scene.tableHeight ?? mean(getTableHeightRange(priors, scene.cameras))!;
  const cameras = normalizeScene(
    scene.cameras,
    tableHeight,
    locateTopOutline(priors, scene.cameras),
    dishWidthM,
  );
  return {
    views: mapPhotos(views, ({ mask }, index) => ({
      image: images[index],
      mask,
      camera: cameras[index],
    })),
    dishWidthM,
    dishPoints: [],
    confidence: { trackCounts: [0, 0, 0], reprojectionErrorPx: 0, silhouetteError: 0 },
  };
}
