import { readConfig, runEntryPoint, serverConfigSchema } from "./config";
import { closeOnSignal } from "./infrastructure/shutdown";
import { migrateDatabase } from "./migrate-database";
import { closeServices, createServices } from "./services";
import { startServer } from "./start-server";

await runEntryPoint(async () => {
  const config = readConfig(serverConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);
  const services = createServices(config);
  const app = await startServer(services, config);
  closeOnSignal(services.logger, async () => {
    await app.close();
    await closeServices(services);
  });
});
