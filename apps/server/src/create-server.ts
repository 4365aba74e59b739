import { randomUUID } from "node:crypto";
import { constants as zlibConstants } from "node:zlib";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import { fastify, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { registerAccessControl } from "./http/access-control";
import { registerErrorHandlers, sendError } from "./http/error-handler";
import { registerJsonParser } from "./http/json-parser";
import { registerOpenApi } from "./http/openapi";
import { registerSchemaCompilers } from "./http/schema-compilers";
import { API_ROUTES, GUEST_ROUTES } from "./registry";
import type { Services } from "./services";

/** Long enough for the largest upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 300_000;

async function registerApi(app: FastifyInstance, services: Services): Promise<void> {
  const isHttps = services.publicUrl.startsWith("https:");
  await app.register(helmet, {
    hsts: isHttps,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isHttps ? [] : null } },
  });
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED, chunkSize: 128 * 1024 },
  });
  await app.register(multipart);
  for (const registerRoutes of API_ROUTES) await registerRoutes(app, services);
}

/** Builds the HTTP application. It does not listen yet. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const logger: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    trustProxy: services.trustedProxies.length > 0 && services.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("x-request-id", request.id);
    done();
  });
  registerJsonParser(app);
  registerSchemaCompilers(app);
  registerErrorHandlers(app);
  registerAccessControl(app, services.database);
  await registerOpenApi(app);

  await app.register((scope) => registerApi(scope, services));
  for (const registerRoutes of GUEST_ROUTES) {
    // At this level, requests are not logged and failures are.
    const logLevel = services.logger.isLevelEnabled("warn") ? "warn" : undefined;
    await app.register(async (scope) => registerRoutes(scope, services), { logLevel });
  }
  return app;
}
