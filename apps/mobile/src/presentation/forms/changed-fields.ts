/**
 * Returns the fields of `values` that differ from `initialValues`, or `null` if none does. Sending
 * only these keeps a form from overwriting what someone else changed while it was open.
 */
export function pickChangedFields<Values extends Record<string, unknown>>(
  initialValues: Values,
  values: Values,
): Partial<Values> | null {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key]),
  );
  return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Partial<Values>) : null;
}
