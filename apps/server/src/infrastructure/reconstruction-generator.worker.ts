// The entry point of the child process that `createReconstructionGenerator` starts.
import type { JobStage } from "@cloche/domain";
import { createReconstructor, ReconstructionError } from "@cloche/reconstruction";
import type { GenerationRequest, GenerationResult } from "../features/jobs/model-generator";

export type GeneratorMessage =
  | { type: "started" }
  | { type: "progress"; stage: JobStage; progress: number }
  | { type: "result"; result: GenerationResult };

function sendMessage(message: GeneratorMessage): void {
  process.send?.(message);
}

process.once("disconnect", () => process.kill(process.pid, "SIGKILL"));
const reconstructor = await createReconstructor({ segmentationModelPath: process.argv[2] ?? "" });

/** An unexpected error ends the process, which the parent reports as a crash. */
async function handleRequest(request: GenerationRequest): Promise<void> {
  try {
    const model = await reconstructor.reconstructDish(request, (stage, progress) =>
      sendMessage({ type: "progress", stage, progress }),
    );
    sendMessage({ type: "result", result: { model } });
  } catch (error) {
    if (!(error instanceof ReconstructionError)) throw error;
    sendMessage({ type: "result", result: { error: error.code } });
  }
}

process.on("message", (request: GenerationRequest) => void handleRequest(request));
sendMessage({ type: "started" });
