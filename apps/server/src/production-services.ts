import type { ServerConfig, Variables } from "./config";
import { openStorage } from "./infrastructure/open-storage";
import { createStoreVerifiers } from "./infrastructure/stores/store-verifiers";
import { migrateDatabase } from "./migrate-database";
import { createServices, type Services } from "./services";

/** Checks the remaining settings, migrates the database, and constructs the real services. */
export async function createProductionServices(
  config: ServerConfig,
  variables: Variables,
): Promise<Services> {
  const storeVerifiers = createStoreVerifiers(variables);
  const storage = await openStorage(variables);
  await migrateDatabase(config.DATABASE_URL);
  return { ...createServices(config, storage), storeVerifiers };
}
