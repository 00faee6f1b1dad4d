import type { BleConfiguration } from '@foyer/contracts/ble';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { selectFromJson } from '#platform/database/insert-rows';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { runInBatches } from '#platform/database/run-in-batches';
import type { AccessActor } from '../access-events/access-event-row';
import { doors } from '../doors/doors.tables';
import { type BleRevocationRow, bleRevocations } from './ble.tables';
import { beaconSelection } from './ble-grants.repository';

/** Locks the rows in a fixed order, because a sign-out and a change of a door can share several. */
export async function upsertRevocations(
  { orm }: Transaction,
  rows: BleRevocationRow[],
): Promise<void> {
  const sortedRows = rows.toSorted(
    (first, second) =>
      first.doorId.localeCompare(second.doorId) || first.grantId.localeCompare(second.grantId),
  );
  await runInBatches(sortedRows, (batch) =>
    orm
      .insert(bleRevocations)
      .select(selectFromJson(bleRevocations, batch))
      .onConflictDoUpdate({
        target: [bleRevocations.doorId, bleRevocations.grantId],
        set: {
          serialNumber: sql`greatest(${bleRevocations.serialNumber}, excluded.serial_number)`,
          expiresAt: sql`greatest(${bleRevocations.expiresAt}, excluded.expires_at)`,
        },
      }),
  );
}

export async function selectExistingDoorIds(
  { orm }: Executor,
  doorIds: string[],
): Promise<string[]> {
  const rows = await orm.select({ id: doors.id }).from(doors).where(inArray(doors.id, doorIds));
  return rows.map(({ id }) => id);
}

export async function deleteExpiredRevocations({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(bleRevocations).where(lte(bleRevocations.expiresAt, now));
}

const doorConfigurationQuery = prepareQuery(
  'ble_door_configuration',
  (orm, getPlaceholder: PlaceholderFactory<{ doorId: string; now: Date }>) =>
    orm
      .select({
        beacon: beaconSelection,
        revocation: { grantId: bleRevocations.grantId, serialNumber: bleRevocations.serialNumber },
      })
      .from(doors)
      .leftJoin(
        bleRevocations,
        and(
          eq(bleRevocations.doorId, doors.id),
          gt(bleRevocations.expiresAt, getPlaceholder('now')),
        ),
      )
      .where(eq(doors.id, getPlaceholder('doorId')))
      .orderBy(bleRevocations.grantId),
);

/** Finds a retired door too, because its controller may still be connected. */
export async function findDoorConfiguration(
  executor: Executor,
  doorId: string,
  now: Date,
): Promise<Pick<BleConfiguration, 'beacon' | 'revocations'> | undefined> {
  const rows = await doorConfigurationQuery(executor, { doorId, now });
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  return { beacon: firstRow.beacon, revocations: rows.flatMap((row) => row.revocation ?? []) };
}

const actorQuery = prepareQuery(
  'ble_attempt_actor',
  (orm, getPlaceholder: PlaceholderFactory<{ communityId: string; membershipId: string }>) =>
    orm
      .select({
        membershipId: memberships.id,
        userId: memberships.userId,
        unitId: memberships.unitId,
      })
      .from(memberships)
      .where(
        and(
          eq(memberships.id, getPlaceholder('membershipId')),
          eq(memberships.communityId, getPlaceholder('communityId')),
        ),
      ),
);

/** Finds an ended membership too. */
export async function findActor(
  executor: Executor,
  communityId: string,
  membershipId: string,
): Promise<AccessActor | undefined> {
  const [actor] = await actorQuery(executor, { communityId, membershipId });
  return actor;
}
