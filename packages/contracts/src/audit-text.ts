import type { AuditEvent } from './audit-events';
import { instantSchema } from './common';
import { formatTimestamp } from './local-time';

const ENUM_VALUE_PATTERN = /^[a-z]+(_[a-z]+)+$/;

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

function formatValue(value: unknown, timeZone: string): string {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(item, timeZone)).join(', ') || 'None';
  }
  if (typeof value === 'object') {
    const fields = Object.entries(value).map(
      ([name, fieldValue]) => `${formatIdentifier(name)}: ${formatValue(fieldValue, timeZone)}`,
    );
    return `(${fields.join('; ')})`;
  }
  const text = String(value);
  if (instantSchema.safeParse(text).success) return formatTimestamp(text, timeZone);
  return ENUM_VALUE_PATTERN.test(text) ? text.replaceAll('_', ' ') : text;
}

export function listAuditChanges(
  { before, after }: Pick<AuditEvent, 'before' | 'after'>,
  timeZone: string,
): AuditChange[] {
  const formatOptionalValue = (value: unknown): string | undefined =>
    value === undefined ? undefined : formatValue(value, timeZone);
  return Object.keys({ ...before, ...after }).map((name) => ({
    label: formatIdentifier(name),
    before: formatOptionalValue(before?.[name]),
    after: formatOptionalValue(after?.[name]),
  }));
}
