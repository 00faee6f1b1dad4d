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
  return unitLabel === null ? 'Manager' : `${building || 'Unit'} ${unitLabel}`;
}
