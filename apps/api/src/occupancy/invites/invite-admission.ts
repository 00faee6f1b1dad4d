import { isStaffRole } from '@foyer/contracts/users';
import type { ExpectedResidentRow } from '../expected-residents/expected-residents.tables';
import {
  type ContactDetails,
  findSameContact,
  findSamePerson,
  hasSameContact,
} from '../expected-residents/resident-matching';
import type { InviteRow } from './invites.tables';

/** Without `resident`, the user joins as a person who was not listed. */
export type Admission =
  { needsApproval: true } | { needsApproval: false; resident?: ExpectedResidentRow };

/** Anyone can type a name, so it does not give a user the PIN and rights of a resident without an account. */
function isUnprovenClaim(user: ContactDetails, resident: ExpectedResidentRow): boolean {
  return resident.membershipId !== null && !hasSameContact(user, resident);
}

/** A letter admits only its recipients. `isExposed` means that a former manager knows their names. */
export function decideLetterAdmission(
  { recipientIds, isExposed }: InviteRow & { isExposed: boolean },
  user: ContactDetails,
  unitResidents: ExpectedResidentRow[],
): Admission {
  const recipients = unitResidents.filter(({ id }) => recipientIds.includes(id));
  const resident = isExposed ? findSameContact(user, recipients) : findSamePerson(user, recipients);
  if (!resident || isUnprovenClaim(user, resident)) return { needsApproval: true };
  return { needsApproval: false, resident };
}

/** A code that names nobody admits whoever enters it. */
export function decideCodeAdmission(
  { role }: InviteRow,
  user: ContactDetails,
  unitResidents: ExpectedResidentRow[],
): Admission {
  const resident = findSamePerson(user, unitResidents);
  if (!resident || !isUnprovenClaim(user, resident)) return { needsApproval: false, resident };
  // An approval grants no staff role, so staff get a membership of their own instead.
  return isStaffRole(role) ? { needsApproval: false } : { needsApproval: true };
}
