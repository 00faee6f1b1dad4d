import { LOCALES } from '@foyer/contracts/locales';
import { DEFAULT_RETENTION_DAYS } from '@foyer/contracts/retention';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const communities = pgTable('communities', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timezone: text().notNull(),
  locale: text({ enum: LOCALES }).notNull().default('en'),
  smartHomeEnabled: boolean().notNull().default(false),
  smartHomeUrl: text(),
  requiresAuthenticator: boolean().notNull().default(false),
  /** null means no limit. */
  accessLogRetentionDays: integer().default(DEFAULT_RETENTION_DAYS),
  /** false in a community that is older than the setting, until a manager chooses. */
  isRetentionChosen: boolean().notNull().default(true),
  privacyContact: text().notNull().default(''),
});
