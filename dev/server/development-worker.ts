// The entry point of the worker process of `npm run dev`.
import { closeOnSignal, closeServices, createWorker } from "@cloche/server";
import { readDevelopmentConfig } from "./development-config";
import { createDevelopmentGenerator } from "./development-generator";
import { createDevelopmentServices } from "./development-services";

process.once("disconnect", () => process.kill(process.pid, "SIGTERM"));

const services = createDevelopmentServices(readDevelopmentConfig());
const modelGenerator = await createDevelopmentGenerator();
// Ctrl+C returns a running job to its queue at once, and the next start resumes it.
const worker = createWorker({ ...services, modelGenerator }, { stopTimeoutMs: 200 });
await worker.startPolling();
closeOnSignal(services.logger, async () => {
  services.logger.level = "silent";
  await worker.close();
  await closeServices(services);
});
