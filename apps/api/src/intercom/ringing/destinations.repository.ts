import type { Locale } from '@foyer/contracts/locales';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import { memberLocale } from '#identity/memberships/member-locale';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import type { MemberFilter } from './ring-channel';

export interface MemberContact {
  membershipId: string;
  email: string | null;
  phone: string | null;
  callPhone: string | null;
  locale: Locale;
}

export function buildMemberCondition({ communityId, membershipId }: MemberFilter): SQL | undefined {
  return and(
    isCommunityMember(communityId),
    membershipId ? eq(memberships.id, membershipId) : undefined,
  );
}

/** The session that each member used last. */
export function selectLatestDevices(
  { orm }: Executor,
  filter: MemberFilter,
): Promise<{ membershipId: string; deviceName: string | null }[]> {
  return orm
    .selectDistinctOn([memberships.id], {
      membershipId: memberships.id,
      deviceName: sessions.deviceName,
    })
    .from(memberships)
    .innerJoin(sessions, eq(sessions.userId, memberships.userId))
    .where(buildMemberCondition(filter))
    .orderBy(memberships.id, desc(sessions.lastUsedAt));
}

/** Each member's verified email address and phone number, and the number that a manager entered. */
export function selectContacts({ orm }: Executor, filter: MemberFilter): Promise<MemberContact[]> {
  return orm
    .select({
      membershipId: memberships.id,
      email: users.email,
      phone: users.phone,
      callPhone: memberships.callPhone,
      locale: memberLocale,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(buildMemberCondition(filter));
}
