import type { AuditEvent } from './audit-events';
import { instantSchema } from './common';

const ENUM_VALUE_PATTERN = /^[a-z]+(_[a-z]+)+$/;

type InstantFormatter = (instant: string) => string;

/** `before` or `after` is undefined when the event has no such value for the field. */
export interface AuditChange {
  label: string;
  before: string | undefined;
  after: string | undefined;
}

/** Turns `api_key.created` into "API key created", and `smartHomeUrl` into "Smart home URL". */
export function formatIdentifier(identifier: string): string {
  return identifier
    .split(/[._]|(?=[A-Z])/)
    .join(' ')
    .toLowerCase()
    .replace(/\b(api|id|pin|url)\b|^./g, (text) => text.toUpperCase());
}

export function formatAuditActor({
  actorKind,
  actorName,
}: Pick<AuditEvent, 'actorKind' | 'actorName'>): string {
  return actorKind === 'api_key' ? `${actorName} (API key)` : actorName;
}

function formatValue(value: unknown, formatInstant: InstantFormatter): string {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(item, formatInstant)).join(', ') || 'None';
  }
  if (typeof value === 'object') {
    const fields = Object.entries(value).map(
      ([name, fieldValue]) =>
        `${formatIdentifier(name)}: ${formatValue(fieldValue, formatInstant)}`,
    );
    return `(${fields.join('; ')})`;
  }
  const text = String(value);
  if (instantSchema.safeParse(text).success) return formatInstant(text);
  return ENUM_VALUE_PATTERN.test(text) ? text.replaceAll('_', ' ') : text;
}

export function listAuditChanges(
  { before, after }: Pick<AuditEvent, 'before' | 'after'>,
  formatInstant: InstantFormatter,
): AuditChange[] {
  const formatOptionalValue = (value: unknown): string | undefined =>
    value === undefined ? undefined : formatValue(value, formatInstant);
  return Object.keys({ ...before, ...after }).map((name) => ({
    label: formatIdentifier(name),
    before: formatOptionalValue(before?.[name]),
    after: formatOptionalValue(after?.[name]),
  }));
}
