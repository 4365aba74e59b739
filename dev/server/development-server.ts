import { type ChildProcess, fork, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import {
  type BaseConfig,
  closeOnSignal,
  closeServices,
  createServer,
  migrateDatabase,
  startServer,
} from "@cloche/server";
import { getDatabaseName } from "../database/database-url";
import { registerFakeStoreRoutes } from "../fakes/fake-store.routes";
import { seedDemo } from "../seed/seed-demo";
import { createDevelopmentServices } from "./development-services";
import { printInstructions } from "./print-instructions";

function startWorkerProcess(): ChildProcess {
  const entryPoint = join(import.meta.dirname, "development-worker.ts");
  return fork(entryPoint, { execArgv: ["--import", "tsx"] }).once("exit", (code) => {
    if (code)
      console.error(`The worker exited with code ${code}; mail and 3D jobs wait for a restart.`);
  });
}

function startExpoProcess(serverPort: number): ChildProcess {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [expoCli, "start", "--go"], {
    cwd: join(import.meta.dirname, "../mobile"),
    env: { EXPO_NO_TELEMETRY: "1", ...process.env, SERVER_PORT: String(serverPort) },
    stdio: "inherit",
  }).once("exit", (code) => {
    // Expo reads the terminal in raw mode, so Ctrl+C reaches it alone.
    if (code) console.error(`Expo exited with code ${code}; the server keeps running.`);
    else process.kill(process.pid, "SIGTERM");
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill("SIGTERM")) await once(child, "exit");
}

export async function startDevelopmentServer(
  config: BaseConfig,
  startsExpo: boolean,
): Promise<void> {
  await migrateDatabase(config.DATABASE_URL);
  const services = createDevelopmentServices(config);
  await seedDemo(services);
  if (!existsSync(config.STORAGE_DIRECTORY)) {
    console.warn(
      `The demo's photos are not in ${config.STORAGE_DIRECTORY}: set STORAGE_DIRECTORY, or run \`dropdb ${getDatabaseName(config.DATABASE_URL)}\` to seed again.`,
    );
  }

  const app = await createServer(services);
  registerFakeStoreRoutes(app, services);
  await startServer(app, config);
  const children = [startWorkerProcess()];
  closeOnSignal(services.logger, async () => {
    await Promise.all([app.close(), ...children.map(stopProcess)]);
    await closeServices(services);
  });
  await printInstructions(config.PUBLIC_URL, startsExpo);
  if (startsExpo) children.push(startExpoProcess(config.PORT));
}
