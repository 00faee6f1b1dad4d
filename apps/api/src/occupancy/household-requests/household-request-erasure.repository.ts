import { eq, sql } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { householdRequests as requests } from './household-requests.tables';

export type DeletedRequest = { id: string };

const deleteRequestsQuery = prepareQueryVariants(
  'delete_household_requests',
  {
    byRequester: eq(requests.membershipId, sql.placeholder('membershipId')),
    forResident: eq(requests.expectedResidentId, sql.placeholder('residentId')),
    forEmail: eq(requests.email, sql.placeholder('email')),
    inCommunities: isAnyOf(requests.communityId, 'communityIds'),
  },
  (orm, condition) => orm.delete(requests).where(condition).returning({ id: requests.id }),
);

export function deleteRequestsByRequester(
  executor: Executor,
  membershipId: string,
): Promise<DeletedRequest[]> {
  return deleteRequestsQuery(executor, 'byRequester').execute({ membershipId });
}

export function deleteRequestsForResident(
  executor: Executor,
  residentId: string,
): Promise<DeletedRequest[]> {
  return deleteRequestsQuery(executor, 'forResident').execute({ residentId });
}

export function deleteRequestsForAccount(
  executor: Executor,
  account: DeletedAccount,
): Promise<DeletedRequest[]> {
  return deleteRequestsQuery(executor, 'inCommunities', 'forEmail').execute(account);
}
