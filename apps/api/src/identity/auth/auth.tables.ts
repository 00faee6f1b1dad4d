import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { users } from '../users/users.tables';

/** An identifier has at most one code: a new request replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  identifier: text().primaryKey(),
  codeHash: text().notNull(),
  longCodeHash: text(),
  /** Attempts at the short code. */
  attemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

/** Revoking a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text(),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
    /** null for a session that lasts for as long as it is used. */
    expiresAt: timestamp(INSTANT),
  },
  (table) => [
    index('sessions_user_index').on(table.userId, table.createdAt, table.id),
    index('sessions_expiry_index').on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export type SessionRow = typeof sessions.$inferSelect;
