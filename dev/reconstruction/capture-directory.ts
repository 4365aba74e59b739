import { readFile } from "node:fs/promises";
import path from "node:path";
import { captureSchema } from "@cloche/domain";
import type { ReconstructionInput } from "@cloche/reconstruction";

export const CAPTURE_FILE_NAME = "capture.json";

/** Reads `front.jpg`, `oblique.jpg`, `top.jpg` and `capture.json` from `directory`. */
export async function readCaptureDirectory(
  directory: string,
): Promise<Required<ReconstructionInput>> {
  const [front, oblique, top, captureJson] = await Promise.all([
    readFile(path.join(directory, "front.jpg")),
    readFile(path.join(directory, "oblique.jpg")),
    readFile(path.join(directory, "top.jpg")),
    readFile(path.join(directory, CAPTURE_FILE_NAME), "utf8"),
  ]);
  return { photos: { front, oblique, top }, capture: captureSchema.parse(JSON.parse(captureJson)) };
}
