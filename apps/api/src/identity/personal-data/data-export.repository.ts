import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { sessions } from '../auth/auth.tables';
import { communities } from '../communities/communities.tables';
import { contactChanges } from '../contact-changes/contact-changes.tables';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import type { DataSubject } from './personal-data.service';

export function selectDevices({ orm }: Executor, { userId }: DataSubject): Promise<object[]> {
  const { deviceName, createdAt, lastUsedAt } = sessions;
  return orm
    .select({ deviceName, createdAt, lastUsedAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(createdAt);
}

export function selectContactChanges(
  { orm }: Executor,
  { userId }: DataSubject,
): Promise<object[]> {
  const { newValue, noticeValue, confirmedAt } = contactChanges;
  return orm
    .select({ newContact: newValue, notifiedContact: noticeValue, confirmedAt })
    .from(contactChanges)
    .where(eq(contactChanges.userId, userId))
    .orderBy(confirmedAt);
}

export function selectMemberships(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  const isDirectionsAuthor = sql`${memberships.id} = any(${units.directionsAuthorIds})`;
  return orm
    .select({
      communityName: communities.name,
      unit: { building: units.building, label: units.label },
      role: memberships.role,
      nameOnRecord: memberships.nameOnRecord,
      callPhone: memberships.callPhone,
      doNotDisturb: memberships.dnd,
      bleAutoUnlock: memberships.bleAutoUnlock,
      listedInDirectory: memberships.listedInDirectory,
      pointsBalance: memberships.pointsBalance,
      directionsText: sql`case when ${isDirectionsAuthor} then ${units.directionsText} end`,
      joinedAt: memberships.createdAt,
      startsAt: memberships.startsAt,
      endsAt: memberships.endsAt,
      endedAt: memberships.endedAt,
      privacyAcceptedAt: memberships.privacyAcceptedAt,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(inArray(memberships.id, membershipIds))
    .orderBy(memberships.createdAt);
}
