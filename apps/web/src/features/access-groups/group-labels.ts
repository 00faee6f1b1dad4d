import type { AccessGroup, AccessHolder } from '@foyer/contracts/access-groups';
import type { Door } from '@foyer/contracts/doors';
import { formatUnitName } from '@foyer/contracts/unit-name';

export function formatHolderUnit({ unit }: AccessHolder): string {
  return unit ? formatUnitName(unit) : 'Staff';
}

export function formatGroupDoors({ doorIds }: AccessGroup, doors: Door[]): string {
  const names = doors.filter(({ id }) => doorIds.includes(id)).map(({ name }) => name);
  return names.join(', ') || 'No doors';
}
