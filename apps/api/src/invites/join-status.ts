import type { JoinStatus } from '@foyer/contracts/households';
import { sql } from 'drizzle-orm';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { memberships } from '../memberships/memberships.tables';
import { invites, isUsableInvite } from './invites.tables';

// These fragments describe the enclosing query's `expected_residents` row at the placeholder `now`.

const usableUnitInvites = sql`
  select from ${invites}
  where ${invites.unitId} = ${expectedResidents.unitId} and ${isUsableInvite}`;

/** An invite whose delivery failed for good does not count. */
export const hasEmailInvite = sql`exists (${usableUnitInvites}
  and ${invites.expectedResidentId} = ${expectedResidents.id}
  and coalesce(${invites.sentAt}, ${invites.nextSendAt}) is not null)`;

export const hasLetter = sql`exists (${usableUnitInvites} and ${invites.delivery} = 'letter')`;

const wasListedBeforeMoveOut = sql`exists (
  select from ${memberships}
  where ${memberships.unitId} = ${expectedResidents.unitId}
    and ${memberships.endedAt} > ${expectedResidents.createdAt})`;

export const joinStatus = sql<JoinStatus>`case
  when ${hasEmailInvite} or ${hasLetter} then 'invited'
  when ${wasListedBeforeMoveOut} then 'unconfirmed'
  else 'not_invited' end`;
