import type { Beacon } from '@foyer/ble-protocol/advertisement';
import type { DoorAccessPolicy, MemberAccess } from '@foyer/contracts/door-access';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import { memberSelection } from '#identity/memberships/member-selection';
import { memberships } from '#identity/memberships/memberships.tables';
import { acquireAdvisoryLock, acquireSharedAdvisoryLock } from '#platform/database/advisory-lock';
import type { Executor, Transaction } from '#platform/database/database';
import { type DoorRow, doors, isDoorInService } from '../doors/doors.tables';
import { type BleRevocationRow, bleGrants, bleRevocations } from './ble.tables';

/** One door of a grant, with the current state of everything that decides access to it. */
export interface GrantedDoor extends BleRevocationRow {
  isSignedIn: boolean;
  member: MemberAccess;
  door: DoorRow;
  beacon: Beacon;
}

/** The credentials that a change can affect. */
export type GrantScope =
  | { sessionIds: string[] }
  | { communityId: string; membershipId: string }
  | { communityId: string; unitId: string }
  | { communityId: string; doorId: string };

interface GrantFilter {
  sessionIds?: string[];
  communityId?: string;
  membershipId?: string;
  unitId?: string;
  doorId?: string;
}

export const beaconSelection = {
  beaconUuid: doors.beaconUuid,
  beaconMajor: doors.beaconMajor,
  beaconMinor: doors.beaconMinor,
};

const GRANTS_LOCK_NAME = 'ble_grants';

/** Waits for every issuance of the sessions or community, and blocks new ones until the commit. */
export async function lockGrantsForRevocation(
  transaction: Transaction,
  scope: GrantScope,
): Promise<void> {
  const scopeIds = 'sessionIds' in scope ? scope.sessionIds : [scope.communityId];
  for (const scopeId of scopeIds) await acquireAdvisoryLock(transaction, GRANTS_LOCK_NAME, scopeId);
}

/** Excludes revocations in the community and the session, but not other issuances. */
export async function lockGrantsForIssuance(
  transaction: Transaction,
  { communityId, sessionId }: { communityId: string; sessionId: string },
): Promise<void> {
  await acquireSharedAdvisoryLock(transaction, GRANTS_LOCK_NAME, communityId);
  await acquireSharedAdvisoryLock(transaction, GRANTS_LOCK_NAME, sessionId);
}

/** The lowest serial number that no revocation of `revocableId` covers, or NULL without one. */
function buildUnrevokedSerialNumber(revocableId: string | SQLWrapper): SQL {
  return sql`(select max(${bleRevocations.serialNumber}) + 1 from ${bleRevocations}
    where ${eq(bleRevocations.grantId, revocableId)})`;
}

/** Raises grant.serialNumber above the previous one, and above the revocations that name the grant. */
export async function upsertGrant(
  { orm }: Executor,
  grant: Omit<typeof bleGrants.$inferSelect, 'id'>,
): Promise<void> {
  await orm
    .insert(bleGrants)
    .values({
      ...grant,
      serialNumber: sql`greatest(${grant.serialNumber},
        ${buildUnrevokedSerialNumber(grant.membershipId)})`,
    })
    .onConflictDoUpdate({
      target: [bleGrants.sessionId, bleGrants.membershipId],
      set: {
        doorIds: sql`array(select distinct unnest(${bleGrants.doorIds} || excluded.door_ids))`,
        serialNumber: sql`greatest(excluded.serial_number, ${bleGrants.serialNumber} + 1,
          ${buildUnrevokedSerialNumber(bleGrants.id)})`,
        expiresAt: sql`greatest(${bleGrants.expiresAt}, excluded.expires_at)`,
      },
    });
}

/**
 * Includes ended memberships, revoked sessions and retired doors. It includes expired grants too,
 * because one that was restored from a backup may have been refreshed since.
 */
export function selectGrantedDoors(
  { orm }: Executor,
  { sessionIds, communityId, membershipId, unitId, doorId }: GrantFilter,
): Promise<GrantedDoor[]> {
  return orm
    .select({
      grantId: bleGrants.id,
      doorId: doors.id,
      serialNumber: bleGrants.serialNumber,
      expiresAt: bleGrants.expiresAt,
      isSignedIn: isNotNull(sessions.id).mapWith(Boolean),
      member: memberSelection,
      door: doors,
      beacon: beaconSelection,
    })
    .from(bleGrants)
    .innerJoin(doors, sql`${doors.id} = any(${bleGrants.doorIds})`)
    .innerJoin(memberships, eq(memberships.id, bleGrants.membershipId))
    .leftJoin(sessions, eq(sessions.id, bleGrants.sessionId))
    .where(
      and(
        sessionIds ? inArray(bleGrants.sessionId, sessionIds) : undefined,
        communityId ? eq(bleGrants.communityId, communityId) : undefined,
        membershipId ? eq(bleGrants.membershipId, membershipId) : undefined,
        unitId ? eq(memberships.unitId, unitId) : undefined,
        doorId ? eq(doors.id, doorId) : undefined,
      ),
    );
}

/** Every door in service, in every community of which the user is or was a member. */
export function selectUserDoors({ orm }: Executor, userId: string): Promise<{ id: string }[]> {
  return orm
    .selectDistinct({ id: doors.id })
    .from(memberships)
    .innerJoin(doors, and(eq(doors.communityId, memberships.communityId), isDoorInService))
    .where(eq(memberships.userId, userId));
}

/** One membership, even an ended one, or the current members of a unit or of a door's community. */
export type MemberDoorScope = { membershipId: string } | { unitId: string } | { doorId: string };

function buildScopeCondition(scope: MemberDoorScope): SQL | undefined {
  if ('membershipId' in scope) return eq(memberships.id, scope.membershipId);
  return and(
    isNull(memberships.endedAt),
    'unitId' in scope ? eq(memberships.unitId, scope.unitId) : eq(doors.id, scope.doorId),
  );
}

/** Pairs memberships with the doors in service in their community. */
export function selectMemberDoors(
  { orm }: Executor,
  scope: MemberDoorScope,
): Promise<{ membershipId: string; member: MemberAccess; door: DoorAccessPolicy }[]> {
  const { id, communityId, audience, building } = doors;
  return orm
    .select({
      membershipId: memberships.id,
      member: memberSelection,
      door: { id, communityId, audience, building },
    })
    .from(memberships)
    .innerJoin(doors, and(eq(doors.communityId, memberships.communityId), isDoorInService))
    .where(buildScopeCondition(scope));
}

export async function deleteExpiredGrants({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(bleGrants).where(lte(bleGrants.expiresAt, now));
}
