import { NOTICE_KINDS } from '@foyer/contracts/notices';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';
import { foldSearchExpression } from '#platform/database/search-text';

export const noticeKindEnum = pgEnum('notice_kind', NOTICE_KINDS);

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: noticeKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    startsAt: timestamp(INSTANT),
    endsAt: timestamp(INSTANT),
    location: text().notNull().default(''),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(foldSearchExpression(sql`title || ' ' || body || ' ' || location`)),
    pictureId: uuid(),
    /**
     * Empty for a post to everyone. The id of a deleted building stays, so that its posts never
     * become visible to others.
     */
    buildingIds: uuid().array().notNull().default([]),
    isUrgent: boolean().notNull().default(false),
    /** Whether the fan-out has run. The API's pushSent also requires that it reached everyone. */
    isFannedOut: boolean('push_sent').notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
    editedAt: timestamp(INSTANT),
    cancelledAt: timestamp(INSTANT),
  },
  (table) => [
    unique('notices_request_id_unique').on(table.requestId, table.communityId),
    index('notices_community_index').on(table.communityId, table.createdAt, table.id),
    index('notices_event_index')
      .on(table.communityId, table.startsAt, table.id)
      .where(sql`${table.kind} = 'event'`),
    index('notices_unsent_index').on(table.createdAt).where(sql`not ${table.isFannedOut}`),
    check(
      'notices_event_has_start',
      sql`${table.kind} <> 'event' or ${table.startsAt} is not null`,
    ),
  ],
);

export type NoticeRow = Omit<typeof notices.$inferSelect, 'searchText'>;

/** One row per household of a post's audience. It names no person. */
export const noticeReceipts = pgTable(
  'notice_receipts',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    unitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    isSent: boolean().notNull(),
    isRead: boolean().notNull().default(false),
    /** The household's emails and texts of this post that are in the outbox. */
    queuedMessageCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ name: 'notice_receipts_pkey', columns: [table.noticeId, table.unitId] }),
    index('notice_receipts_sent_index').on(table.noticeId, table.isSent),
    index('notice_receipts_unit_index').on(table.unitId),
  ],
);
