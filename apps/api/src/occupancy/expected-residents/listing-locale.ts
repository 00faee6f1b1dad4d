import type { Locale } from '@foyer/contracts/locales';
import { sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { expectedResidents } from './expected-residents.tables';

/** The language of someone without an account. The query must join both tables. */
export const listingLocale = sql<Locale>`coalesce(${expectedResidents.locale}, ${communities.locale})`;
