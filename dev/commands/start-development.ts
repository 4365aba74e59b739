import { execSync } from "node:child_process";
import { parseArgs } from "node:util";
import { runEntryPoint } from "@cloche/server/config";
import { createDatabaseIfMissing } from "../database/create-database";
import { readDevelopmentConfig } from "../server/development-config";

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { "server-only": { type: "boolean" } } });
  const config = readDevelopmentConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);

  // The server imports the guest assets, so it can be loaded only once they are built.
  execSync("npm run --silent build:guest-assets", { stdio: "inherit" });
  const { startDevelopmentServer } = await import("../server/development-server");
  await startDevelopmentServer(config, !values["server-only"]);
});
