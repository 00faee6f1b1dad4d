import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    /** The membership or kiosk that uploaded the photo, or the community that owns a picture. */
    uploaderId: uuid().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** When the row and its files are deleted. null keeps them. */
    expiresAt: timestamp(INSTANT),
    /** An incident hold postpones the deletion. */
    isHeld: boolean().notNull().default(false),
  },
  (table) => [
    index('photos_uploader_index').on(table.uploaderId),
    index('photos_expiry_index').on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export type PhotoRow = typeof photos.$inferInsert;
