import { isNotNull } from 'drizzle-orm';
import { pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { INSTANT } from '#platform/database/columns';

/**
 * Every PIN that a key, a pass or a member has had. Rows are never deleted, so no PIN is issued
 * twice in a community, and a kiosk can tell an ended PIN from a guess.
 */
export const issuedPins = pgTable(
  'issued_pins',
  {
    /** A keyed hash of the community's id and the PIN. */
    pinHash: text().primaryKey(),
    /** Set for a personal PIN, until it is replaced or removed. */
    membershipId: uuid().references(() => memberships.id),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex('issued_pins_membership_unique')
      .on(table.membershipId)
      .where(isNotNull(table.membershipId)),
  ],
);

export type IssuedPinRow = typeof issuedPins.$inferSelect;
