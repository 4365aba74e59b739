import { z } from "zod";
import { idSchema, positionSchema } from "../common/scalar.schema";
import { JOB_ERROR_CODES, JOB_STATUSES } from "../job/job.rules";

export const mediaSchema = z.object({
  id: idSchema,
  productId: idSchema,
  kind: z.enum(["photo", "model"]),
  /** The photo or the GLB; `null` until a model is ready. */
  url: z.string().nullable(),
  /** The photo's thumbnail or the model's poster; `null` until a model is ready. */
  thumbUrl: z.string().nullable(),
  status: z.enum(JOB_STATUSES),
  position: positionSchema,
  usdzUrl: z.string().nullable(),
  /** Whether a model was scaled by a measured width, so that AR fixes its size. */
  isTrueSize: z.boolean(),
  jobId: idSchema.nullable(),
  error: z.enum(JOB_ERROR_CODES).nullable(),
});

export const uploadSchema = z.object({ url: z.string(), thumbUrl: z.string() });

export type Media = z.infer<typeof mediaSchema>;
export type Upload = z.infer<typeof uploadSchema>;
