import { startTestServer } from "../../../dev/testing/start-test-server";

/** Starts one server for the whole run. Jest's workers inherit its address. */
export default async function setUpServer() {
  const server = await startTestServer();
  process.env.TEST_SERVER_URL = server.url;
  globalThis.testServer = server;
}
