import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { units } from '#identity/units/units.tables';
import { visits } from '../visits/visits.tables';

/** The units that a carrier has reported during one visit, so that none is notified twice. */
export const parcels = pgTable(
  'parcels',
  {
    visitId: uuid()
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    unitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ name: 'parcels_pk', columns: [table.visitId, table.unitId] }),
    index('parcels_unit_index').on(table.unitId),
  ],
);
