import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/server,packages,dev,e2e}/**/*.test.{ts,tsx}"],
    exclude: ["**/node_modules", "dev/mobile", "e2e/app"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
