import { NOTICE_KINDS } from '@foyer/contracts/notices';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

export const noticeKindEnum = pgEnum('notice_kind', NOTICE_KINDS);

export const EVENT_START_CONSTRAINT = 'notices_event_has_start';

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
    pushSent: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
    editedAt: timestamp(INSTANT),
  },
  (table) => [
    unique('notices_request_id_unique').on(table.requestId, table.communityId),
    index('notices_community_index').on(table.communityId, table.createdAt, table.id),
    index('notices_event_index')
      .on(table.communityId, table.startsAt, table.id)
      .where(sql`${table.kind} = 'event'`),
    index('notices_unsent_index').on(table.createdAt).where(sql`not ${table.pushSent}`),
    check(EVENT_START_CONSTRAINT, sql`${table.kind} <> 'event' or ${table.startsAt} is not null`),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;
