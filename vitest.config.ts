import { defineConfig } from "vitest/config";

/** Reconstruction holds gigabytes of memory, so its test keeps a process of its own. */
const GUEST_TESTS = "{e2e/guest,packages/guest-menu}/**/!(photos-to-table).test.{ts,tsx}";

export default defineConfig({
  test: {
    exclude: ["**/node_modules", "dev/mobile", "e2e/app"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["{apps/server,packages,dev,e2e}/**/*.test.{ts,tsx}"],
          exclude: [GUEST_TESTS],
        },
      },
      // These mock no module, so a worker imports the server and Playwright once for all of them.
      { extends: true, test: { name: "guest", include: [GUEST_TESTS], isolate: false } },
    ],
  },
});
