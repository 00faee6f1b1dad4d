import type { SkipReason } from '@foyer/contracts/roster-imports';
import type { UnitRow } from './assign-units';
import { type Occupancy, parseOccupancy } from './occupancy';
import type { DateLookup } from './parse-dates';

export interface ResidencyRules {
  /** YYYY-MM-DD in the community's time zone. */
  today: string;
  getDays: DateLookup;
  includesApplicants: boolean;
}

/** What a row says about whether, and when, its people live in the unit. Dates are YYYY-MM-DD. */
export interface Residency {
  skipReason?: SkipReason;
  /** Set for a future resident. */
  moveInDate?: string;
  moveOut?: { basis: 'marked_past' } | { basis: 'move_out_date'; date: string };
  /** A move-out cell that can mean two days, and therefore yields no `moveOut`. */
  ambiguousMoveOut?: string;
}

function createAmbiguousDateReason(cell: string): SkipReason {
  return {
    code: 'ambiguous_date',
    reason: `“${cell}” can be read with the month or the day first`,
  };
}

function findOccupancy({ values, section }: UnitRow): Occupancy | undefined {
  const { status = [], residentType = [] } = values;
  // "Occupied" describes the unit, and says nothing about which of its people live there now.
  const personStatus = status.filter((cell) => !/^occupied$/i.test(cell));
  return (
    residentType.map(parseOccupancy).find((value) => value && value !== 'current') ??
    personStatus.map(parseOccupancy).find(Boolean) ??
    section.occupancy
  );
}

function getMoveOut({ values }: UnitRow, { getDays }: ResidencyRules): Residency {
  const [cell = ''] = values.moveOut ?? [];
  const [date, otherDate] = getDays(cell);
  if (otherDate) return { ambiguousMoveOut: cell };
  if (!date) return {};
  const moveInDays = getDays(values.moveIn?.[0] ?? '');
  const isPreviousTenancy = moveInDays.length > 0 && moveInDays.every((day) => day > date);
  return isPreviousTenancy ? {} : { moveOut: { basis: 'move_out_date', date } };
}

function getFutureResidency({ values }: UnitRow, { today, getDays }: ResidencyRules): Residency {
  const [cell = ''] = values.moveIn ?? [];
  const days = getDays(cell);
  if (days.every((day) => day < today)) {
    const reason = 'Future resident or applicant without an upcoming move-in date';
    return { skipReason: { code: 'future_resident', reason } };
  }
  if (days.length > 1) return { skipReason: createAmbiguousDateReason(cell) };
  return days[0] === today ? {} : { moveInDate: days[0] };
}

function getApplicantResidency(row: UnitRow, rules: ResidencyRules): Residency {
  const residency = getFutureResidency(row, rules);
  if (rules.includesApplicants || residency.skipReason?.code === 'future_resident')
    return residency;
  return { skipReason: { code: 'applicant', reason: 'An applicant, or listed among applicants' } };
}

/** For a row without a status. */
function getResidencyFromDates(row: UnitRow, rules: ResidencyRules): Residency {
  const { today, getDays } = rules;
  const [cell = ''] = row.values.moveOut ?? [];
  const days = getDays(cell);
  if (days.some((day) => day < today)) {
    if (days.some((day) => day >= today)) return { skipReason: createAmbiguousDateReason(cell) };
    const { moveOut = { basis: 'marked_past' } } = getMoveOut(row, rules);
    return { skipReason: { code: 'past_resident', reason: `Moved out on ${cell}` }, moveOut };
  }
  const isFuture = getDays(row.values.moveIn?.[0] ?? '').some((day) => day > today);
  return isFuture ? getFutureResidency(row, rules) : getMoveOut(row, rules);
}

/** A status outranks the dates: a resident on notice may stay past the planned move-out. */
function getResidencyFromStatus(row: UnitRow, rules: ResidencyRules): Residency {
  switch (findOccupancy(row)) {
    case 'current':
      return getMoveOut(row, rules);
    case 'past':
      return {
        skipReason: { code: 'past_resident', reason: 'Past resident' },
        moveOut: { basis: 'marked_past' },
      };
    case 'future':
      return getFutureResidency(row, rules);
    case 'applicant':
      return getApplicantResidency(row, rules);
    case 'vacant':
      return {
        skipReason: { code: 'vacant', reason: 'The unit is marked as vacant, model or admin' },
        moveOut: getMoveOut(row, rules).moveOut,
      };
    case 'non_resident':
      return { skipReason: { code: 'non_resident', reason: 'Co-signer or other non-resident' } };
    case undefined:
      return getResidencyFromDates(row, rules);
  }
}

/** An eviction is no evidence of a move-out, since only a court can end the right of entry. */
export function getResidency(row: UnitRow, rules: ResidencyRules): Residency {
  const residency = getResidencyFromStatus(row, rules);
  const status = row.values.status?.join(' ') ?? '';
  const isEviction = /evict/i.test(status) && !/past(?! due)|former|moved/i.test(status);
  return isEviction ? { skipReason: residency.skipReason } : residency;
}
