import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { createPresenceRepository } from '#platform/realtime/presence-repository';
import type { KioskPrincipal } from './kiosk-sockets';
import { kioskDevices, kiosks } from './kiosks.tables';

export const { updatePresence, clearPresence } = createPresenceRepository(kioskDevices);

const kioskByTokenQuery = prepareQuery(
  'kiosk_by_token',
  (orm, getPlaceholder: PlaceholderFactory<{ tokenHash: string }>) =>
    orm
      .select({
        deviceId: kioskDevices.id,
        kioskId: kiosks.id,
        kioskName: kiosks.name,
        doorId: kiosks.doorId,
        communityId: kiosks.communityId,
        isKeypadOnly: kiosks.isKeypadOnly,
        afterHoursPhone: kiosks.afterHoursPhone,
        hasMicrophone: kiosks.hasMicrophone,
      })
      .from(kioskDevices)
      .innerJoin(kiosks, eq(kiosks.id, kioskDevices.kioskId))
      .where(eq(kioskDevices.tokenHash, getPlaceholder('tokenHash'))),
);

export async function findKioskByToken(
  executor: Executor,
  tokenHash: string,
): Promise<KioskPrincipal | undefined> {
  const [kiosk] = await kioskByTokenQuery(executor, { tokenHash });
  return kiosk;
}

const lockDeviceQuery = prepareQuery(
  'lock_kiosk_device',
  (orm, getPlaceholder: PlaceholderFactory<{ deviceId: string }>) =>
    orm
      .select({ id: kioskDevices.id })
      .from(kioskDevices)
      .where(eq(kioskDevices.id, getPlaceholder('deviceId')))
      .for('no key update'),
);

/** Returns false when the device is no longer paired. */
export async function lockDevice(transaction: Transaction, deviceId: string): Promise<boolean> {
  const rows = await lockDeviceQuery(transaction, { deviceId });
  return rows.length === 1;
}

export async function insertDevice(
  { orm }: Executor,
  values: { kioskId: string; tokenHash: string; pairedAt: Date },
): Promise<void> {
  await orm.insert(kioskDevices).values(values);
}

/** Returns false when the kiosk had no device. */
export async function deleteDevice({ orm }: Executor, kioskId: string): Promise<boolean> {
  const { rowCount } = await orm.delete(kioskDevices).where(eq(kioskDevices.kioskId, kioskId));
  return rowCount === 1;
}
