import type { DevicePresence } from '@foyer/contracts/device-presence';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { isKioskInService, type KioskRow, kioskDevices, kiosks } from './kiosks.tables';

export interface KioskWithDevice extends KioskRow {
  device: (DevicePresence & { id: string }) | null;
}

export type KioskFilter = { communityId: string } & ({ kioskId: string } | { doorId: string });

const kioskSelection = {
  ...getTableColumns(kiosks),
  device: {
    id: kioskDevices.id,
    socketId: kioskDevices.socketId,
    lastSeenAt: kioskDevices.lastSeenAt,
  },
};
const hasKioskId = eq(kiosks.id, sql.placeholder('kioskId'));
const isInCommunity = eq(kiosks.communityId, sql.placeholder('communityId'));

const communityKiosksQuery = prepareQuery('community_kiosks', (orm) =>
  orm
    .select(kioskSelection)
    .from(kiosks)
    .leftJoin(kioskDevices, eq(kioskDevices.kioskId, kiosks.id))
    .where(isInCommunity)
    .orderBy(sql`${kiosks.retiredAt} desc nulls first`, kiosks.name, kiosks.id),
);

/** Includes retired kiosks, after those in service. */
export function selectKiosks(executor: Executor, communityId: string): Promise<KioskWithDevice[]> {
  return communityKiosksQuery(executor).execute({ communityId });
}

const kioskQuery = prepareQuery('kiosk', (orm) =>
  orm
    .select(kioskSelection)
    .from(kiosks)
    .leftJoin(kioskDevices, eq(kioskDevices.kioskId, kiosks.id))
    .where(and(hasKioskId, isInCommunity, isKioskInService)),
);

export async function findKioskInService(
  executor: Executor,
  communityId: string,
  kioskId: string,
): Promise<KioskWithDevice | undefined> {
  const [kiosk] = await kioskQuery(executor).execute({ communityId, kioskId });
  return kiosk;
}

const insertKioskQuery = prepareQuery('insert_kiosk', (orm) =>
  orm
    .insert(kiosks)
    .values({
      communityId: createValuePlaceholder('communityId'),
      doorId: createValuePlaceholder('doorId'),
      name: createValuePlaceholder('name'),
    })
    .returning(),
);

export async function insertKiosk(
  executor: Executor,
  values: Pick<KioskRow, 'communityId' | 'doorId' | 'name'>,
): Promise<KioskRow> {
  return getOnlyRow(await insertKioskQuery(executor).execute(values));
}

const updateNameQuery = prepareQuery('update_kiosk_name', (orm) =>
  orm
    .update(kiosks)
    .set({ name: createValuePlaceholder('name') })
    .where(hasKioskId),
);

export async function updateKioskName(
  executor: Executor,
  kioskId: string,
  name: string,
): Promise<void> {
  await updateNameQuery(executor).execute({ kioskId, name });
}

const retireKioskQuery = prepareQueryVariants(
  'retire_kiosk',
  { kiosk: hasKioskId, door: eq(kiosks.doorId, sql.placeholder('doorId')) },
  (orm, condition) =>
    orm
      .update(kiosks)
      .set({ retiredAt: createValuePlaceholder('retiredAt') })
      .where(and(condition, isInCommunity, isKioskInService))
      .returning({ id: kiosks.id }),
);

/** Returns the retired kiosk's id, or undefined when no kiosk in service matches `filter`. */
export async function retireKiosk(
  executor: Executor,
  filter: KioskFilter,
  retiredAt: Date,
): Promise<string | undefined> {
  const query = retireKioskQuery(executor, 'kioskId' in filter ? 'kiosk' : 'door');
  const [row] = await query.execute({ ...filter, retiredAt });
  return row?.id;
}

const lockKioskQuery = prepareQuery('lock_kiosk', (orm) =>
  orm.select({ id: kiosks.id }).from(kiosks).where(and(hasKioskId, isKioskInService)).for('share'),
);

/** Blocks a concurrent retirement. Returns false when the kiosk is already retired. */
export async function lockKioskInService(
  transaction: Transaction,
  kioskId: string,
): Promise<boolean> {
  const rows = await lockKioskQuery(transaction).execute({ kioskId });
  return rows.length === 1;
}
