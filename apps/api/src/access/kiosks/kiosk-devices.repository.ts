import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { createPresenceRepository } from '#platform/realtime/presence-repository';
import type { KioskPrincipal } from './kiosk-sockets';
import { kioskDevices, kiosks } from './kiosks.tables';

export const { updatePresence, clearPresence } = createPresenceRepository(kioskDevices);

const kioskByTokenQuery = prepareQuery('kiosk_by_token', (orm) =>
  orm
    .select({
      deviceId: kioskDevices.id,
      kioskId: kiosks.id,
      kioskName: kiosks.name,
      doorId: kiosks.doorId,
      communityId: kiosks.communityId,
    })
    .from(kioskDevices)
    .innerJoin(kiosks, eq(kiosks.id, kioskDevices.kioskId))
    .where(eq(kioskDevices.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findKioskByToken(
  executor: Executor,
  tokenHash: string,
): Promise<KioskPrincipal | undefined> {
  const [kiosk] = await kioskByTokenQuery(executor).execute({ tokenHash });
  return kiosk;
}

const lockDeviceQuery = prepareQuery('lock_kiosk_device', (orm) =>
  orm
    .select({ id: kioskDevices.id })
    .from(kioskDevices)
    .where(eq(kioskDevices.id, sql.placeholder('deviceId')))
    .for('no key update'),
);

/** Returns false when the device is no longer paired. */
export async function lockDevice(transaction: Transaction, deviceId: string): Promise<boolean> {
  const rows = await lockDeviceQuery(transaction).execute({ deviceId });
  return rows.length === 1;
}

const insertDeviceQuery = prepareQuery('insert_kiosk_device', (orm) =>
  orm.insert(kioskDevices).values({
    kioskId: createValuePlaceholder('kioskId'),
    tokenHash: createValuePlaceholder('tokenHash'),
    pairedAt: createValuePlaceholder('pairedAt'),
  }),
);

export async function insertDevice(
  executor: Executor,
  values: { kioskId: string; tokenHash: string; pairedAt: Date },
): Promise<void> {
  await insertDeviceQuery(executor).execute(values);
}

const deleteDeviceQuery = prepareQuery('delete_kiosk_device', (orm) =>
  orm.delete(kioskDevices).where(eq(kioskDevices.kioskId, sql.placeholder('kioskId'))),
);

/** Returns false when the kiosk had no device. */
export async function deleteDevice(executor: Executor, kioskId: string): Promise<boolean> {
  const { rowCount } = await deleteDeviceQuery(executor).execute({ kioskId });
  return rowCount === 1;
}
