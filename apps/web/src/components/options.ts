import type { SelectOption } from '@foyer/web-ui/select';

export function toOptions(labelByValue: Record<string, string>): SelectOption[] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}

interface NamedRecord {
  id: string;
  name: string;
  isRetired?: boolean;
}

export function toRecordOption({ id, name, isRetired }: NamedRecord): SelectOption {
  return { value: id, label: isRetired ? `${name} (retired)` : name };
}
