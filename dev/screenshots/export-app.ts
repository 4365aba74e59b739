import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const PROJECT_DIRECTORY = new URL("../mobile/browser/", import.meta.url);
const EXPO_CLI = createRequire(PROJECT_DIRECTORY).resolve("expo/bin/cli");

/** Exports the app for a browser. Metro caches each module, so only the first run is slow. */
export async function exportApp(outputDirectory: string): Promise<void> {
  const options = ["--platform", "web", "--no-minify", "--max-workers", "2"];
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, "export", ...options, "--output-dir", outputDirectory],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
}
