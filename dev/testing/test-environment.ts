import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer as createHttpServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  baseConfigSchema,
  closeServices,
  createServer,
  createWorker,
  type NewVenue,
  type QueueWorker,
  type QueueWorkerOptions,
  readConfig,
  type WorkerServices,
} from "@cloche/server";
import type { FastifyInstance } from "fastify";
import { createTemporaryDatabase } from "../database/temporary-database";
import { ApiClient } from "./api-client";
import { createVenueAccounts } from "./create-venue-accounts";
import { registerJobPollHooks } from "./job-polling";
import { createTestServices, type TestServices } from "./test-services";
import { TestVenue } from "./test-venue";

export interface TestEnvironmentOptions {
  /** The host name in `PUBLIC_URL`. The server listens on 127.0.0.1 regardless. */
  publicHostname?: string;
  /** Replaces fakes, for example with the real mailer or model generator. */
  services?: Partial<WorkerServices>;
  /** Adds hooks or routes before the server starts. */
  configureApp?: (app: FastifyInstance, testServices: TestServices) => void;
}

export interface TestEnvironment extends TestServices {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  app: FastifyInstance;
  /** A client without a token. */
  anonymous: ApiClient;
  /** Premium, English, EUR and Europe/Berlin unless `fields` differ. */
  createVenue(fields?: Partial<NewVenue>): Promise<TestVenue>;
  /** Queued jobs wait until this is called. */
  startWorker(options?: QueueWorkerOptions): Promise<QueueWorker>;
  close(): Promise<void>;
}

const WORKER_OPTIONS = { pollingIntervalMs: 100, stopTimeoutMs: 50 };

/** Starts the real server in this process, on a free port, with its own database and storage. */
export async function startTestEnvironment(
  options: TestEnvironmentOptions = {},
): Promise<TestEnvironment> {
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), "cloche-storage-"));
  // The port is bound first, because the services need it for `PUBLIC_URL`.
  const httpServer = createHttpServer({ keepAliveTimeout: 0 }).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  const { port } = httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;

  const config = readConfig(baseConfigSchema, {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "5",
    PUBLIC_URL: `http://${options.publicHostname ?? "127.0.0.1"}:${port}`,
    STORAGE_DIRECTORY: storageDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
  });
  const testServices = createTestServices(config, options.services);
  const { services } = testServices;
  const workers: QueueWorker[] = [];
  const app = await createServer(services);

  async function close(): Promise<void> {
    httpServer.close().closeAllConnections();
    await app.close();
    // Abandoned jobs and dropped connections are expected from here on.
    services.logger.level = "silent";
    await Promise.all(workers.map((worker) => worker.close()));
    await closeServices(services);
    await database.dropDatabase();
    await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    if (!options.services?.modelGenerator) registerJobPollHooks(app, testServices);
    options.configureApp?.(app, testServices);
    await app.ready();
  } catch (error) {
    await close();
    throw error;
  }
  httpServer.on("request", (request, response) => app.routing(request, response));

  return {
    ...testServices,
    url,
    databaseUrl: database.url,
    storageDirectory,
    app,
    anonymous: new ApiClient(url),
    createVenue: async (fields) => new TestVenue(url, await createVenueAccounts(services, fields)),
    async startWorker(workerOptions): Promise<QueueWorker> {
      // A fake job that no test polls never ends, so it must block neither its queue nor `close`.
      const minConcurrency = options.services?.modelGenerator ? 1 : Infinity;
      const worker = createWorker(services, {
        ...WORKER_OPTIONS,
        minConcurrency,
        ...workerOptions,
      });
      workers.push(worker);
      await worker.startPolling();
      return worker;
    },
    close,
  };
}
