import type { CodedMessage, MessageDescriptor } from '@foyer/contracts/messages';

/** Keeps the codes and values, and drops the English, which each reader gets from their catalog. */
export function toStoredMessage({ id, values }: CodedMessage): MessageDescriptor {
  if (!values) return { id };
  const storedValues = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'object' && 'id' in value ? toStoredMessage(value) : value,
  ]);
  return { id, values: Object.fromEntries(storedValues) };
}
