import { hasMovedOut } from '@foyer/contracts/membership-period';
import type { Executor } from '#platform/database/database';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import type { MembershipRow } from '../memberships/memberships.tables';
import { findMembership } from './personal-data.repository';
import type { DataSubject } from './personal-data.service';

export function toDataSubject(userId: string, memberships: MembershipRow[]): DataSubject {
  return {
    userId,
    membershipIds: memberships.map(({ id }) => id),
    communityIds: memberships.map(({ communityId }) => communityId),
  };
}

/** Finds a current or an ended membership. */
export async function getMembership(
  executor: Executor,
  key: { communityId: string; membershipId: string },
): Promise<MembershipRow> {
  const membership = await findMembership(executor, key);
  if (!membership) throw createNotFoundError('membership');
  return membership;
}

/** Call it for a person with an account: while they belong to the community, no manager acts for them. */
export function assertHasLeft(memberships: MembershipRow[], now: Date): void {
  if (memberships.every((membership) => membership.endedAt || hasMovedOut(membership, now))) return;
  throw createConflictError(
    'still_member',
    'This person still belongs here and has an account. They can download or delete their data in the app.',
  );
}
