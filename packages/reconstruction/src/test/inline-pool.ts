import type { TaskPool } from "../workers/task-pool";
import * as tasks from "../workers/tasks";

/** Runs each task on the calling thread. */
export const INLINE_POOL: TaskPool = {
  run: (name, input) => Promise.resolve(tasks[name](input as never)) as never,
  close: () => Promise.resolve(),
};
