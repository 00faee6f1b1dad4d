import { pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { INSTANT } from '#platform/database/columns';

export const pinPauses = pgTable('pin_pauses', {
  kioskId: uuid()
    .primaryKey()
    .references(() => kiosks.id),
  /** The kiosk takes no PIN before this time. Each guess moves it forward. */
  endsAt: timestamp(INSTANT).notNull(),
});
