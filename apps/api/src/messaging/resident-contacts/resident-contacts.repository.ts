import type { Locale } from '@foyer/contracts/locales';
import { and, eq, sql } from 'drizzle-orm';
import { memberLocale } from '#identity/memberships/member-locale';
import { isActiveResidency, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { isActiveAccount, users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';

export interface ResidentContact {
  /** The id of the membership, or of the expected resident who has none. */
  id: string;
  hasAccount: boolean;
  unitId: string;
  building: string;
  email: string | null;
  phone: string | null;
  locale: Locale;
}

/** Selects the people who live in the community at `now`. */
export interface ContactFilter {
  communityId: string;
  unitId?: string;
  now: Date;
}

export function selectAccountContacts(
  { orm }: Executor,
  { communityId, unitId, now }: ContactFilter,
): Promise<ResidentContact[]> {
  return orm
    .select({
      id: memberships.id,
      hasAccount: sql<boolean>`true`,
      unitId: units.id,
      building: units.building,
      email: users.email,
      phone: users.phone,
      locale: memberLocale,
    })
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.communityId, communityId),
        unitId ? eq(units.id, unitId) : undefined,
        isActiveResidency(now),
        isActiveAccount,
      ),
    );
}
