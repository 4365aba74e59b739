// Jest loads this file, so it imports nothing of the server and does not use `import.meta`.
import { fork } from "node:child_process";
import { once } from "node:events";
import { ApiClient } from "./api-client";
import { controlApi, type TestVenueOptions } from "./control.api";
import { TestVenue } from "./test-venue";

export interface TestServerOptions {
  seedsDemo?: boolean;
  usesRealGenerator?: boolean;
  /** Sends mail to this SMTP server instead of keeping it for `controlApi.listMail`. */
  smtpUrl?: string;
  /** The host name in `PUBLIC_URL`. The server listens on 127.0.0.1 regardless. */
  publicHostname?: string;
}

export interface TestServerAddress {
  url: string;
  publicUrl: string;
  databaseUrl: string;
}

export interface TestServer extends TestServerAddress {
  /** Ends the process and drops its database. The exit of the calling process does too. */
  close(): Promise<void>;
}

/** Relative to the repository's root, where every command runs. */
const ENTRY_POINT = "dev/testing/test-server.ts";

/** Starts the server, its worker and the `controlApi` routes in a child process. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const child = fork(ENTRY_POINT, [JSON.stringify(options)], { execArgv: ["--import", "tsx"] });
  const exit = once(child, "exit");
  const address = await new Promise<TestServerAddress>((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (code) => reject(new Error(`The test server exited with code ${code}`)));
  });
  return {
    ...address,
    async close(): Promise<void> {
      child.kill("SIGTERM");
      await exit;
    },
  };
}

export async function createTestVenue(
  serverUrl: string,
  options: TestVenueOptions = {},
): Promise<TestVenue> {
  const accounts = await new ApiClient(serverUrl).callEndpoint(controlApi.createVenue, {
    body: options,
  });
  return new TestVenue(serverUrl, accounts);
}
