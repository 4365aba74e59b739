import { type ChildProcess, fork } from "node:child_process";
import { on } from "node:events";
import { extname } from "node:path";
import { StartupError } from "../config";
import type { GenerationResult, ModelGenerator } from "../features/jobs/model-generator";
import type { GeneratorMessage } from "./reconstruction-generator.worker";

/** The entry point is beside this module: TypeScript in the source tree, JavaScript in the build. */
const EXTENSION = extname(import.meta.url);
const ENTRY_POINT = new URL(`reconstruction-generator.worker${EXTENSION}`, import.meta.url);

/** Ends when the process exits. */
function readMessages(child: ChildProcess): AsyncIterable<[GeneratorMessage]> {
  return on(child, "message", { close: ["exit"] }) as AsyncIterable<[GeneratorMessage]>;
}

async function startProcess(segmentationModelPath: string): Promise<ChildProcess> {
  const child = fork(ENTRY_POINT, [segmentationModelPath], {
    execArgv: EXTENSION === ".ts" ? ["--import", "tsx"] : ["--enable-source-maps"],
    serialization: "advanced",
  });
  for await (const [message] of readMessages(child)) {
    if (message.type === "started") return child;
    if (message.type === "load_failed") {
      child.kill("SIGKILL");
      throw new StartupError(`Cannot load SEGMENTATION_MODEL_PATH: ${message.reason}`);
    }
  }
  throw new StartupError("The reconstruction process exited while loading SEGMENTATION_MODEL_PATH");
}

/**
 * Reconstructs in a child process, one job at a time. ONNX Runtime blocks its thread for seconds,
 * which in the worker would stall every other queue; and a native crash here costs one attempt.
 */
export async function createReconstructionGenerator(
  segmentationModelPath: string,
): Promise<ModelGenerator> {
  let child = await startProcess(segmentationModelPath);
  let isIdle = true;

  return {
    async generateModel(request, onProgress): Promise<GenerationResult> {
      // A process that is still busy runs an attempt that timed out.
      if (!isIdle || !child.connected) {
        child.kill("SIGKILL");
        child = await startProcess(segmentationModelPath);
      }
      isIdle = false;
      child.send(request);
      for await (const [message] of readMessages(child)) {
        if (message.type === "progress") onProgress(message.stage, message.progress);
        if (message.type !== "result") continue;
        isIdle = true;
        return message.result;
      }
      throw new Error(`The reconstruction process exited during job ${request.jobId}`);
    },
  };
}
