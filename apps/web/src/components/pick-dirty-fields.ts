/** The edited fields of a form. Sending only these keeps another person's concurrent changes. */
export function pickDirtyFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (dirtyFields[name]) changes[name] = values[name];
  }
  return changes;
}
