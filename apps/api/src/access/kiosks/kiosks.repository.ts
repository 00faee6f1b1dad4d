import type { DevicePresence } from '@foyer/contracts/device-presence';
import type { KioskMediaStatus, UpdateKioskInput } from '@foyer/contracts/kiosks';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { isKioskInService, type KioskRow, kioskDevices, kiosks } from './kiosks.tables';

export interface KioskWithDevice extends KioskRow {
  device: (DevicePresence & { id: string; pairedAt: Date }) | null;
}

export type KioskFilter = { communityId: string } & ({ kioskId: string } | { doorId: string });

const kioskSelection = {
  ...getTableColumns(kiosks),
  device: {
    id: kioskDevices.id,
    socketId: kioskDevices.socketId,
    pairedAt: kioskDevices.pairedAt,
    lastSeenAt: kioskDevices.lastSeenAt,
  },
};

/** Includes retired kiosks, after those in service. */
export function selectKiosks({ orm }: Executor, communityId: string): Promise<KioskWithDevice[]> {
  return orm
    .select(kioskSelection)
    .from(kiosks)
    .leftJoin(kioskDevices, eq(kioskDevices.kioskId, kiosks.id))
    .where(eq(kiosks.communityId, communityId))
    .orderBy(sql`${kiosks.retiredAt} desc nulls first`, kiosks.name, kiosks.id);
}

export async function findKioskInService(
  { orm }: Executor,
  communityId: string,
  kioskId: string,
): Promise<KioskWithDevice | undefined> {
  const [kiosk] = await orm
    .select(kioskSelection)
    .from(kiosks)
    .leftJoin(kioskDevices, eq(kioskDevices.kioskId, kiosks.id))
    .where(and(eq(kiosks.id, kioskId), eq(kiosks.communityId, communityId), isKioskInService));
  return kiosk;
}

export async function insertKiosk(
  { orm }: Executor,
  values: typeof kiosks.$inferInsert,
): Promise<KioskRow> {
  return getOnlyRow(await orm.insert(kiosks).values(values).returning());
}

export async function updateKiosk(
  { orm }: Executor,
  kioskId: string,
  changes: UpdateKioskInput | KioskMediaStatus,
): Promise<void> {
  await orm.update(kiosks).set(changes).where(eq(kiosks.id, kioskId));
}

/** Returns the retired kiosk's id, or undefined when no kiosk in service matches `filter`. */
export async function retireKiosk(
  { orm }: Executor,
  filter: KioskFilter,
  retiredAt: Date,
): Promise<string | undefined> {
  const isTarget =
    'kioskId' in filter ? eq(kiosks.id, filter.kioskId) : eq(kiosks.doorId, filter.doorId);
  const [row] = await orm
    .update(kiosks)
    .set({ retiredAt })
    .where(and(isTarget, eq(kiosks.communityId, filter.communityId), isKioskInService))
    .returning({ id: kiosks.id });
  return row?.id;
}

/** Blocks a concurrent retirement. Returns false when the kiosk is already retired. */
export async function lockKioskInService({ orm }: Transaction, kioskId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: kiosks.id })
    .from(kiosks)
    .where(and(eq(kiosks.id, kioskId), isKioskInService))
    .for('share');
  return rows.length === 1;
}
