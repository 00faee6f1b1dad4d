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

function buildUsableInviteQuery({ communityId, now }: InviteScope): SQL {
  return sql`select from ${invites}
    where ${invites.communityId} = ${communityId} and ${isUsableInvite(now)}`;
}

/** An invite whose last delivery attempt failed does not count. */
export function hasEmailInvite(scope: InviteScope): SQL {
  return sql`exists (${buildUsableInviteQuery(scope)}
    and ${invites.expectedResidentId} = ${expectedResidents.id}
    and coalesce(${invites.sentAt}, ${invites.nextSendAt}) is not null)`;
}

export function hasLetter(scope: InviteScope): SQL {
  return sql`exists (${buildUsableInviteQuery(scope)}
    and ${invites.unitId} = ${expectedResidents.unitId} and ${invites.delivery} = 'letter')`;
}

function wasListedBeforeMoveOut(communityId: string): SQL {
  const unitMoveOuts = sql`select from ${memberships}
    where ${memberships.communityId} = ${communityId} and ${memberships.endedAt} is not null
      and ${memberships.unitId} = ${expectedResidents.unitId}`;
  // The second subquery runs per row, so the first one spares it in units without a move-out.
  return sql`exists (${unitMoveOuts})
    and exists (${unitMoveOuts} and ${memberships.endedAt} > ${expectedResidents.createdAt})`;
}

export function buildJoinStatus(scope: InviteScope): SQL<JoinStatus> {
  return sql`case
    when ${hasEmailInvite(scope)} or ${hasLetter(scope)} then 'invited'
    when ${wasListedBeforeMoveOut(scope.communityId)} then 'unconfirmed'
    else 'not_invited' end`;
}
