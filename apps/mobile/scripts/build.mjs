// Exports both Hermes bundles, then checks their source maps for development and test code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const APP_DIRECTORY = path.join(import.meta.dirname, "..");

/** Source paths start at the repository's root. */
const ENTRY_SOURCE = "/apps/mobile/src/index.ts";
const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench)\/|^\/(apps|packages)\/[^/]+\/src\/(.*\/)?test\//;

function listBundleSources(platform) {
  const directory = path.join(APP_DIRECTORY, "dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".hbc.map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

execFileSync(
  "expo",
  ["export", "--source-maps", ...PLATFORMS.flatMap((platform) => ["--platform", platform])],
  {
    cwd: APP_DIRECTORY,
    stdio: "inherit",
    // The native build embeds API_URL; the bundles are the same for any value.
    env: {
      API_URL: "https://unused.invalid",
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests`);
}
