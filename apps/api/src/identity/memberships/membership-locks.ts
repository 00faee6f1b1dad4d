import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { getLockKey } from '#platform/database/advisory-lock';
import { isCurrentMembership, memberships } from './memberships.tables';

// Every transaction takes its locks in this order: account, community, membership, any other row.
// A change of points is the exception: it locks its coupon, reward or event before the membership.
// FOR UPDATE is never used on a membership, because foreign key checks would wait for it.

/**
 * Always true. It serializes changes to the community's members, expected residents and their
 * invites. Only a row that the same statement locks or updates is read again after the wait.
 */
export function buildCommunityLock(communityId: SQLWrapper): SQL {
  return sql`exists (select from pg_advisory_xact_lock(${getLockKey('memberships', communityId)}))`;
}

/**
 * False if the membership `membershipId` has ended. Otherwise it delays a move-out or an account's
 * deletion until the transaction ends. A write of a member's text or rights has it in its first
 * statement, and must not update the membership afterwards.
 */
export const locksMembership = sql<boolean>`exists (
  select from ${memberships}
  where ${memberships.id} = ${sql.placeholder('membershipId')} and ${isCurrentMembership}
  for share)`;
