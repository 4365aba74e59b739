// The entry point that `startTestServer` runs as a child process.
import {
  closeOnSignal,
  createSmtpMailer,
  runEntryPoint,
  type WorkerServices,
} from "@cloche/server";
import type { FastifyInstance } from "fastify";
import { registerFakeStoreRoutes } from "../fakes/fake-store.routes";
import { registerControlRoutes } from "./control.routes";
import type { TestServerAddress, TestServerOptions } from "./start-test-server";
import { startTestEnvironment } from "./test-environment";

const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "*",
  "access-control-allow-headers": "*, authorization",
  "access-control-expose-headers": "*",
};

/** For the app's browser export, which screenshots load from another port. */
function allowCrossOriginRequests(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(CORS_HEADERS);
    if (request.method === "OPTIONS") reply.status(204).send();
    else done();
  });
}

async function createRealServices(options: TestServerOptions): Promise<Partial<WorkerServices>> {
  const services: Partial<WorkerServices> = {};
  if (options.smtpUrl) services.mailer = createSmtpMailer(options.smtpUrl, "cloche@example.com");
  if (options.usesRealGenerator) {
    const { createDevelopmentGenerator } = await import("../server/development-generator");
    services.modelGenerator = await createDevelopmentGenerator();
  }
  return services;
}

await runEntryPoint(async () => {
  const options = JSON.parse(process.argv[2] ?? "{}") as TestServerOptions;
  const environment = await startTestEnvironment({
    publicHostname: options.publicHostname,
    services: await createRealServices(options),
    configureApp(app, testServices) {
      allowCrossOriginRequests(app);
      registerControlRoutes(app, testServices);
      registerFakeStoreRoutes(app, testServices.services);
    },
  });
  const { services, url, databaseUrl } = environment;
  closeOnSignal(services.logger, () => environment.close());
  process.once("disconnect", () => process.kill(process.pid, "SIGTERM"));

  try {
    if (options.seedsDemo) await (await import("../seed/seed-demo")).seedDemo(services);
    await environment.startWorker();
  } catch (error) {
    await environment.close();
    throw error;
  }
  process.send?.({ url, publicUrl: services.publicUrl, databaseUrl } satisfies TestServerAddress);
});
