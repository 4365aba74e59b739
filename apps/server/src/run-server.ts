import type { ServerConfig } from "./config";
import { createServer } from "./create-server";
import { createMetricsRegistry, registerRequestMetrics } from "./infrastructure/metrics";
import { closeOnSignal } from "./infrastructure/shutdown";
import { closeServices, type Services } from "./services";
import { startMetricsServer } from "./start-metrics-server";
import { startServer } from "./start-server";

/** Makes this process a web process, until SIGINT or SIGTERM. */
export async function runServer(services: Services, config: ServerConfig): Promise<void> {
  const app = await createServer(services);
  const { METRICS_HOST: host, METRICS_PORT: port } = config;
  if (port !== undefined) {
    const registry = createMetricsRegistry(services.database);
    registerRequestMetrics(registry, app);
    await startMetricsServer(services, registry, { host, port, portVariable: "METRICS_PORT" });
  }
  await startServer(app, config);
  closeOnSignal(services.logger, async () => {
    await app.close();
    await closeServices(services);
  });
}
