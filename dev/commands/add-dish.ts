import type { ModelJob } from "@cloche/domain";
import { runEntryPoint, StartupError } from "@cloche/server/config";
import { isAxiosError } from "axios";
import { addDish } from "../add-dish/add-dish";
import { parseDishArguments } from "../add-dish/dish-arguments";
import { formatServerUrl, readDevelopmentConfig } from "../server/development-config";

const QUEUED_LABEL = "queued (after the first start, behind the three demo dishes)";

function getServerUrl(): string {
  const { HOST, PORT } = readDevelopmentConfig();
  return formatServerUrl(HOST === "0.0.0.0" ? "127.0.0.1" : HOST, PORT);
}

function createProgressPrinter(): (job: ModelJob) => void {
  let lastLine = "";
  return ({ progress, stage }) => {
    const line = `${String(Math.round(progress * 100)).padStart(3)}% ${stage ?? QUEUED_LABEL}`;
    if (line !== lastLine) console.log(line);
    lastLine = line;
  };
}

await runEntryPoint(async () => {
  // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
  const dish = parseDishArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const serverUrl = getServerUrl();
  try {
    const dishUrl = await addDish(serverUrl, dish, createProgressPrinter());
    console.log(`100% ready: ${dishUrl}`);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const message = `No dev server answers at ${serverUrl} (${error.code}): run \`npm run dev:server\`, with the same HOST and PORT`;
    throw new StartupError(message, { cause: error });
  }
});
