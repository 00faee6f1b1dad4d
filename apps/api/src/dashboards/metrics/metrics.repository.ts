import type { DevicePresence } from '@foyer/contracts/device-presence';
import { count, isNull, sql } from 'drizzle-orm';
import { doorControllers } from '#access/door-controllers/door-controllers.tables';
import { kioskDevices } from '#access/kiosks/kiosks.tables';
import { visits } from '#intercom/visits/visits.tables';
import { outboxMessages } from '#messaging/outbox/outbox.tables';
import { accessLosses } from '#platform/access-losses/access-losses.tables';
import type { Executor } from '#platform/database/database';

export const DEVICE_KINDS = ['door_controller', 'kiosk'] as const;
export const JOB_STATES = ['due', 'running', 'scheduled', 'failed'] as const;

export function selectDevicePresence(
  { orm }: Executor,
  kind: (typeof DEVICE_KINDS)[number],
): Promise<DevicePresence[]> {
  const table = kind === 'kiosk' ? kioskDevices : doorControllers;
  return orm.select({ socketId: table.socketId, lastSeenAt: table.lastSeenAt }).from(table);
}

export function countOpenCalls({ orm }: Executor): Promise<{ state: string; callCount: number }[]> {
  return orm
    .select({ state: visits.callState, callCount: count() })
    .from(visits)
    .where(isNull(visits.endedAt))
    .groupBy(visits.callState);
}

export function countJobs({ orm }: Executor): Promise<{ state: string; jobCount: number }[]> {
  const state = sql<string>`case
    when locked_at is not null then 'running'
    when attempts >= max_attempts then 'failed'
    when run_at <= now() then 'due'
    else 'scheduled' end`;
  return orm.select({ state, jobCount: count() }).from(sql`graphile_worker.jobs`).groupBy(state);
}

export function countQueuedMessages({
  orm,
}: Executor): Promise<{ channel: string; messageCount: number }[]> {
  return orm
    .select({ channel: outboxMessages.channel, messageCount: count() })
    .from(outboxMessages)
    .groupBy(outboxMessages.channel);
}

export function countUncopiedLosses({ orm }: Executor): Promise<number> {
  return orm.$count(accessLosses, isNull(accessLosses.fileKey));
}
