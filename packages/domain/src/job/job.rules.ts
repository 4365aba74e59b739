export const JOB_STATUSES = ["pending", "processing", "ready", "failed"] as const;

export const JOB_STAGES = [
  "segmentation",
  "cameras",
  "stereo",
  "shape",
  "mesh",
  "texture",
  "export",
] as const;

/** Reasons for which the quality gate refuses a capture. Sending the same photos again cannot help. */
const QUALITY_ERROR_CODES = [
  "no_dish_found",
  "different_dishes",
  "duplicate_photos",
  "dish_cut_off",
  "cameras_not_recovered",
  "model_mismatch",
] as const;

export const JOB_ERROR_CODES = [...QUALITY_ERROR_CODES, "generation_failed"] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];
export type JobStage = (typeof JOB_STAGES)[number];
export type QualityErrorCode = (typeof QUALITY_ERROR_CODES)[number];
export type JobErrorCode = (typeof JOB_ERROR_CODES)[number];

export function isQualityError(code: JobErrorCode): code is QualityErrorCode {
  return code !== "generation_failed";
}
