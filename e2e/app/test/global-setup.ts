import { startTestServer } from "../../../dev/testing/start-test-server";

/**
 * Starts one server for the whole run, unless a benchmark has passed its own. Jest's workers
 * inherit the address.
 */
export default async function setUpServer() {
  if (process.env.TEST_SERVER_URL) return;
  const server = await startTestServer();
  process.env.TEST_SERVER_URL = server.url;
  globalThis.testServer = server;
}
