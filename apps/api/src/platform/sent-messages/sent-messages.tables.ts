import { integer, pgEnum, pgTable, primaryKey, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '../database/columns';

export const MESSAGE_CHANNELS = ['email', 'sms'] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export const messageChannelEnum = pgEnum('message_channel', MESSAGE_CHANNELS);

export const sentMessageCounts = pgTable(
  'sent_message_counts',
  {
    channel: messageChannelEnum().notNull(),
    minute: timestamp(INSTANT).notNull(),
    messageCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.channel, table.minute] })],
);
