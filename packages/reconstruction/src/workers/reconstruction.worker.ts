import * as tasks from "./tasks";

/**
 * Rebuilds the arrays in `value`. Structured cloning leaves their numbers boxed, and V8 then runs
 * vector arithmetic at about half the speed.
 */
function repackArrays(value: unknown): unknown {
  if (Array.isArray(value)) return Array.from(value, repackArrays);
  if (typeof value !== "object" || value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, repackArrays(item)]));
}

export default function runTask({
  name,
  input,
}: {
  name: keyof typeof tasks;
  input: unknown;
}): unknown {
  const task = tasks[name] as (input: unknown) => unknown;
  return task(repackArrays(input));
}
