import { defineConfig } from "vitest/config";

/** Reconstruction holds gigabytes of memory, so its test keeps a process of its own. */
const PIPELINE_TEST = "e2e/guest/photos-to-table.test.ts";

export default defineConfig({
  test: {
    exclude: ["**/node_modules", "dev/mobile", "e2e/app"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    unstubEnvs: true,
    projects: [
      { extends: true, test: { name: "pipeline", include: [PIPELINE_TEST] } },
      {
        extends: true,
        test: {
          name: "node",
          include: ["{apps/server,packages,dev,e2e}/**/*.test.{ts,tsx}"],
          exclude: [PIPELINE_TEST],
          // No test mocks a module, so a worker imports the server and Playwright only once.
          isolate: false,
        },
      },
    ],
  },
});
