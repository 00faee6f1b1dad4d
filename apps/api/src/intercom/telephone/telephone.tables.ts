import { TRUNK_STATUSES } from '@foyer/contracts/telephone-gateways';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgEnum, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';

export const trunkStatusEnum = pgEnum('trunk_status', TRUNK_STATUSES);

/** One row, because one gateway serves every community. */
export const telephoneGateway = pgTable(
  'telephone_gateway',
  {
    id: integer().primaryKey().default(1),
    socketId: text(),
    lastSeenAt: timestamp(INSTANT),
    trunkStatus: trunkStatusEnum().notNull().default('unreachable'),
    /** The first device check of the current outage, or null while calls work. */
    outageStartedAt: timestamp(INSTANT),
    isOutageReported: boolean().notNull().default(false),
  },
  (table) => [check('telephone_gateway_single_row', sql`${table.id} = 1`)],
);

export type GatewayRow = typeof telephoneGateway.$inferSelect;
