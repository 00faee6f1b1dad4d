import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { users } from '../users/users.tables';

export const contactChannelEnum = pgEnum('contact_channel', ['email', 'phone']);

/** A user has at most one unconfirmed change. Confirmed ones last as long as the account. */
export const contactChanges = pgTable(
  'contact_changes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    channel: contactChannelEnum().notNull(),
    newValue: text().notNull(),
    /** The contact that is told of the change: the replaced one, or else the approving one. */
    noticeChannel: contactChannelEnum().notNull(),
    noticeValue: text().notNull(),
    codeHash: text().notNull(),
    approvalCodeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp(INSTANT).notNull(),
    confirmedAt: timestamp(INSTANT),
  },
  (table) => [index('contact_changes_user_index').on(table.userId)],
);

export type ContactChangeRow = typeof contactChanges.$inferSelect;
