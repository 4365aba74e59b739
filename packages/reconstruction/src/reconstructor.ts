import type { Capture, CaptureAngle, JobStage } from "@cloche/domain";
import { buildModel, type DishModel } from "./build-model";
import { calibrateViews } from "./calibration/calibrate-views";
import { createSegmenter } from "./segmentation/segmenter";
import { createTaskPool } from "./workers/task-pool";

/** Encoded images, in any format that sharp decodes. */
export type DishPhotos = Record<CaptureAngle, Uint8Array>;

export interface ReconstructionInput {
  photos: DishPhotos;
  capture?: Capture;
}

/** `progress` is the fraction of the whole job that is done, from 0 to 1. */
export type ProgressListener = (stage: JobStage, progress: number) => void;

export interface Reconstructor {
  /** Rejects with a `ReconstructionError` if the quality gate refuses the photos or the result. */
  reconstructDish(
    input: ReconstructionInput,
    onProgress?: ProgressListener,
  ): Promise<DishModel & { isTrueSize: boolean }>;
  close(): Promise<void>;
}

/** The typical fraction of a job's time that has passed when each stage starts. */
const STAGE_START_PROGRESS: Record<JobStage, number> = {
  segmentation: 0,
  cameras: 0.36,
  stereo: 0.6,
  shape: 0.7,
  mesh: 0.8,
  texture: 0.9,
  export: 0.97,
};

/** Loads the segmentation model and starts the worker threads. One job uses all of them. */
export async function createReconstructor(options: {
  segmentationModelPath: string;
}): Promise<Reconstructor> {
  const segmenter = await createSegmenter(options.segmentationModelPath);
  const pool = await createTaskPool();
  return {
    async reconstructDish({ photos, capture }, onProgress) {
      const onStage = (stage: JobStage): void => onProgress?.(stage, STAGE_START_PROGRESS[stage]);
      const calibration = await calibrateViews(
        { photos: [photos.front, photos.oblique, photos.top], capture },
        { segmenter, pool, onStage },
      );
      const model = await buildModel(calibration, pool, onStage);
      return { ...model, isTrueSize: typeof capture?.dishWidthCm === "number" };
    },
    async close() {
      await Promise.all([pool.close(), segmenter.dispose()]);
    },
  };
}
