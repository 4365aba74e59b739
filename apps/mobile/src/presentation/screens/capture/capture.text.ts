import {
  MIN_CAPTURE_SHORT_SIDE_PX,
  type CaptureAngle,
  type JobErrorCode,
  type JobStage,
} from "@cloche/domain";
import type { PhotoDefect } from "@/domain/capture/photo-quality.rules";
import type { TiltAdvice } from "@/domain/capture/tilt.rules";

export const ANGLE_NAMES: Record<CaptureAngle, string> = {
  front: "Front",
  oblique: "45°",
  top: "Top",
};

export const ANGLE_INSTRUCTIONS: Record<CaptureAngle, string> = {
  front: "Hold the phone low, just above the table, and keep the whole dish in the frame.",
  oblique: "Stay on the same side and look down at the dish, as a seated guest does.",
  top: "Hold the phone flat above the dish, with the plate's whole rim showing. For tall food, go higher.",
};

/** Completes "Check that this photo shows ...". */
export const ANGLE_VIEWS: Record<CaptureAngle, string> = {
  front: "the whole dish from the front",
  oblique: "the whole dish at 45°",
  top: "the plate's whole rim from above",
};

export const TILT_ADVICE: Record<TiltAdvice, string> = {
  aligned: "Good angle",
  steeper: "Move higher and point down",
  shallower: "Move lower",
  straighten: "Straighten the phone",
};

export const PHOTO_DEFECT_MESSAGES: Record<PhotoDefect, string> = {
  photo_too_small: `This photo is too small. Its short side needs at least ${MIN_CAPTURE_SHORT_SIDE_PX} pixels.`,
  photo_blurry: "This photo is blurry. Hold the phone still, add light if you can, and retake it.",
};

export const STAGE_NAMES: Record<JobStage, string> = {
  segmentation: "Finding the dish",
  cameras: "Lining up the photos",
  stereo: "Measuring depth",
  shape: "Shaping the dish",
  mesh: "Smoothing the surface",
  texture: "Adding colour",
  export: "Finishing",
};

export const JOB_ERROR_ADVICE: Record<JobErrorCode, string> = {
  no_dish_found:
    "We couldn't find a dish in the photos. Move closer, on a clear table that differs from the plate.",
  different_dishes:
    "The photos seem to show different dishes, or are in the wrong order. Use one plate: front first, then 45°, then top.",
  duplicate_photos:
    "The photos are too alike. Take one from the front, one at 45° and one from the top.",
  dish_cut_off:
    "Part of the dish is outside a photo. Step back until the whole plate fits in the frame.",
  cameras_not_recovered:
    "We couldn't line up the photos. Stay on one side of the dish, and keep the order: front first, then 45°, then top.",
  model_mismatch:
    "The model didn't look enough like your dish. Show the plate's whole rim from the top, and avoid clear glass.",
  generation_failed:
    "Something went wrong on our side. Your photos are saved, so you can simply retry.",
};
