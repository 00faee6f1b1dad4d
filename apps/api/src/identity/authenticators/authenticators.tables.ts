import { eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.tables';

/** Adding a row ends the user's other sessions, so every session of its user has passed it. */
export const authenticators = pgTable('authenticators', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  encryptedSecret: text().notNull(),
  /** The TOTP time step of the last accepted code. Only a later one is accepted. */
  lastTimeStep: integer().notNull(),
  recoveryCodeHashes: text().array().notNull(),
});

export type AuthenticatorRow = typeof authenticators.$inferSelect;

/** A secret that the user has been shown, and has not yet confirmed with a code. */
export const authenticatorSetups = pgTable('authenticator_setups', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  encryptedSecret: text().notNull(),
});

export function hasAuthenticator(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${authenticators} where ${eq(authenticators.userId, userId)})`;
}
