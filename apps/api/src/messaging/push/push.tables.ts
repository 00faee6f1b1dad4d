import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '#identity/auth/auth.tables';

/** The name that Drizzle gives the foreign key of sessionId. */
export const TOKEN_SESSION_CONSTRAINT = 'push_tokens_session_id_sessions_id_fk';

/** Signing out deletes the session, and its token with it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    installationId: uuid().notNull(),
  },
  (table) => [index('push_tokens_user_index').on(table.userId)],
);
