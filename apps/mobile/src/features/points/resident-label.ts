import { formatUnitName } from '@foyer/contracts/unit-name';

interface Resident {
  displayName: string;
  building: string | null;
  unitLabel: string | null;
}

/** displayName is empty until a new member has entered one. */
export function getResidentName({ displayName }: Resident): string {
  return displayName || 'Resident';
}

export function getResidentUnit({ building, unitLabel }: Resident): string {
  if (unitLabel === null) return 'Manager';
  return formatUnitName({ building: building ?? '', label: unitLabel });
}
