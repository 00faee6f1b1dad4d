import { and, eq, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database';
import { type PlaceholderFactory, prepareQuery } from '../database/prepare-query';

type DeviceTable = PgTable & Record<'id' | 'socketId' | 'lastSeenAt', PgColumn>;
type Heartbeat = { deviceId: string; socketId: string; now: Date };

interface PresenceRepository {
  /** Returns false when the device is no longer paired. */
  updatePresence(executor: Executor, heartbeat: Heartbeat): Promise<boolean>;
  /** Changes nothing when the device has already reconnected with another socket. */
  clearPresence(executor: Executor, deviceId: string, socketId: string): Promise<void>;
}

/** Maintains the columns that isDeviceOnline reads, for door controllers and kiosks alike. */
export function createPresenceRepository(table: DeviceTable): PresenceRepository {
  const updatePresenceQuery = prepareQuery(
    `update_${getTableName(table)}_presence`,
    (orm, getPlaceholder: PlaceholderFactory<Heartbeat>) =>
      orm
        .update(table)
        .set({ socketId: getPlaceholder('socketId'), lastSeenAt: getPlaceholder('now') })
        .where(eq(table.id, getPlaceholder('deviceId'))),
  );

  return {
    updatePresence: async (executor, heartbeat) => {
      const { rowCount } = await updatePresenceQuery(executor, heartbeat);
      return rowCount === 1;
    },
    clearPresence: async ({ orm }, deviceId, socketId) => {
      await orm
        .update(table)
        .set({ socketId: null })
        .where(and(eq(table.id, deviceId), eq(table.socketId, socketId)));
    },
  };
}
