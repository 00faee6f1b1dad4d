import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';
import { notices } from '../notices/notices.tables';

/** Deleting an event deletes its check-ins. Their points entries remain. */
export const eventCheckIns = pgTable(
  'event_check_ins',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    checkedInAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ name: 'event_check_ins_pkey', columns: [table.noticeId, table.userId] }),
    index('event_check_ins_user_index').on(table.userId),
  ],
);

export type EventCheckInRow = typeof eventCheckIns.$inferSelect;
