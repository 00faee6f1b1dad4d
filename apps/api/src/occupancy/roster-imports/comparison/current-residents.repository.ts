import type { Role } from '@foyer/contracts/users';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { hasNotMovedOut, memberships, moveOutTime } from '#identity/memberships/memberships.tables';
import type { Period } from '#identity/memberships/period-fields';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import {
  expectedResidents,
  isExpectedInCommunity,
} from '#occupancy/expected-residents/expected-residents.tables';
import type { Executor } from '#platform/database/database';

/** A member who has a unit, or a listed person who has not joined. */
export interface CurrentResident extends Period {
  /** The listing's id if there is one, so that it stays the same when the person joins. */
  id: string;
  /** The name on record. */
  displayName: string;
  unitId: string;
  building: string;
  unitLabel: string;
  listing: { id: string; displayName: string; email: string | null; phone: string | null } | null;
  membership?: { id: string; role: Role };
  account?: { email: string | null; phone: string | null };
}

const sharedSelection = {
  unitId: units.id,
  building: units.building,
  unitLabel: units.label,
  listing: {
    id: expectedResidents.id,
    displayName: expectedResidents.displayName,
    email: expectedResidents.email,
    phone: expectedResidents.phone,
  },
};

export async function selectCurrentResidents(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<CurrentResident[]> {
  const members = await orm
    .select({
      ...sharedSelection,
      displayName: memberships.nameOnRecord,
      startsAt: memberships.startsAt,
      endsAt: moveOutTime,
      membership: { id: memberships.id, role: memberships.role },
      account: { email: users.email, phone: users.phone },
    })
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(expectedResidents, eq(expectedResidents.membershipId, memberships.id))
    .where(and(eq(memberships.communityId, communityId), hasNotMovedOut(now)));
  const listedPeople = await orm
    .select({
      ...sharedSelection,
      id: expectedResidents.id,
      displayName: expectedResidents.displayName,
      startsAt: expectedResidents.startsAt,
      endsAt: expectedResidents.endsAt,
    })
    .from(expectedResidents)
    .innerJoin(units, eq(units.id, expectedResidents.unitId))
    .where(
      and(
        isExpectedInCommunity(communityId),
        or(isNull(expectedResidents.endsAt), gt(expectedResidents.endsAt, now)),
      ),
    );
  return [
    ...members.map((member) => ({ ...member, id: member.listing?.id ?? member.membership.id })),
    ...listedPeople,
  ];
}
