import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const communities = pgTable('communities', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timezone: text().notNull(),
  smartHomeEnabled: boolean().notNull().default(false),
  smartHomeUrl: text(),
  requiresAuthenticator: boolean().notNull().default(false),
});
