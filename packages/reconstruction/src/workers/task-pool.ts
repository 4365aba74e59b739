import { availableParallelism } from "node:os";
import path from "node:path";
import { Piscina } from "piscina";
import type * as tasks from "./tasks";

type Tasks = typeof tasks;

/** Runs the functions that `tasks.ts` exports. Inputs and outputs are cloned. */
export interface TaskPool {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** No stage splits into more tasks than this, and each thread costs memory. */
const MAX_THREAD_COUNT = 6;
/** Tasks create many short-lived vectors, so the default of 48 spends more time collecting them. */
const YOUNG_GENERATION_MB = 144;

/** Resolves once the threads have loaded their code, and rejects if they cannot. */
export async function createTaskPool(
  threadCount: number = Math.min(availableParallelism(), MAX_THREAD_COUNT),
): Promise<TaskPool> {
  // The worker file is beside this module: TypeScript in the source tree, JavaScript in a bundle.
  const extension = path.extname(import.meta.url);
  const piscina = new Piscina({
    filename: new URL(`reconstruction.worker${extension}`, import.meta.url).href,
    execArgv:
      extension === ".ts" ? ["--import", new URL("register-tsx.js", import.meta.url).href] : [],
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  const pool: TaskPool = {
    run: (name, input) => piscina.run({ name, input }),
    close: () => piscina.destroy(),
  };
  await Promise.all(piscina.threads.map(() => pool.run("confirmReady", undefined)));
  return pool;
}
