import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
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

export function deleteRequestsForAccount(
  executor: Executor,
  { userId, communityIds, email }: DeletedAccount,
): Promise<HouseholdRequestRow[]> {
  const namesAccount = email
    ? and(inArray(requests.communityId, communityIds), eq(requests.email, email))
    : undefined;
  return deleteRequests(executor, or(eq(requests.applicantUserId, userId), namesAccount));
}
