import { defineConfig } from "vitest/config";

const ISOLATED_TESTS = [
  // Reconstruction holds gigabytes of memory.
  "e2e/guest/photos-to-table.test.ts",
  // The compression budget belongs to the process.
  "apps/server/src/features/guest/compression.test.ts",
];

export default defineConfig({
  test: {
    exclude: ["**/node_modules", "dev/mobile", "e2e/app"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    unstubEnvs: true,
    projects: [
      { extends: true, test: { name: "isolated", include: ISOLATED_TESTS } },
      {
        extends: true,
        test: {
          name: "node",
          include: ["{apps/server,packages,dev,e2e}/**/*.test.{ts,tsx}"],
          exclude: ISOLATED_TESTS,
          // No test mocks a module, so a worker imports the server and Playwright only once.
          isolate: false,
        },
      },
    ],
  },
});
