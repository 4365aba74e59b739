import { z } from "zod";
import { idSchema, timestampSchema } from "../common/scalar.schema";
import { GENERATION_SOURCES } from "../plan/plan.rules";
import { CAPTURE_ANGLES } from "./capture.rules";
import { JOB_ERROR_CODES, JOB_STAGES, JOB_STATUSES } from "./job.rules";

const WIDTH_RANGE_MESSAGE = "Enter a width from 3 to 120 cm (1.2 to 47 in)";

/** The largest horizontal extent of the dish with its plate; for a rectangle, the diagonal. */
export const dishWidthCmSchema = z
  .number(WIDTH_RANGE_MESSAGE)
  .min(3, WIDTH_RANGE_MESSAGE)
  .max(120, WIDTH_RANGE_MESSAGE);

export const capturePhotoSchema = z.object({
  angle: z.enum(CAPTURE_ANGLES),
  /** The angle of the optical axis below the horizon. */
  elevationDeg: z.number().min(-90).max(90).nullable().default(null),
  /** Positive when the phone is turned clockwise as the photographer sees it. */
  rollDeg: z.number().min(-180).max(180).nullable().default(null),
  /** `focalLengthPx = focalLength35mm * hypot(widthPx, heightPx) / 43.267`. */
  focalLength35mm: z.number().min(8).max(600).nullable().default(null),
});

/** What the phone measured. Unknown values are `null`. */
export const captureSchema = z.object({
  dishWidthCm: dishWidthCmSchema.nullable().default(null),
  photos: z.array(capturePhotoSchema).max(CAPTURE_ANGLES.length).default([]),
});

export const modelJobSchema = z.object({
  id: idSchema,
  productId: idSchema,
  mediaId: idSchema,
  /** Front, oblique and top. */
  photoUrls: z.array(z.string()),
  capture: captureSchema,
  source: z.enum(GENERATION_SOURCES),
  status: z.enum(JOB_STATUSES),
  stage: z.enum(JOB_STAGES).nullable(),
  /** From 0 to 1. */
  progress: z.number(),
  error: z.enum(JOB_ERROR_CODES).nullable(),
  modelUrl: z.string().nullable(),
  createdAt: timestampSchema,
});

export type CapturePhoto = z.infer<typeof capturePhotoSchema>;
export type Capture = z.infer<typeof captureSchema>;
export type ModelJob = z.infer<typeof modelJobSchema>;
