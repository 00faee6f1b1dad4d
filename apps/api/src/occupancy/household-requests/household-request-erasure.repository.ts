import { and, eq, inArray, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { ErasedPerson, RetentionScope } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import {
  type HouseholdRequestRow,
  householdRequests as requests,
} from './household-requests.tables';

function deleteRequests(
  { orm }: Executor,
  condition: SQL | undefined,
): Promise<HouseholdRequestRow[]> {
  return orm.delete(requests).where(condition).returning();
}

export async function deleteRequest(executor: Executor, id: string): Promise<void> {
  await deleteRequests(executor, eq(requests.id, id));
}

export function deleteRequestsByRequester(
  executor: Executor,
  membershipId: string,
): Promise<HouseholdRequestRow[]> {
  return deleteRequests(executor, eq(requests.membershipId, membershipId));
}

export function deleteRequestsForResident(
  executor: Executor,
  residentId: string,
): Promise<HouseholdRequestRow[]> {
  return deleteRequests(executor, eq(requests.expectedResidentId, residentId));
}

/** Deletes the requests through which these members, who may have no account, were listed. */
export function deleteRequestsForMembers(
  executor: Executor,
  membershipIds: string[],
): Promise<HouseholdRequestRow[]> {
  const residentIds = executor.orm
    .select({ id: expectedResidents.id })
    .from(expectedResidents)
    .where(inArray(expectedResidents.membershipId, membershipIds));
  return deleteRequests(executor, inArray(requests.expectedResidentId, residentIds));
}

export function deletePendingJoinRequests(
  executor: Executor,
  { userId, communityId }: { userId: string; communityId: string },
): Promise<HouseholdRequestRow[]> {
  const condition = and(
    eq(requests.applicantUserId, userId),
    eq(requests.communityId, communityId),
    eq(requests.state, 'pending'),
  );
  return deleteRequests(executor, condition);
}

export function deleteRequestsByApplicant(
  executor: Executor,
  userId: string,
): Promise<HouseholdRequestRow[]> {
  return deleteRequests(executor, eq(requests.applicantUserId, userId));
}

export function deleteRequestsForPerson(
  executor: Executor,
  { userId, communityIds, email }: ErasedPerson,
): Promise<HouseholdRequestRow[]> {
  const namesPerson = or(
    eq(requests.applicantUserId, userId),
    email ? eq(requests.email, email) : undefined,
  );
  return deleteRequests(executor, and(inArray(requests.communityId, communityIds), namesPerson));
}

/** Deletes old requests that were declined, or whose person is no longer listed. */
export function deleteExpiredRequests(
  executor: Executor,
  { communityId, cutoff }: RetentionScope,
): Promise<HouseholdRequestRow[]> {
  const condition = and(
    eq(requests.communityId, communityId),
    lt(requests.decidedAt, cutoff),
    isNull(requests.expectedResidentId),
  );
  return deleteRequests(executor, condition);
}
