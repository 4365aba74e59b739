import type { Capture, CaptureAngle, JobErrorCode, JobStage } from "@cloche/domain";

export interface GenerationRequest {
  jobId: string;
  venueId: string;
  /** Upright JPEG files. */
  photos: Record<CaptureAngle, Uint8Array>;
  capture: Capture;
}

export interface GeneratedModel {
  glb: Uint8Array;
  usdz: Uint8Array;
  poster: Uint8Array;
  isTrueSize: boolean;
}

export type GenerationResult = { model: GeneratedModel } | { error: JobErrorCode };

/** `progress` runs from 0 to 1 over the whole job. */
export type ProgressListener = (stage: JobStage, progress: number) => void;

export interface ModelGenerator {
  /** A result with `error` is final. A rejection is a crash, after which the job is retried. */
  generateModel(
    request: GenerationRequest,
    onProgress: ProgressListener,
  ): Promise<GenerationResult>;
}
