import { LOCALES } from '@foyer/contracts/locales';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { contactSearchExpression } from '#platform/database/search-text';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    phone: text().unique(),
    displayName: text().notNull().default(''),
    /** Chosen in Settings. A resident without an account has the one on their listing. */
    locale: text({ enum: LOCALES }),
    deviceLocale: text({ enum: LOCALES }),
    searchText: text().notNull().generatedAlwaysAs(contactSearchExpression),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('users_search_index').on(table.id, table.searchText)],
);

/** A deleted account, like a resident without one, has a row without an email address or phone number. */
export const isActiveAccount = sql`coalesce(${users.email}, ${users.phone}) is not null`;
