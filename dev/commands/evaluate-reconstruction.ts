import { existsSync } from "node:fs";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { createReconstructor, ReconstructionError } from "@cloche/reconstruction";
import { CAPTURE_FILE_NAME, readCaptureDirectory } from "../reconstruction/capture-directory";
import { ensureSegmentationModel } from "../reconstruction/segmentation-model";

const USAGE =
  "Usage: npm run eval:reconstruction -- <cases-directory> <output-directory> [--case <name>]... [--width-only]";
const OUTPUT_EXTENSIONS = [
  ["glb", ".glb"],
  ["usdz", ".usdz"],
  ["poster", ".webp"],
] as const;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { case: { type: "string", multiple: true }, "width-only": { type: "boolean" } },
});
const [casesDirectory, outputDirectory] = positionals;
if (casesDirectory === undefined || outputDirectory === undefined) {
  console.error(USAGE);
  process.exit(1);
}

const caseNames =
  options.case ??
  (await readdir(casesDirectory)).filter((name) =>
    existsSync(path.join(casesDirectory, name, CAPTURE_FILE_NAME)),
  );
await mkdir(outputDirectory, { recursive: true });
const reconstructor = await createReconstructor({
  segmentationModelPath: await ensureSegmentationModel(),
});

/** Writes the case's files at `outputStem` and returns a summary. */
async function evaluateCase(caseDirectory: string, outputStem: string): Promise<string> {
  // A model from an earlier run must not be scored in place of a refusal.
  for (const [, extension] of OUTPUT_EXTENSIONS) await rm(outputStem + extension, { force: true });
  const { photos, capture } = await readCaptureDirectory(caseDirectory);
  if (options["width-only"]) capture.photos = [];
  try {
    const model = await reconstructor.reconstructDish({ photos, capture });
    for (const [key, extension] of OUTPUT_EXTENSIONS) {
      await writeFile(outputStem + extension, model[key]);
    }
    return `${model.triangleCount} triangles, ${model.glb.byteLength} bytes`;
  } catch (error) {
    if (!(error instanceof ReconstructionError)) throw error;
    return `refused with ${error.code}: ${error.message}`;
  }
}

try {
  for (const name of caseNames) {
    const startMs = performance.now();
    const summary = await evaluateCase(
      path.join(casesDirectory, name),
      path.join(outputDirectory, name),
    );
    console.log(`${name}: ${summary} (${((performance.now() - startMs) / 1000).toFixed(1)} s)`);
  }
} finally {
  await reconstructor.close();
}
