import { and, eq, gt, like, lt, max, notExists, or, type SQL, sql } from 'drizzle-orm';
import { auditEvents } from '#identity/audit-events/audit-events.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import type { RetentionBatch } from '#identity/personal-data/personal-data.service';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import {
  expectedResidents,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import { householdRequests } from '../household-requests/household-requests.tables';
import { invites, isUsableInvite } from '../invites/invites.tables';

/** Matches a former member who is listed or invited again, or who has asked to join any community. */
export function isReturning(communityId: string, now: Date): SQL {
  const hasSameNameAndUnit = and(
    eq(expectedResidents.unitId, memberships.unitId),
    sql`lower(${expectedResidents.displayName}) = lower(${memberships.nameOnRecord})`,
  );
  const isNewListing = and(
    isExpectedInCommunity(communityId),
    gt(expectedResidents.createdAt, memberships.endedAt),
    or(
      hasSameNameAndUnit,
      eq(expectedResidents.email, users.email),
      eq(expectedResidents.phone, users.phone),
    ),
  );
  const isOpenInvite = and(
    eq(invites.communityId, communityId),
    eq(invites.email, users.email),
    isUsableInvite(now),
  );
  const isPendingJoin = and(
    eq(householdRequests.applicantUserId, users.id),
    eq(householdRequests.state, 'pending'),
  );
  return sql`(exists (select from ${expectedResidents} where ${isNewListing})
    or exists (select from ${invites} where ${isOpenInvite})
    or exists (select from ${householdRequests} where ${isPendingJoin}))`;
}

/** Selects the people who were removed without joining, and whom only old audit events still name. */
export async function selectRemovedResidentIds(
  { orm }: Executor,
  { communityId, cutoff, batchSize }: RetentionBatch,
): Promise<string[]> {
  const { action, at, personIds, subjectId } = auditEvents;
  const listing = orm
    .select({ id: expectedResidents.id })
    .from(expectedResidents)
    .where(eq(expectedResidents.id, subjectId));
  const rows = await orm
    .select({ subjectId })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.communityId, communityId),
        or(like(action, 'resident.%'), eq(action, 'invite.emailed')),
        sql`${subjectId} = any(${personIds})`,
        notExists(listing),
      ),
    )
    .groupBy(subjectId)
    .having(lt(max(at), cutoff))
    .limit(batchSize);
  return rows.flatMap((row) => row.subjectId ?? []);
}
