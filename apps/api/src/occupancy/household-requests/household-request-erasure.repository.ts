import { and, eq, inArray } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { householdRequests as requests } from './household-requests.tables';

export type DeletedRequest = { id: string };

export function deleteRequestsByRequester(
  { orm }: Executor,
  membershipId: string,
): Promise<DeletedRequest[]> {
  return orm
    .delete(requests)
    .where(eq(requests.membershipId, membershipId))
    .returning({ id: requests.id });
}

export function deleteRequestsForResident(
  { orm }: Executor,
  residentId: string,
): Promise<DeletedRequest[]> {
  return orm
    .delete(requests)
    .where(eq(requests.expectedResidentId, residentId))
    .returning({ id: requests.id });
}

export async function deleteRequestsForAccount(
  { orm }: Executor,
  { communityIds, email }: DeletedAccount,
): Promise<DeletedRequest[]> {
  if (!email) return [];
  return orm
    .delete(requests)
    .where(and(inArray(requests.communityId, communityIds), eq(requests.email, email)))
    .returning({ id: requests.id });
}
