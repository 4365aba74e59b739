/** Returns `record` with every field of `patch` that is not `undefined`. */
export function mergeFields<T extends object>(record: T, patch: Partial<NoInfer<T>>): T {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedEntries) };
}
