import { index, integer, jsonb, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { messageChannelEnum } from '#platform/sent-messages/sent-messages.tables';

/** In sending order. Alerts to staff come first, because one urgent post can use its whole quota. */
const OUTBOX_PRIORITIES = ['alert', 'urgent', 'routine'] as const;
export type OutboxPriority = (typeof OUTBOX_PRIORITIES)[number];

export const outboxPriorityEnum = pgEnum('outbox_priority', OUTBOX_PRIORITIES);

/** A row is deleted once its message is sent, no longer needed, or out of attempts. */
export const outboxMessages = pgTable(
  'outbox_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().notNull(),
    channel: messageChannelEnum().notNull(),
    priority: outboxPriorityEnum().notNull(),
    payload: jsonb().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    /** How often the sender was unavailable for this message. */
    deferralCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('outbox_messages_order_index').on(table.channel, table.priority, table.nextAttemptAt),
  ],
);

export type OutboxMessageRow = typeof outboxMessages.$inferSelect;

export const outboxChannels = pgTable('outbox_channels', {
  channel: messageChannelEnum().primaryKey(),
  /** No process starts a message before this: one is being sent, or the sender was unavailable. */
  pausedUntil: timestamp(INSTANT),
});
