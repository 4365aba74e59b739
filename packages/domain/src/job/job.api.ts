import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema, idSchema, uploadUrlSchema } from "../common/scalar.schema";
import { CAPTURE_ANGLES } from "./capture.rules";
import { captureSchema, modelJobSchema } from "./job.entity";

const jobRequestSchema = z.object({
  /** Chosen by the client, so that a repeated request charges once. */
  id: idSchema,
  productId: idSchema,
  /** Front, oblique and top. */
  photoUrls: z.array(uploadUrlSchema).length(CAPTURE_ANGLES.length),
  capture: captureSchema.prefault({}),
  /** A failed model of the same product, whose slot this job takes. */
  replacesMediaId: idSchema.optional(),
});

export type JobRequest = z.infer<typeof jobRequestSchema>;

export const jobApi = {
  createJob: defineEndpoint({
    method: "POST",
    path: "/jobs",
    summary: "Charge one generation and start a 3D model",
    access: "menu:write",
    body: jobRequestSchema,
    response: modelJobSchema,
  }),
  getJob: defineEndpoint({
    method: "GET",
    path: "/jobs/:id",
    summary: "Get a job's status and progress",
    access: "menu:write",
    params: idParamsSchema,
    response: modelJobSchema,
  }),
};
