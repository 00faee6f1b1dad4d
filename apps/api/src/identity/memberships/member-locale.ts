import type { Locale } from '@foyer/contracts/locales';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { communities } from '../communities/communities.tables';
import { users } from '../users/users.tables';
import { memberships } from './memberships.tables';

const userLocale = sql`(select coalesce(${users.locale}, ${users.deviceLocale}) from ${users}
  where ${users.id} = ${memberships.userId})`;
const communityLocale = sql`(select ${communities.locale} from ${communities}
  where ${communities.id} = ${memberships.communityId})`;

/** The language of what is sent to a member. Any query that reads `memberships` can select it. */
export const memberLocale = sql<Locale>`coalesce(${userLocale}, ${communityLocale})`;

export async function selectMemberLocale({ orm }: Executor, membershipId: string): Promise<Locale> {
  const rows = await orm
    .select({ locale: memberLocale })
    .from(memberships)
    .where(eq(memberships.id, membershipId));
  return getOnlyRow(rows).locale;
}
