import { ACCENT_RULES, foldAccents } from '@foyer/contracts/text-folding';

/** `email` is lowercase and `phone` is E.164, as `users/identifier.ts` returns them. */
export interface ContactDetails {
  displayName: string;
  email: string | null;
  phone: string | null;
}

type Contact = Pick<ContactDetails, 'email' | 'phone'>;

export interface ResidentIdentity extends ContactDetails {
  unitId: string;
}

export type ResidentStatus = 'new' | 'listed' | 'moved_out';

function sortLowercaseWords(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.sort().join(' ');
}

/** Ignores letter case, accents, punctuation and word order. */
export function normalizeName(name: string): string {
  return sortLowercaseWords(foldAccents(name));
}

export function hasSameName(
  first: Pick<ContactDetails, 'displayName'>,
  second: Pick<ContactDetails, 'displayName'>,
): boolean {
  return normalizeName(first.displayName) === normalizeName(second.displayName);
}

export function hasSameContact(first: Contact, second: Contact | null | undefined): boolean {
  return Boolean(
    (first.email && first.email === second?.email) ||
      (first.phone && first.phone === second?.phone),
  );
}

/** Two records that share a key are the same resident of the same unit. */
export function listIdentityKeys({
  unitId,
  displayName,
  email,
  phone,
}: ResidentIdentity): string[] {
  // deleted_resident_hashes also holds names in which letters such as ø are not folded.
  const unaccentedName = sortLowercaseWords(foldAccents(displayName, ACCENT_RULES));
  const values = new Set([normalizeName(displayName), unaccentedName, email, phone]);
  return [...values].filter(Boolean).map((value) => `${unitId}:${value}`);
}

/** Matches by an email address or phone number that only one candidate has. */
export function findSameContact<Candidate extends ContactDetails>(
  person: ContactDetails,
  candidates: Candidate[],
): Candidate | undefined {
  const matches = candidates.filter((candidate) => hasSameContact(person, candidate));
  return matches.length === 1 ? matches[0] : undefined;
}

/** Matches by name, or else by contact. */
export function findSamePerson<Candidate extends ContactDetails>(
  person: ContactDetails,
  candidates: Candidate[],
): Candidate | undefined {
  const nameMatch = candidates.find((candidate) => hasSameName(candidate, person));
  return nameMatch ?? findSameContact(person, candidates);
}
