import type { AccessGroup, AccessHolder } from '@foyer/contracts/access-groups';
import { MAX_MEMBER_SEARCH_LENGTH } from '@foyer/contracts/access-groups';
import type { Door } from '@foyer/contracts/doors';
import { formatUnitName } from '@foyer/contracts/unit-name';

export const HOLDER_SEARCH_PROPS = {
  label: 'Search people',
  placeholder: 'Name, unit or building',
  maxLength: MAX_MEMBER_SEARCH_LENGTH,
};

export function formatHolderUnit({ unit }: AccessHolder): string {
  return unit ? formatUnitName(unit) : 'Staff';
}

export function listGroupDoors({ doorIds }: AccessGroup, doors: Door[]): Door[] {
  return doors.filter(({ id }) => doorIds.includes(id));
}
