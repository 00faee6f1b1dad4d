import { pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { INSTANT } from '#platform/database/columns';

export const pairingTargetKindEnum = pgEnum('pairing_target_kind', ['door', 'kiosk']);

/** A door or kiosk has at most one code: a new one replaces the previous one. */
export const pairingCodes = pgTable('pairing_codes', {
  targetId: uuid().primaryKey(),
  targetKind: pairingTargetKindEnum().notNull(),
  communityId: uuid()
    .notNull()
    .references(() => communities.id),
  codeHash: text().notNull().unique('pairing_codes_code_hash_unique'),
  expiresAt: timestamp(INSTANT).notNull(),
});

export type PairingCodeRow = typeof pairingCodes.$inferSelect;
