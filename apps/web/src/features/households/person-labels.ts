import type { Member } from '@foyer/contracts/households';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { formatDate, formatFullDateTime } from '@foyer/contracts/time-format';
import { formatPhone } from '../../components/text-format';

/** A community's first manager has no name until they sign in. */
export function getPersonName({ displayName }: Pick<Member, 'displayName'>): string {
  return displayName || 'No name yet';
}

export function formatContact({ email, phone }: Pick<Member, 'email' | 'phone'>): string {
  return [email, formatPhone(phone)].filter(Boolean).join(' · ') || 'No email or phone';
}

type DatedPerson = Pick<Member, 'displayName' | 'startsAt' | 'endsAt'>;

export function formatNameWithDates(person: DatedPerson, timeZone: string): string {
  const name = getPersonName(person);
  if (person.startsAt && !hasMovedIn(person, new Date())) {
    return `${name} (move-in: ${formatDate(person.startsAt, timeZone)})`;
  }
  return person.endsAt ? `${name} (move-out: ${formatDate(person.endsAt, timeZone)})` : name;
}

export function listDateNotes(person: DatedPerson, timeZone: string): string[] {
  const notes: string[] = [];
  if (person.startsAt && !hasMovedIn(person, new Date())) {
    notes.push(`Access starts on ${formatFullDateTime(person.startsAt, timeZone)}.`);
  }
  if (person.endsAt) notes.push(`Access ends on ${formatFullDateTime(person.endsAt, timeZone)}.`);
  return notes;
}
