import type { ModelGenerator } from "@cloche/server";
import { createReconstructionGenerator } from "@cloche/server/reconstruction-generator";
import { ensureSegmentationModel } from "../reconstruction/segmentation-model";

/** The real generator, with the weights from the development dependency. */
export async function createDevelopmentGenerator(): Promise<ModelGenerator> {
  return createReconstructionGenerator(await ensureSegmentationModel());
}
