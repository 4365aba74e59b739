import type { ServerConfig } from "./config";
import { createWorker } from "./create-worker";
import { createMetricsRegistry, registerQueueMetrics } from "./infrastructure/metrics";
import type { QueueWorkerOptions } from "./infrastructure/queue-worker";
import { closeOnSignal } from "./infrastructure/shutdown";
import { closeServices, type WorkerServices } from "./services";
import { startMetricsServer } from "./start-metrics-server";

/** Makes this process a worker, until SIGINT or SIGTERM. */
export async function runWorker(
  services: WorkerServices,
  { METRICS_HOST: host, WORKER_METRICS_PORT: port }: ServerConfig,
  options?: QueueWorkerOptions,
): Promise<void> {
  const registry = createMetricsRegistry(services.database);
  const onAttemptEnd = registerQueueMetrics(registry, services.database);
  if (port !== undefined) {
    const portVariable = "WORKER_METRICS_PORT";
    await startMetricsServer(services, registry, { host, port, portVariable });
  }
  const worker = createWorker(services, { ...options, onAttemptEnd });
  await worker.startPolling();
  services.logger.info("Worker started");
  closeOnSignal(services.logger, async () => {
    await worker.close();
    await closeServices(services);
  });
}
