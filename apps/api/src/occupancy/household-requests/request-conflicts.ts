import { formatConflict } from '@foyer/contracts/household-request-text';
import type { HouseholdDecision, RequestConflict } from '@foyer/contracts/household-requests';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { createConflictError } from '#platform/errors/api-error';
import type { ExpectedResidentRow } from '../expected-residents/expected-residents.tables';
import { hasSameName } from '../expected-residents/resident-matching';
import type { MemberRow } from '../households/households.repository';
import type { HouseholdRequestRow } from './household-requests.tables';

/** The people of one or more units. `residents` are those who can still accept an invite. */
export interface KnownPeople {
  residents: ExpectedResidentRow[];
  members: MemberRow[];
  pendingRequests: HouseholdRequestRow[];
}

export interface RequestReview {
  conflicts: RequestConflict[];
  candidates: ExpectedResidentRow[];
}

type Person = Omit<RequestConflict, 'kind'> & { unitId: string | null };

function toConflicts(kind: RequestConflict['kind'], people: Person[]): RequestConflict[] {
  return people.map(({ id, displayName, email }) => ({ kind, id, displayName, email }));
}

export function assertPending({ state }: HouseholdRequestRow): void {
  if (state === 'pending') return;
  const reason =
    state === 'approved'
      ? /* i18n */ 'This request was already approved'
      : /* i18n */ 'This request was already declined';
  throw createConflictError('already_decided', reason);
}

export function reviewRequest(request: HouseholdRequestRow, people: KnownPeople): RequestReview {
  if (request.state !== 'pending') return { conflicts: [], candidates: [] };
  const isInUnit = (person: Person): boolean => person.unitId === request.unitId;
  const isSimilar = (person: Person): boolean =>
    isInUnit(person) &&
    person.id !== request.id &&
    (hasSameName(person, request) || (person.email !== null && person.email === request.email));

  const similarResidents = people.residents.filter(isSimilar);
  const accountHolders = people.members.filter(({ hasAccount }) => hasAccount);
  return {
    conflicts: [
      ...toConflicts('listed', similarResidents),
      ...toConflicts('member', accountHolders.filter(isSimilar)),
      ...toConflicts('request', people.pendingRequests.filter(isSimilar)),
    ],
    // Whoever joins under a nickname may be any of the listed people.
    candidates: request.kind === 'join' ? people.residents.filter(isInUnit) : similarResidents,
  };
}

/** Whether taking the request to be about `resident` replaces nothing and admits nobody early. */
function isSafeMatch(
  request: HouseholdRequestRow,
  resident: ExpectedResidentRow,
  now: Date,
): boolean {
  const keepsEmail = resident.email === null || resident.email === request.email;
  const isWaiting = resident.membershipId === null && hasMovedIn(resident, now);
  return request.kind !== 'join' && hasSameName(resident, request) && keepsEmail && isWaiting;
}

/**
 * Returns the listed person whom the approval is about, or undefined for a new person. Throws if
 * there is a conflict that `decision` does not resolve.
 */
export function resolveApprovedResident(
  request: HouseholdRequestRow,
  { conflicts, candidates }: RequestReview,
  decision: HouseholdDecision,
  now: Date,
): ExpectedResidentRow | undefined {
  if (decision.isNewPerson) return undefined;
  if (decision.residentId) {
    const resident = candidates.find(({ id }) => id === decision.residentId);
    if (resident) return resident;
    throw createConflictError(
      'household_changed',
      'That person has just joined or left. Check the request again.',
    );
  }
  const [conflict, secondConflict] = conflicts.filter(({ kind }) => kind !== 'request');
  if (!conflict) return undefined;
  const resident = candidates.find(({ id }) => id === conflict.id);
  if (resident && !secondConflict && isSafeMatch(request, resident, now)) return resident;
  throw createConflictError(
    'request_conflict',
    `${formatConflict(conflict)} Choose whether this is the same person.`,
  );
}
