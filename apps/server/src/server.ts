import { loadVariables, readConfig, runEntryPoint, serverConfigSchema } from "./config";
import { createProductionServices } from "./production-services";
import { runServer } from "./run-server";

await runEntryPoint(async () => {
  const variables = loadVariables();
  const config = readConfig(serverConfigSchema, variables);
  await runServer(await createProductionServices(config, variables), config);
});
