export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that starts each task after the previous one has settled. */
export function createTaskQueue(): TaskQueue {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task, task);
    previous = result;
    return result;
  };
}
