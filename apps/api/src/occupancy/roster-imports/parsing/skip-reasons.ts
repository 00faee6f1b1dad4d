import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import type { SkipReason } from '@foyer/contracts/roster-imports';
import type { UnitRow } from './assign-units';
import { type Occupancy, parseOccupancy } from './occupancy';
import type { DateLookup } from './parse-dates';
import { findUnitProblem } from './parse-unit';

const REASON_BY_OCCUPANCY: Record<Occupancy, SkipReason | undefined> = {
  current: undefined,
  past: { code: 'past_resident', reason: 'Past resident' },
  future: { code: 'future_resident', reason: 'Future resident or applicant' },
  vacant: { code: 'vacant', reason: 'The unit is marked as vacant, model or admin' },
  non_resident: { code: 'non_resident', reason: 'Co-signer or other non-resident' },
};

export interface Calendar {
  /** YYYY-MM-DD in the community's time zone. */
  today: string;
  getDays: DateLookup;
}

export function findUnitSkipReason(
  { unit, hasExtraCells }: UnitRow,
  ambiguousLabels: Set<string>,
): SkipReason | undefined {
  if (hasExtraCells) {
    return {
      code: 'extra_cells',
      reason: 'More cells than column titles. Put quotation marks around values with a comma.',
    };
  }
  const problem = findUnitProblem(unit);
  if (problem) return { code: 'invalid_unit', reason: problem };
  if (unit.building || !ambiguousLabels.has(unit.label)) return undefined;
  return {
    code: 'ambiguous_unit',
    reason: 'This unit number appears under several buildings. Fill in its building.',
  };
}

export function findNameSkipReason(name: string): SkipReason | undefined {
  if (name.length > MAX_NAME_LENGTH) {
    const reason = `The name is longer than ${MAX_NAME_LENGTH} characters`;
    return { code: 'invalid_name', reason };
  }
  const isName = /\p{L}/u.test(name) && !/^\S*\d{3}\S*$/.test(name);
  return isName ? undefined : { code: 'invalid_name', reason: 'A number or code, not a name' };
}

function findDateSkipReason(
  { values }: UnitRow,
  { today, getDays }: Calendar,
): SkipReason | undefined {
  const [moveOut = ''] = values.moveOut ?? [];
  const [moveIn = ''] = values.moveIn ?? [];
  const pastResults = getDays(moveOut).map((day) => day < today);
  const futureResults = getDays(moveIn).map((day) => day > today);
  if (pastResults.includes(true) && !pastResults.includes(false)) {
    return { code: 'past_resident', reason: `Moved out on ${moveOut}` };
  }
  if (futureResults.includes(true) && !futureResults.includes(false)) {
    return { code: 'future_resident', reason: `Moves in on ${moveIn}` };
  }
  if (!pastResults.includes(true) && !futureResults.includes(true)) return undefined;
  const ambiguousDate = pastResults.includes(true) ? moveOut : moveIn;
  return {
    code: 'ambiguous_date',
    reason: `“${ambiguousDate}” can be read with the month or the day first`,
  };
}

/** A status outranks the dates: a resident on notice may stay past the planned move-out. */
export function findResidentSkipReason(row: UnitRow, calendar: Calendar): SkipReason | undefined {
  const { status = [], residentType = [] } = row.values;
  const occupancy =
    residentType.map(parseOccupancy).find((value) => value && value !== 'current') ??
    status.map(parseOccupancy).find(Boolean) ??
    row.section.occupancy;
  // "Occupied" describes the unit, and says nothing about which of its people live there now.
  const isUnitStatus = occupancy === 'current' && /^occupied$/i.test(status.join(''));
  if (occupancy && !isUnitStatus) return REASON_BY_OCCUPANCY[occupancy];
  return (
    REASON_BY_OCCUPANCY[row.section.occupancy ?? 'current'] ?? findDateSkipReason(row, calendar)
  );
}
