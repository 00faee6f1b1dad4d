import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database';
import { createValuePlaceholder } from '../database/untyped-placeholders';
import { prepareQuery } from '../database/untyped-prepare-query';

type DeviceTable = PgTable & Record<'id' | 'socketId' | 'lastSeenAt', PgColumn>;

interface PresenceRepository {
  /** Returns false when the device is no longer paired. */
  updatePresence(
    executor: Executor,
    presence: { deviceId: string; socketId: string; now: Date },
  ): Promise<boolean>;
  /** Changes nothing when the device has already reconnected with another socket. */
  clearPresence(executor: Executor, deviceId: string, socketId: string): Promise<void>;
}

/** Maintains the columns that isDeviceOnline reads, for door controllers and kiosks alike. */
export function createPresenceRepository(table: DeviceTable): PresenceRepository {
  const updatePresenceQuery = prepareQuery(`update_${getTableName(table)}_presence`, (orm) =>
    orm
      .update(table)
      .set({
        socketId: createValuePlaceholder('socketId'),
        lastSeenAt: createValuePlaceholder('now'),
      })
      .where(eq(table.id, sql.placeholder('deviceId'))),
  );
  const clearPresenceQuery = prepareQuery(`clear_${getTableName(table)}_presence`, (orm) =>
    orm
      .update(table)
      .set({ socketId: null })
      .where(
        and(
          eq(table.id, sql.placeholder('deviceId')),
          eq(table.socketId, sql.placeholder('socketId')),
        ),
      ),
  );

  return {
    updatePresence: async (executor, presence) => {
      const { rowCount } = await updatePresenceQuery(executor).execute(presence);
      return rowCount === 1;
    },
    clearPresence: async (executor, deviceId, socketId) => {
      await clearPresenceQuery(executor).execute({ deviceId, socketId });
    },
  };
}
