import type { BleConfiguration } from '@foyer/contracts/ble';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { doors } from '../doors/doors.tables';
import { type BleRevocationRow, bleRevocations } from './ble.tables';
import { beaconSelection } from './ble-grants.repository';

const upsertRevocationsQuery = prepareQuery('upsert_ble_revocations', (orm) =>
  orm
    .insert(bleRevocations)
    .select(selectJsonRows(bleRevocations))
    .onConflictDoUpdate({
      target: [bleRevocations.doorId, bleRevocations.grantId],
      set: { serialNumber: sql`excluded.serial_number`, expiresAt: sql`excluded.expires_at` },
    }),
);

export async function upsertRevocations(
  executor: Executor,
  rows: BleRevocationRow[],
): Promise<void> {
  await upsertRevocationsQuery(executor).execute({ rows: JSON.stringify(rows) });
}

export async function deleteExpiredRevocations({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(bleRevocations).where(lte(bleRevocations.expiresAt, now));
}

const doorConfigurationQuery = prepareQuery('ble_door_configuration', (orm) =>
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
        gt(bleRevocations.expiresAt, sql.placeholder('now')),
      ),
    )
    .where(eq(doors.id, sql.placeholder('doorId')))
    .orderBy(bleRevocations.grantId),
);

/** Finds a retired door too, because its controller may still be connected. */
export async function findDoorConfiguration(
  executor: Executor,
  doorId: string,
  now: Date,
): Promise<Pick<BleConfiguration, 'beacon' | 'revocations'> | undefined> {
  const rows = await doorConfigurationQuery(executor).execute({ doorId, now });
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  return { beacon: firstRow.beacon, revocations: rows.flatMap((row) => row.revocation ?? []) };
}

const actorQuery = prepareQuery('ble_attempt_actor', (orm) =>
  orm
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      unitId: memberships.unitId,
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, sql.placeholder('membershipId')),
        eq(memberships.communityId, sql.placeholder('communityId')),
      ),
    ),
);

/** Finds an ended membership too. */
export async function findActor(
  executor: Executor,
  communityId: string,
  membershipId: string,
): Promise<{ membershipId: string; userId: string; unitId: string | null } | undefined> {
  const [actor] = await actorQuery(executor).execute({ communityId, membershipId });
  return actor;
}
