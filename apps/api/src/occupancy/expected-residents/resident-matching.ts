/** `email` is lowercase and `phone` is E.164, as `users/identifier.ts` returns them. */
export interface ContactDetails {
  displayName: string;
  email: string | null;
  phone: string | null;
}

export interface ResidentIdentity extends ContactDetails {
  unitId: string;
}

export type ResidentStatus = 'new' | 'listed' | 'moved_out';

/** Ignores letter case, accents, punctuation and word order. */
export function normalizeName(name: string): string {
  const letters = name.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  const words = letters.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.sort().join(' ');
}

export function hasSameName(first: ContactDetails, second: ContactDetails): boolean {
  return normalizeName(first.displayName) === normalizeName(second.displayName);
}

/** Two records that share a key are the same resident of the same unit. */
export function listIdentityKeys({
  unitId,
  displayName,
  email,
  phone,
}: ResidentIdentity): string[] {
  return [normalizeName(displayName), email, phone]
    .filter(Boolean)
    .map((value) => `${unitId}:${value}`);
}

/** Matches by name, or else by an email address or phone number that only one candidate has. */
export function findSamePerson<Candidate extends ContactDetails>(
  person: ContactDetails,
  candidates: Candidate[],
): Candidate | undefined {
  const nameMatch = candidates.find((candidate) => hasSameName(candidate, person));
  const contactMatches = candidates.filter(
    ({ email, phone }) => (email && email === person.email) || (phone && phone === person.phone),
  );
  return nameMatch ?? (contactMatches.length === 1 ? contactMatches[0] : undefined);
}
