import type { Beacon } from '@foyer/ble-protocol/advertisement';
import type { DoorAccessPolicy, DoorAccessSubject } from '@foyer/contracts/door-access';
import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { acquireAdvisoryLock, getLockKey } from '#platform/database/advisory-lock';
import type { Executor, Transaction } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { doors, isDoorInService } from '../doors/doors.tables';
import { type BleRevocationRow, bleGrants } from './ble.tables';

/** One door of a grant, with the current state of everything that decides access to it. */
export interface GrantedDoor extends BleRevocationRow {
  /** Whether the session, the membership and the door all still exist. */
  isActive: boolean;
  member: DoorAccessSubject;
  policy: DoorAccessPolicy;
  beacon: Beacon;
}

/** The credentials that a change can affect. */
export type GrantScope =
  | { sessionId: string }
  | { communityId: string; membershipId: string }
  | { communityId: string; unitId: string }
  | { communityId: string; doorId: string };

export const beaconSelection = {
  beaconUuid: doors.beaconUuid,
  beaconMajor: doors.beaconMajor,
  beaconMinor: doors.beaconMinor,
};

const GRANTS_LOCK_NAME = 'ble_grants';

/** Waits for every upsertGrant of the session or community, and blocks new ones until the commit. */
export function lockGrants(transaction: Transaction, scope: GrantScope): Promise<void> {
  const scopeId = 'sessionId' in scope ? scope.sessionId : scope.communityId;
  return acquireAdvisoryLock(transaction, GRANTS_LOCK_NAME, scopeId);
}

const upsertGrantQuery = prepareQuery('upsert_ble_grant', (orm) =>
  orm
    .insert(bleGrants)
    .values({
      sessionId: createValuePlaceholder('sessionId'),
      membershipId: createValuePlaceholder('membershipId'),
      communityId: createValuePlaceholder('communityId'),
      doorIds: createValuePlaceholder('doorIds'),
      expiresAt: createValuePlaceholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: [bleGrants.sessionId, bleGrants.membershipId],
      set: {
        doorIds: sql`array(select distinct unnest(${bleGrants.doorIds} || excluded.door_ids))`,
        serialNumber: sql`${bleGrants.serialNumber} + 1`,
        expiresAt: sql`greatest(${bleGrants.expiresAt}, excluded.expires_at)`,
      },
    })
    .returning({
      communityLock: sql`pg_advisory_xact_lock_shared(${getLockKey(GRANTS_LOCK_NAME, bleGrants.communityId)})`,
      sessionLock: sql`pg_advisory_xact_lock_shared(${getLockKey(GRANTS_LOCK_NAME, bleGrants.sessionId)})`,
    }),
);

/** Commits either before a concurrent lockGrants returns, or after that transaction has ended. */
export async function upsertGrant(
  executor: Executor,
  grant: typeof bleGrants.$inferInsert,
): Promise<void> {
  await upsertGrantQuery(executor).execute(grant);
}

const SCOPE_CONDITIONS = {
  session: eq(bleGrants.sessionId, sql.placeholder('sessionId')),
  community: eq(bleGrants.communityId, sql.placeholder('communityId')),
  membership: eq(bleGrants.membershipId, sql.placeholder('membershipId')),
  unit: eq(memberships.unitId, sql.placeholder('unitId')),
  door: eq(doors.id, sql.placeholder('doorId')),
};

const grantedDoorsQuery = prepareQueryVariants('ble_doors', SCOPE_CONDITIONS, (orm, condition) =>
  orm
    .select({
      grantId: bleGrants.id,
      doorId: doors.id,
      serialNumber: bleGrants.serialNumber,
      expiresAt: bleGrants.expiresAt,
      isActive: sql<boolean>`${and(isNotNull(sessions.id), isCurrentMembership, isDoorInService)}`,
      member: {
        communityId: memberships.communityId,
        role: memberships.role,
        building: units.building,
      },
      policy: {
        communityId: doors.communityId,
        audience: doors.audience,
        building: doors.building,
      },
      beacon: beaconSelection,
    })
    .from(bleGrants)
    .innerJoin(doors, sql`${doors.id} = any(${bleGrants.doorIds})`)
    .innerJoin(memberships, eq(memberships.id, bleGrants.membershipId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .leftJoin(sessions, eq(sessions.id, bleGrants.sessionId))
    .where(and(gt(bleGrants.expiresAt, sql.placeholder('now')), condition)),
);

export function selectDoorsOfGrant(
  executor: Executor,
  grant: { sessionId: string; membershipId: string },
  now: Date,
): Promise<GrantedDoor[]> {
  return grantedDoorsQuery(executor, 'session', 'membership').execute({ ...grant, now });
}

function getConditionNames(scope: GrantScope): (keyof typeof SCOPE_CONDITIONS)[] {
  if ('sessionId' in scope) return ['session'];
  if ('membershipId' in scope) return ['community', 'membership'];
  return ['community', 'unitId' in scope ? 'unit' : 'door'];
}

export function selectDoorsInScope(
  executor: Executor,
  scope: GrantScope,
  now: Date,
): Promise<GrantedDoor[]> {
  return grantedDoorsQuery(executor, ...getConditionNames(scope)).execute({ ...scope, now });
}

export async function deleteExpiredGrants({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(bleGrants).where(lte(bleGrants.expiresAt, now));
}
