// The entry point of the child process that `createReconstructionGenerator` starts.
import type { JobStage } from "@cloche/domain";
import {
  createReconstructor,
  ReconstructionError,
  type Reconstructor,
} from "@cloche/reconstruction";
import type { GenerationRequest, GenerationResult } from "../features/jobs/model-generator";

export type GeneratorMessage =
  | { type: "started" }
  | { type: "load_failed"; reason: string }
  | { type: "progress"; stage: JobStage; progress: number }
  | { type: "result"; result: GenerationResult };

function sendMessage(message: GeneratorMessage): void {
  process.send?.(message);
}

/** An unexpected error ends the process, which the parent reports as a crash. */
async function handleRequest(
  reconstructor: Reconstructor,
  request: GenerationRequest,
): Promise<void> {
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

process.once("disconnect", () => process.kill(process.pid, "SIGKILL"));
try {
  const reconstructor = await createReconstructor({ segmentationModelPath: process.argv[2] ?? "" });
  process.on("message", (request: GenerationRequest) => void handleRequest(reconstructor, request));
  sendMessage({ type: "started" });
} catch (error) {
  sendMessage({ type: "load_failed", reason: (error as Error).message.replace(/\s+/g, " ") });
}
