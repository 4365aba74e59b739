import { createReconstructor, ReconstructionError } from "@cloche/reconstruction";
import type { GenerationResult, ModelGenerator } from "../features/jobs/model-generator";

export async function createReconstructionGenerator(
  segmentationModelPath: string,
): Promise<ModelGenerator> {
  const reconstructor = await createReconstructor({ segmentationModelPath });
  return {
    async generateModel({ photos, capture }, onProgress): Promise<GenerationResult> {
      try {
        return { model: await reconstructor.reconstructDish({ photos, capture }, onProgress) };
      } catch (error) {
        if (error instanceof ReconstructionError) return { error: error.code };
        throw error;
      }
    },
  };
}
