import type { AppView } from '@foyer/contracts/app-views';
import type { MessageDescriptor } from '@foyer/contracts/messages';
import { NOTIFICATION_TYPES, SUBJECT_KINDS } from '@foyer/contracts/notifications';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberships, roleEnum } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

export const notificationTypeEnum = pgEnum('notification_type', NOTIFICATION_TYPES);
export const subjectKindEnum = pgEnum('notification_subject_kind', SUBJECT_KINDS);

/** A membership's inbox. The rows with isPushPending are also the outbox of PushGateway. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    role: roleEnum().$type<AppView>().notNull(),
    type: notificationTypeEnum().notNull(),
    /** `title` and `body` are each empty where the row has the message. */
    title: text().notNull(),
    body: text().notNull(),
    titleMessage: jsonb().$type<MessageDescriptor>(),
    bodyMessage: jsonb().$type<MessageDescriptor>(),
    subjectKind: subjectKindEnum().notNull(),
    subjectId: uuid().notNull(),
    isRead: boolean().notNull().default(false),
    isPushPending: boolean().notNull().default(false),
    /** Set while a worker sends the push. If that worker dies, another takes over afterwards. */
    pushLeaseExpiresAt: timestamp(INSTANT),
    /** Set until EMAIL_DELAY_MINUTES have passed, if the member has this type emailed. */
    isEmailPending: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('notifications_inbox_index').on(table.membershipId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.membershipId).where(sql`not ${table.isRead}`),
    index('notifications_subject_index').on(table.subjectId),
    index('notifications_created_at_index').on(table.createdAt),
    index('notifications_pending_index').on(table.createdAt).where(sql`${table.isPushPending}`),
    index('notifications_email_pending_index')
      .on(table.createdAt)
      .where(sql`${table.isEmailPending}`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

export const mutedNotificationTypes = pgTable(
  'muted_notification_types',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: notificationTypeEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

/** A type without a row follows isEmailedByDefault. */
export const notificationEmailSettings = pgTable(
  'notification_email_settings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: notificationTypeEnum().notNull(),
    isEmailed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);
