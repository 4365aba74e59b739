import { afterAll, afterEach } from "vitest";
import {
  startTestEnvironment,
  type TestEnvironmentOptions,
} from "../../../../dev/testing/test-environment";

/** Call once at the top of a test file. Each test then creates a venue of its own. */
export async function setUpServer(options?: TestEnvironmentOptions) {
  const server = await startTestEnvironment(options);
  afterEach(() => server.clock.setTime(null));
  afterAll(() => server.close());
  return server;
}
