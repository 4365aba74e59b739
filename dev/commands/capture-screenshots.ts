import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { captureScene, type CaptureOptions } from "../screenshots/capture-scene";
import { exportApp } from "../screenshots/export-app";
import { REGULAR_PHONE, SMALL_PHONE } from "../screenshots/phones";
import { loadScenes, type Scene } from "../screenshots/scene";
import { serveExport } from "../screenshots/serve-export";
import { launchChromium } from "../testing/launch-chromium";
import { startTestServer } from "../testing/start-test-server";

const USAGE =
  "Usage: npm run screenshots -- <output-directory> [name-prefix...] [--small] [--large-text]";
/** A scene spends much of its time waiting for animations. */
const CONCURRENT_SCENE_COUNT = 3;

/** A scene that fails sets the exit code, and the remaining scenes still run. */
async function captureScenes(
  scenes: Scene[],
  options: Omit<CaptureOptions, "serverUrl">,
): Promise<void> {
  const server = await startTestServer({ seedsDemo: true });
  const browser = await launchChromium();
  const sceneQueue = scenes.values();

  async function drainQueue(): Promise<void> {
    for (const scene of sceneQueue) {
      try {
        await captureScene(browser, scene, { ...options, serverUrl: server.url });
        console.log(scene.name);
      } catch (error) {
        console.error(`${scene.name} failed: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, drainQueue));
  await browser.close();
  await server.close();
}

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    small: { type: "boolean", default: false },
    "large-text": { type: "boolean", default: false },
  },
});
const [outputDirectory, ...namePrefixes] = positionals;
const allScenes = await loadScenes();
const scenes = allScenes.filter(
  ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
);
if (!outputDirectory || scenes.length === 0) {
  console.error(`${USAGE}\nNames: ${allScenes.map(({ name }) => name).join(", ")}`);
  process.exit(2);
}

const exportDirectory = await mkdtemp(join(tmpdir(), "cloche-export-"));
try {
  await mkdir(outputDirectory, { recursive: true });
  if (scenes.some(({ path }) => !path)) await exportApp(exportDirectory);
  await captureScenes(scenes, {
    outputDirectory,
    servedExport: await serveExport(exportDirectory),
    phone: flags.small ? SMALL_PHONE : REGULAR_PHONE,
    hasLargeText: flags["large-text"],
  });
} finally {
  await rm(exportDirectory, { recursive: true, force: true });
}
