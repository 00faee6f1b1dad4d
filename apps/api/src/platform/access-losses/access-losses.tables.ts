import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '../database/columns';

/** The losses that this database has applied. */
export const accessLosses = pgTable(
  'access_losses',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    at: timestamp(INSTANT).notNull(),
    /** null until the loss has been copied to file storage. */
    fileKey: text(),
  },
  (table) => [index('access_losses_file_index').on(table.fileKey)],
);

export type AccessLoss = Pick<typeof accessLosses.$inferSelect, 'id' | 'kind' | 'payload' | 'at'>;

/** The last time at which this database had applied every loss in file storage. A restore rewinds it. */
export const accessLossCheckpoints = pgTable('access_loss_checkpoints', {
  at: timestamp(INSTANT).primaryKey(),
});
