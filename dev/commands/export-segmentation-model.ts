import { cp } from "node:fs/promises";
import path from "node:path";
import { ensureSegmentationModel } from "../reconstruction/segmentation-model";

const [outputPath] = process.argv.slice(2);
if (outputPath === undefined) {
  console.error("Usage: npm run export:segmentation-model -- <output-file>");
  process.exit(2);
}

await cp(await ensureSegmentationModel(), outputPath);
console.log(`SEGMENTATION_MODEL_PATH=${path.resolve(outputPath)}`);
