import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { doorControllers } from '../door-controllers/door-controllers.tables';
import { doors, isDoorInService } from '../doors/doors.tables';
import { kioskDevices, kiosks } from '../kiosks/kiosks.tables';
import { apiUptime, deviceAlerts } from './device-alerts.tables';

type DeviceTable = typeof doorControllers | typeof kioskDevices;

export interface Outage {
  targetKind: 'door' | 'kiosk';
  targetId: string;
  name: string;
  doorId: string;
  communityId: string;
  offlineSince: Date;
}

/**
 * Returns the start of the uptime period, which restarts when the previous check was before
 * `downtimeCutoff`. The row stays locked, so concurrent checks run one after another.
 */
export async function recordCheck(
  { orm }: Transaction,
  now: Date,
  downtimeCutoff: Date,
): Promise<Date> {
  const startedAt = sql`case
    when ${apiUptime.lastCheckedAt} < ${downtimeCutoff} then excluded.started_at
    else ${apiUptime.startedAt}
  end`;
  const rows = await orm
    .insert(apiUptime)
    .values({ startedAt: now, lastCheckedAt: now })
    .onConflictDoUpdate({ target: apiUptime.id, set: { startedAt, lastCheckedAt: now } })
    .returning();
  return getOnlyRow(rows).startedAt;
}

function getOfflineSince(devices: DeviceTable): SQL<Date> {
  return sql`coalesce(${devices.lastSeenAt}, ${devices.pairedAt})`.mapWith(
    deviceAlerts.offlineSince,
  );
}

function isUnreportedOutage(devices: DeviceTable, cutoff: Date): SQL {
  const offlineSince = getOfflineSince(devices);
  return sql`${offlineSince} <= ${cutoff} and ${offlineSince} is distinct from ${deviceAlerts.offlineSince}`;
}

/** Paired devices with no heartbeat after `cutoff` and no alert for that outage. */
export async function selectUnreportedOutages({ orm }: Executor, cutoff: Date): Promise<Outage[]> {
  const doorOutages = await orm
    .select({
      targetKind: sql<'door'>`'door'`,
      targetId: doors.id,
      name: doors.name,
      doorId: doors.id,
      communityId: doors.communityId,
      offlineSince: getOfflineSince(doorControllers),
    })
    .from(doorControllers)
    .innerJoin(doors, and(eq(doors.id, doorControllers.doorId), isDoorInService))
    .leftJoin(deviceAlerts, eq(deviceAlerts.targetId, doors.id))
    .where(isUnreportedOutage(doorControllers, cutoff));
  const kioskOutages = await orm
    .select({
      targetKind: sql<'kiosk'>`'kiosk'`,
      targetId: kiosks.id,
      name: kiosks.name,
      doorId: kiosks.doorId,
      communityId: kiosks.communityId,
      offlineSince: getOfflineSince(kioskDevices),
    })
    .from(kioskDevices)
    .innerJoin(kiosks, eq(kiosks.id, kioskDevices.kioskId))
    .leftJoin(deviceAlerts, eq(deviceAlerts.targetId, kiosks.id))
    .where(isUnreportedOutage(kioskDevices, cutoff));
  return [...doorOutages, ...kioskOutages];
}

export async function upsertAlert(
  { orm }: Executor,
  { targetId, offlineSince }: Outage,
): Promise<void> {
  await orm
    .insert(deviceAlerts)
    .values({ targetId, offlineSince })
    .onConflictDoUpdate({ target: deviceAlerts.targetId, set: { offlineSince } });
}
