import type { JoinStatus } from '@foyer/contracts/households';
import { sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { invites, isUsableInvite } from './invites.tables';

// These fragments describe the enclosing query's `expected_residents` row at the placeholder `now`.
// Their conditions on the placeholder `communityId` let PostgreSQL run a subquery once for all rows.

const communityId = sql.placeholder('communityId');

const usableInvites = sql`
  select from ${invites} where ${invites.communityId} = ${communityId} and ${isUsableInvite}`;

/** An invite whose last delivery attempt failed does not count. */
export const hasEmailInvite = sql`exists (${usableInvites}
  and ${invites.expectedResidentId} = ${expectedResidents.id}
  and coalesce(${invites.sentAt}, ${invites.nextSendAt}) is not null)`;

export const hasLetter = sql`exists (${usableInvites}
  and ${invites.unitId} = ${expectedResidents.unitId} and ${invites.delivery} = 'letter')`;

const unitMoveOuts = sql`
  select from ${memberships}
  where ${memberships.communityId} = ${communityId} and ${memberships.endedAt} is not null
    and ${memberships.unitId} = ${expectedResidents.unitId}`;

// The second subquery runs per row, so the first one spares it in units without a move-out.
const wasListedBeforeMoveOut = sql`exists (${unitMoveOuts})
  and exists (${unitMoveOuts} and ${memberships.endedAt} > ${expectedResidents.createdAt})`;

export const joinStatus = sql<JoinStatus>`case
  when ${hasEmailInvite} or ${hasLetter} then 'invited'
  when ${wasListedBeforeMoveOut} then 'unconfirmed'
  else 'not_invited' end`;
