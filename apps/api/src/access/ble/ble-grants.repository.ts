import type { Beacon } from '@foyer/ble-protocol/advertisement';
import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import { memberSelection } from '#identity/memberships/member-selection';
import { memberships } from '#identity/memberships/memberships.tables';
import { acquireAdvisoryLock, acquireSharedAdvisoryLock } from '#platform/database/advisory-lock';
import type { Executor, Transaction } from '#platform/database/database';
import { type DoorRow, doors } from '../doors/doors.tables';
import { type BleRevocationRow, bleGrants } from './ble.tables';

/** One door of a grant, with the current state of everything that decides access to it. */
export interface GrantedDoor extends BleRevocationRow {
  isSignedIn: boolean;
  member: MemberAccess;
  door: DoorRow;
  beacon: Beacon;
}

/** The credentials that a change can affect. */
export type GrantScope =
  | { sessionId: string }
  | { communityId: string; membershipId: string }
  | { communityId: string; unitId: string }
  | { communityId: string; doorId: string };

interface GrantFilter {
  sessionId?: string;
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

/** Waits for every issuance of the session or community, and blocks new ones until the commit. */
export function lockGrantsForRevocation(
  transaction: Transaction,
  scope: GrantScope,
): Promise<void> {
  const scopeId = 'sessionId' in scope ? scope.sessionId : scope.communityId;
  return acquireAdvisoryLock(transaction, GRANTS_LOCK_NAME, scopeId);
}

/** Excludes revocations in the community and the session, but not other issuances. */
export async function lockGrantsForIssuance(
  transaction: Transaction,
  { communityId, sessionId }: { communityId: string; sessionId: string },
): Promise<void> {
  await acquireSharedAdvisoryLock(transaction, GRANTS_LOCK_NAME, communityId);
  await acquireSharedAdvisoryLock(transaction, GRANTS_LOCK_NAME, sessionId);
}

export async function upsertGrant(
  { orm }: Executor,
  grant: typeof bleGrants.$inferInsert,
): Promise<void> {
  await orm
    .insert(bleGrants)
    .values(grant)
    .onConflictDoUpdate({
      target: [bleGrants.sessionId, bleGrants.membershipId],
      set: {
        doorIds: sql`array(select distinct unnest(${bleGrants.doorIds} || excluded.door_ids))`,
        serialNumber: sql`${bleGrants.serialNumber} + 1`,
        expiresAt: sql`greatest(${bleGrants.expiresAt}, excluded.expires_at)`,
      },
    });
}

/** Includes ended memberships, revoked sessions and retired doors, but no expired grant. */
export function selectGrantedDoors(
  { orm }: Executor,
  { sessionId, communityId, membershipId, unitId, doorId }: GrantFilter,
  now: Date,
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
        gt(bleGrants.expiresAt, now),
        sessionId ? eq(bleGrants.sessionId, sessionId) : undefined,
        communityId ? eq(bleGrants.communityId, communityId) : undefined,
        membershipId ? eq(bleGrants.membershipId, membershipId) : undefined,
        unitId ? eq(memberships.unitId, unitId) : undefined,
        doorId ? eq(doors.id, doorId) : undefined,
      ),
    );
}

export async function deleteExpiredGrants({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(bleGrants).where(lte(bleGrants.expiresAt, now));
}
