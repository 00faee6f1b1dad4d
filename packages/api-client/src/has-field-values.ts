/** Whether `savedValue` holds every defined field of `sentValue`. Arrays must match in full. */
export function hasFieldValues(savedValue: unknown, sentValue: unknown): boolean {
  if (sentValue === undefined) return true;
  if (
    typeof sentValue !== 'object' ||
    typeof savedValue !== 'object' ||
    !sentValue ||
    !savedValue
  ) {
    return savedValue === sentValue;
  }
  const savedFields = new Map(Object.entries(savedValue));
  if (Array.isArray(sentValue) && sentValue.length !== savedFields.size) return false;
  return Object.entries(sentValue).every(([name, value]) =>
    hasFieldValues(savedFields.get(name), value),
  );
}
