import type { Membership } from '@foyer/contracts/memberships';
import { createFieldError } from '#platform/errors/api-error';
import type { MembershipRow } from './memberships.tables';

export type Period = Pick<MembershipRow, 'startsAt' | 'endsAt'>;
type PeriodFields = Pick<Membership, 'startsAt' | 'endsAt'>;

export const OPEN_PERIOD: Period = { startsAt: null, endsAt: null };

export function formatPeriod({ startsAt, endsAt }: Period): PeriodFields {
  return { startsAt: startsAt?.toISOString() ?? null, endsAt: endsAt?.toISOString() ?? null };
}

function parseInstant(text: string | null | undefined, storedValue: Date | null): Date | null {
  if (text === undefined) return storedValue;
  return text === null ? null : new Date(text);
}

/** Returns `period` with the dates that a request sets. Throws a field error for an invalid end. */
export function applyPeriodFields(
  period: Period,
  fields: Partial<PeriodFields>,
  now: Date,
): Period {
  const startsAt = parseInstant(fields.startsAt, period.startsAt);
  const endsAt = parseInstant(fields.endsAt, period.endsAt);
  if (endsAt && endsAt <= now) throw createFieldError('endsAt', 'Choose a time in the future');
  if (startsAt && endsAt && endsAt <= startsAt) {
    const fieldName = fields.endsAt ? 'endsAt' : 'startsAt';
    throw createFieldError(fieldName, 'The move-out must be after the move-in');
  }
  return { startsAt, endsAt };
}
