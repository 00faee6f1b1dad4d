/** `email` is lowercase and `phone` is E.164, as `users/identifier.ts` returns them. */
export interface ResidentIdentity {
  unitId: string;
  displayName: string;
  email: string | null;
  phone: string | null;
}

export interface KnownResident extends ResidentIdentity {
  hasMovedOut: boolean;
}

export type ResidentStatus = 'new' | 'listed' | 'moved_out';

/** Ignores letter case, accents, punctuation and word order. */
export function normalizeName(name: string): string {
  const letters = name.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  const words = letters.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.sort().join(' ');
}

/** `unitResidents` are the known residents of the unit of `person`. */
export function getResidentStatus(
  person: ResidentIdentity,
  unitResidents: KnownResident[],
): ResidentStatus {
  if (unitResidents.length === 0) return 'new';
  const name = normalizeName(person.displayName);
  const matches = unitResidents.filter(
    (known) =>
      normalizeName(known.displayName) === name ||
      (known.email !== null && known.email === person.email) ||
      (known.phone !== null && known.phone === person.phone),
  );
  if (matches.length === 0) return 'new';
  return matches.every((known) => known.hasMovedOut) ? 'moved_out' : 'listed';
}
