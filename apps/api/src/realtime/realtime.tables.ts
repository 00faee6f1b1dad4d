import { bigserial, customType, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '../database/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** @socket.io/postgres-adapter stores messages here when they exceed NOTIFY's payload limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp(INSTANT).notNull().defaultNow(),
  payload: bytea(),
});
