import { fastify, type FastifyInstance } from "fastify";
import type { Registry } from "prom-client";
import { StartupError } from "./config";
import { registerHealthRoutes } from "./features/health/health.routes";
import { registerErrorHandlers } from "./http/error-handler";
import { registerSchemaCompilers } from "./http/schema-compilers";
import type { Services } from "./services";

/** Serves `/metrics`, `/health` and `/ready` on a port that the proxy does not publish. */
export async function startMetricsServer(
  services: Services,
  registry: Registry,
  { host, port, portVariable }: { host: string; port: number; portVariable: string },
): Promise<FastifyInstance> {
  const app = fastify();
  registerSchemaCompilers(app);
  registerErrorHandlers(app);
  registerHealthRoutes(app, services);
  app.get("/metrics", async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  const url = await app.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen (${error.message}): set another ${portVariable} or METRICS_HOST.`,
    );
  });
  services.logger.info(`Metrics listening at ${url}`);
  return app;
}
