/** Whether the JSON value `saved` holds every defined field of `sent`. Arrays must match in full. */
export function hasFieldValues(saved: unknown, sent: unknown): boolean {
  if (sent === undefined) return true;
  if (typeof sent !== 'object' || typeof saved !== 'object' || !sent || !saved) {
    return saved === sent;
  }
  const savedValues = new Map(Object.entries(saved));
  if (Array.isArray(sent) && sent.length !== savedValues.size) return false;
  return Object.entries(sent).every(([name, value]) =>
    hasFieldValues(savedValues.get(name), value),
  );
}
