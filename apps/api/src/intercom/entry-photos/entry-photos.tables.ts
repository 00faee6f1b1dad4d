import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

export const photoRecalls = pgTable(
  'photo_recalls',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid().notNull(),
    kioskId: uuid()
      .notNull()
      .references(() => kiosks.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rangeStart: timestamp(INSTANT).notNull(),
    rangeEnd: timestamp(INSTANT).notNull(),
    recalledAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('photo_recalls_community_index').on(table.communityId, table.recalledAt, table.id),
  ],
);

export type PhotoRecallRow = typeof photoRecalls.$inferSelect;
