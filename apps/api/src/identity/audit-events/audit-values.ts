import { isDeepStrictEqual } from 'node:util';
import type { AuditValues } from '@foyer/contracts/audit-events';
import type { AuditEventRow } from './audit-events.tables';

const SECRET_FIELD_PATTERN = /^url$|^encrypted|(pin|token|secret|password|code|hash|ciphertext)$/i;

function rejectSecret(fieldName: string, value: unknown): unknown {
  if (typeof value === 'string' && SECRET_FIELD_PATTERN.test(fieldName)) {
    throw new RangeError(`Audit values must hold no secret, got the field "${fieldName}"`);
  }
  return value;
}

function toJsonValues(values: object): AuditValues {
  return JSON.parse(JSON.stringify(values, rejectSecret));
}

function pickFields(values: object, fieldNames: string[]): AuditValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => fieldNames.includes(name)));
}

/** Given both arguments, keeps only the fields of `after` whose value differs in `before`. */
export function diffValues(
  before: object | undefined,
  after: object | undefined,
): Pick<AuditEventRow, 'before' | 'after'> {
  if (!before || !after) {
    return {
      before: before ? toJsonValues(before) : null,
      after: after ? toJsonValues(after) : null,
    };
  }
  const newValues = toJsonValues(after);
  const oldValues = toJsonValues(pickFields(before, Object.keys(newValues)));
  const changedFieldNames = Object.keys(newValues).filter(
    (name) => !isDeepStrictEqual(oldValues[name], newValues[name]),
  );
  return {
    before: pickFields(oldValues, changedFieldNames),
    after: pickFields(newValues, changedFieldNames),
  };
}
