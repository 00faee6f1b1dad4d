import type { JoinStatus } from '@foyer/contracts/households';
import { type SQL, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { invites, isUsableInvite } from './invites.tables';

// These fragments describe the enclosing query's `expected_residents` row at `now`.
// Their conditions on `communityId` let PostgreSQL run a subquery once for all rows.

export interface InviteScope {
  communityId: string;
  now: Date;
}

/** An invite whose last delivery attempt failed does not count. */
export function hasEmailInvite({ communityId, now }: InviteScope): SQL {
  return sql`exists (select from ${invites}
    where ${invites.communityId} = ${communityId} and ${isUsableInvite(now)}
    and ${invites.expectedResidentId} = ${expectedResidents.id}
    and coalesce(${invites.sentAt}, ${invites.nextSendAt}) is not null)`;
}

/** Only a letter that was printed for this person counts. */
export function hasLetter({ communityId, now }: InviteScope): SQL {
  // IS TRUE makes PostgreSQL hash the subquery once.
  return sql`(${expectedResidents.id} in (
    select unnest(${invites.recipientIds}) from ${invites}
    where ${invites.communityId} = ${communityId} and ${isUsableInvite(now)}
      and ${invites.delivery} = 'letter')) is true`;
}

/** A person whose move-in is later than the leaver's belongs to the next household. */
export function wasListedBeforeMoveOut(communityId: string): SQL {
  const unitMoveOuts = sql`select from ${memberships}
    where ${memberships.communityId} = ${communityId} and ${memberships.endedAt} is not null
      and ${memberships.unitId} = ${expectedResidents.unitId}`;
  const leaverMoveIn = sql`coalesce(${memberships.startsAt}, ${memberships.createdAt})`;
  // The second subquery runs per row, so the first one spares it in units without a move-out.
  return sql`(exists (${unitMoveOuts})
    and exists (${unitMoveOuts} and ${memberships.endedAt} > ${expectedResidents.createdAt}
      and (${expectedResidents.startsAt} > ${leaverMoveIn}) is not true))`;
}

export function buildJoinStatus(scope: InviteScope): SQL<JoinStatus> {
  return sql`case
    when ${hasEmailInvite(scope)} or ${hasLetter(scope)} then 'invited'
    when ${wasListedBeforeMoveOut(scope.communityId)} then 'unconfirmed'
    else 'not_invited' end`;
}
