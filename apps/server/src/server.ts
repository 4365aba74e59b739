import { readConfig, runEntryPoint, serverConfigSchema } from "./config";
import { createServer } from "./create-server";
import { closeOnSignal } from "./infrastructure/shutdown";
import { createStoreVerifiers } from "./infrastructure/stores/store-verifiers";
import { migrateDatabase } from "./migrate-database";
import { closeServices, createServices } from "./services";
import { startServer } from "./start-server";

await runEntryPoint(async () => {
  const config = readConfig(serverConfigSchema, process.env);
  const storeVerifiers = createStoreVerifiers(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const services = { ...createServices(config), storeVerifiers };
  const app = await startServer(await createServer(services), config);
  closeOnSignal(services.logger, async () => {
    await app.close();
    await closeServices(services);
  });
});
