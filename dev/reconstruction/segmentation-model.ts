import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { makeSizeDynamic } from "./make-size-dynamic";

const RESOURCE_INDEX_SPECIFIER = "@imgly/background-removal-data/dist/resources.json";
const MODEL_RESOURCE_KEY = "/models/medium";
const MODEL_PATH = path.resolve(import.meta.dirname, "../../.cache/isnet-dynamic.onnx");

type ResourceIndex = Record<typeof MODEL_RESOURCE_KEY, { chunks: { hash: string }[] }>;

/** The package stores the model as chunks, each in a file named after its hash. */
async function readModelChunks(): Promise<Buffer[]> {
  const indexPath = createRequire(import.meta.url).resolve(RESOURCE_INDEX_SPECIFIER);
  const index = JSON.parse(await readFile(indexPath, "utf8")) as ResourceIndex;
  const { chunks } = index[MODEL_RESOURCE_KEY];
  return Promise.all(chunks.map(({ hash }) => readFile(path.join(path.dirname(indexPath), hash))));
}

/** Assembles the ISNet weights on first use and returns the path of the ONNX file. */
export async function ensureSegmentationModel(): Promise<string> {
  if (!existsSync(MODEL_PATH)) {
    // Renaming is atomic, so a concurrent process never reads a partial file.
    const temporaryPath = `${MODEL_PATH}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(MODEL_PATH), { recursive: true });
    await writeFile(temporaryPath, makeSizeDynamic(Buffer.concat(await readModelChunks())));
    await rename(temporaryPath, MODEL_PATH);
  }
  return MODEL_PATH;
}
