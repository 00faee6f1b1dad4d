import { and, eq, or, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { isActiveMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type {
  ContactFilter,
  ResidentContact,
} from '#messaging/resident-contacts/resident-contacts.repository';
import type { Executor } from '#platform/database/database';
import { expectedResidents, hasNoAccount, hasNotJoined } from './expected-residents.tables';
import { listingLocale } from './listing-locale';

/** The listed people who have not joined, and the residents without an account. */
export function selectListedContacts(
  { orm }: Executor,
  { communityId, unitId, now }: ContactFilter,
): Promise<ResidentContact[]> {
  return orm
    .select({
      id: sql<string>`coalesce(${memberships.id}, ${expectedResidents.id})`,
      hasAccount: sql<boolean>`false`,
      unitId: units.id,
      building: units.building,
      email: expectedResidents.email,
      phone: sql<string | null>`coalesce(${expectedResidents.phone}, ${memberships.callPhone})`,
      locale: listingLocale,
    })
    .from(expectedResidents)
    .innerJoin(communities, eq(communities.id, expectedResidents.communityId))
    .innerJoin(units, eq(units.id, expectedResidents.unitId))
    .leftJoin(memberships, eq(memberships.id, expectedResidents.membershipId))
    .where(
      and(
        eq(expectedResidents.communityId, communityId),
        unitId ? eq(units.id, unitId) : undefined,
        hasNoAccount,
        sql`coalesce(${expectedResidents.startsAt} <= ${now}, true)`,
        sql`coalesce(${expectedResidents.endsAt} > ${now}, true)`,
        or(hasNotJoined, isActiveMembership(now)),
      ),
    );
}
