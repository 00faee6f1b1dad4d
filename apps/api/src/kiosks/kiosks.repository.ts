import type { DevicePresence } from '@foyer/contracts/device-presence';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { unitSortKey, units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { isKioskInService, type KioskRow, kioskDevices, kiosks } from './kiosks.tables';

export interface KioskWithDevice extends KioskRow {
  device: (DevicePresence & { id: string }) | null;
}

const communityKiosksQuery = prepareQuery('community_kiosks', (orm) =>
  orm
    .select({
      ...getTableColumns(kiosks),
      device: {
        id: kioskDevices.id,
        socketId: kioskDevices.socketId,
        lastSeenAt: kioskDevices.lastSeenAt,
      },
    })
    .from(kiosks)
    .leftJoin(kioskDevices, eq(kioskDevices.kioskId, kiosks.id))
    .where(eq(kiosks.communityId, sql.placeholder('communityId')))
    .orderBy(sql`${kiosks.retiredAt} desc nulls first`, kiosks.name, kiosks.id),
);

/** Includes retired kiosks, after those in service. */
export function selectKiosks(executor: Executor, communityId: string): Promise<KioskWithDevice[]> {
  return communityKiosksQuery(executor).execute({ communityId });
}

export async function insertKiosk(
  { orm }: Executor,
  values: typeof kiosks.$inferInsert,
): Promise<KioskRow> {
  return getOnlyRow(await orm.insert(kiosks).values(values).returning());
}

export async function updateKioskName(
  { orm }: Executor,
  kioskId: string,
  name: string,
): Promise<void> {
  await orm.update(kiosks).set({ name }).where(eq(kiosks.id, kioskId));
}

/** Returns the retired kiosk's id, or undefined when no kiosk in service matches `target`. */
export async function retireKiosk(
  { orm }: Executor,
  target: { kioskId: string } | { doorId: string },
  retiredAt: Date,
): Promise<string | undefined> {
  const isTarget =
    'kioskId' in target ? eq(kiosks.id, target.kioskId) : eq(kiosks.doorId, target.doorId);
  const [row] = await orm
    .update(kiosks)
    .set({ retiredAt })
    .where(and(isTarget, isKioskInService))
    .returning({ id: kiosks.id });
  return row?.id;
}

/** Blocks a concurrent retirement. Returns false when the kiosk is already retired. */
export async function lockKioskInService({ orm }: Transaction, kioskId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: kiosks.id })
    .from(kiosks)
    .where(and(eq(kiosks.id, kioskId), isKioskInService))
    .for('no key update');
  return rows.length === 1;
}

const directoryUnitsQuery = prepareQuery('directory_units', (orm) => {
  const communityId = sql.placeholder('communityId');
  const listedNames = orm
    .select({
      unitId: memberships.unitId,
      names: sql`json_agg(${users.displayName} order by ${users.displayName})`.as('names'),
    })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), ne(users.displayName, '')))
    .where(
      and(
        eq(memberships.communityId, communityId),
        eq(memberships.listedInDirectory, true),
        isCurrentMembership,
      ),
    )
    .groupBy(memberships.unitId)
    .as('listed_names');
  return orm
    .select({
      id: units.id,
      label: units.label,
      building: units.building,
      residentNames: sql<string[]>`coalesce(${listedNames.names}, '[]')`,
    })
    .from(units)
    .leftJoin(listedNames, eq(listedNames.unitId, units.id))
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
});

export function selectDirectoryUnits(
  executor: Executor,
  communityId: string,
): Promise<DirectoryUnit[]> {
  return directoryUnitsQuery(executor).execute({ communityId });
}
