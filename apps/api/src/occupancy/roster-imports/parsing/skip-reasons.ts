import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import type { SkipReason } from '@foyer/contracts/roster-imports';
import type { UnitRow } from './assign-units';
import { findUnitProblem } from './parse-unit';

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
